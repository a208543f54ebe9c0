export function getFirstName(name: string): string {
  return name.split(/\s/)[0] ?? name;
}
