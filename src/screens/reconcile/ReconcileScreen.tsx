export function ReconcileScreen() {
  return null;
}
