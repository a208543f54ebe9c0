// These functions are serialized and run in the page, so they cannot refer to anything outside their own bodies.

/** React's development build records a stack trace and a profiler entry per element, which doubles render time. */
export function disableReactTracing(): void {
  Object.assign(console, { createTask: undefined, timeStamp: undefined });
  const ownerStack = new Error('react-stack-top-frame');
  window.Error = new Proxy(Error, {
    apply: (target, thisArgument, args) =>
      args[0] === ownerStack.message ? ownerStack : Reflect.apply(target, thisArgument, args),
  });
}

/** Resolves when the app has rendered, nothing is loading, and the DOM has stopped changing. */
export async function waitForIdle(allowsPendingRequests: boolean): Promise<void> {
  const pollIntervalMs = 40;
  const requiredIdlePollCount = 2;
  const deadline = performance.now() + 20_000;
  let hasMutated = false;

  function getBusyReason(): string | undefined {
    if (hasMutated) return 'the DOM is changing';
    if (!document.querySelector('#root [dir]')) return 'the app has not rendered';
    if (document.fonts.status === 'loading') return 'a font is loading';
    if ([...document.images].some((image) => !image.complete && image.checkVisibility() && image.loading !== 'lazy')) {
      return 'an image is loading';
    }
    const isFinite = (animation: Animation) => animation.effect?.getTiming().iterations !== Infinity;
    if (document.getAnimations().some((animation) => animation.playState === 'running' && isFinite(animation))) {
      return 'an animation is running';
    }
    if (allowsPendingRequests) return undefined;
    if (window.automation.countPendingRequests() > 0) return 'a request is pending';
    const mapSpinners = [...document.querySelectorAll('iframe + * [role="progressbar"]')];
    return mapSpinners.some((spinner) => spinner.checkVisibility()) ? 'a map is loading' : undefined;
  }

  const observer = new MutationObserver(() => (hasMutated = true));
  observer.observe(document.body, { subtree: true, childList: true, attributes: true, characterData: true });
  try {
    for (let idlePollCount = 0; idlePollCount < requiredIdlePollCount;) {
      await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, pollIntervalMs)));
      const busyReason = getBusyReason();
      if (busyReason && performance.now() > deadline) throw new Error(`Timeout while waiting for idle: ${busyReason}`);
      idlePollCount = busyReason ? 0 : idlePollCount + 1;
      hasMutated = false;
    }
  } finally {
    observer.disconnect();
  }
}

/** Scrolls the tallest scroll view of the top screen or sheet by `pageCount` heights. Returns the heights scrolled. */
export function scrollContent(pageCount: number): number {
  const root = [...document.querySelectorAll('[role="dialog"]')].at(-1) ?? document.body;
  const [scrollView] = [...root.querySelectorAll('div')]
    .filter((element) => element.scrollHeight > element.clientHeight && !element.closest('[aria-hidden="true"]'))
    .filter((element) => ['auto', 'scroll'].includes(getComputedStyle(element).overflowY))
    .sort((first, second) => second.clientHeight - first.clientHeight);
  if (!scrollView) return 0;
  const initialOffset = scrollView.scrollTop;
  scrollView.scrollTop += scrollView.clientHeight * pageCount;
  return (scrollView.scrollTop - initialOffset) / scrollView.clientHeight;
}
