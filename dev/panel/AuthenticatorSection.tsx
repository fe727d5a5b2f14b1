export function AuthenticatorSection() {
  return null;
}
