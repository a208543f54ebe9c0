export function AccountStatusScreen() {
  return null;
}
