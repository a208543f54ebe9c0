export function ActiveJobsScreen() {
  return null;
}
