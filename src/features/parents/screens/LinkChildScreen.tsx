export function LinkChildScreen() {
  return null;
}
