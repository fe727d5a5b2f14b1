export function AdSection() {
  return null;
}
