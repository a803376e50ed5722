/** Loads the app afresh, since React never retries a screen whose code failed to download. */
export function restart(_goHome: () => void): void {
  window.location.assign('/');
}
