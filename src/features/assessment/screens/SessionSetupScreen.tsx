export function SessionSetupScreen() {
  return null;
}
