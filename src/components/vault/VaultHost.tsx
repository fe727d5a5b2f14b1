export function VaultHost() {
  return null;
}
