/** Makes the next workspace open on Home, instead of at the previous workspace's address. */
export function resetLocation(): void {
  history.replaceState(null, '', '/');
}
