export function IncomingScreen() {
  return null;
}
