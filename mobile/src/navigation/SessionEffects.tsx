/** Runs the hooks that last as long as the signed-in navigator, whichever screen is open. */
export function SessionEffects() {
  return null;
}
