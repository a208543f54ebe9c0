// react-native-web reports a fontScale of 1 and ignores the scaling props of Text. This module emulates both.
import { Dimensions, type TextProps } from 'react-native';

type Fiber = { type: unknown; memoizedProps: TextProps; return: Fiber | null };

const originalStyleByElement = new WeakMap<HTMLElement, { fontSize: string; lineHeight: string }>();
let currentFontScale = 1;

export function setFontScale(fontScale: number): void {
  if (fontScale === currentFontScale) return;
  currentFontScale = fontScale;
  const subscription = Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = fontScale;
  });
  window.visualViewport?.dispatchEvent(new Event('resize'));
  subscription.remove();
}

/** The scaling props do not reach the DOM, so they are read from the components between `element` and its parent. */
function getTextProps(element: HTMLElement): TextProps {
  const hostFiber: Fiber | undefined = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
  let props: TextProps = {};
  for (let fiber = hostFiber?.return; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
    props = { ...fiber.memoizedProps, ...props };
  }
  return props;
}

function restoreStyle(element: HTMLElement): void {
  const { fontSize, lineHeight } = originalStyleByElement.get(element) ?? element.style;
  originalStyleByElement.set(element, { fontSize, lineHeight });
  Object.assign(element.style, { fontSize, lineHeight });
}

function getScaledStyle(element: HTMLElement): Partial<CSSStyleDeclaration> {
  const { maxFontSizeMultiplier } = getTextProps(element);
  const multiplier = Math.min(currentFontScale, maxFontSizeMultiplier || Infinity);
  if (multiplier === 1) return {};
  const scaleLength = (length: string) => (length === 'normal' ? length : `${parseFloat(length) * multiplier}px`);
  const { fontSize, lineHeight } = getComputedStyle(element);
  return { fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) };
}

function shrinkToFit(element: HTMLElement): void {
  const range = document.createRange();
  range.selectNodeContents(element);
  const widthRatio = element.getBoundingClientRect().width / range.getBoundingClientRect().width;
  if (widthRatio < 0.999) {
    element.style.fontSize = `${Math.floor(parseFloat(getComputedStyle(element).fontSize) * widthRatio)}px`;
  }
}

export function scaleText(): void {
  const textElements = [...document.body.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span')];
  // Text that does not scale, such as an icon, may set its own size, which `restoreStyle` would overwrite.
  const elements = textElements.filter((element) => getTextProps(element).allowFontScaling !== false);
  elements.forEach(restoreStyle);
  // Nested text inherits its size, so all sizes are read before any is written.
  const scaledStyles = elements.map(getScaledStyle);
  elements.forEach((element, index) => Object.assign(element.style, scaledStyles[index]));
  elements.filter((element) => getTextProps(element).adjustsFontSizeToFit).forEach(shrinkToFit);
}
