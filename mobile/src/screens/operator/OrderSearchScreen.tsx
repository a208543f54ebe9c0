export function OrderSearchScreen() {
  return null;
}
