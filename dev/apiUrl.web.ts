const API_PORT = 8000;

declare global {
  /** Set by end-to-end tests, whose server has its own port. */
  var testApiUrl: string | undefined;
}

export function getDevelopmentApiUrl(): string {
  return globalThis.testApiUrl ?? `http://${window.location.hostname}:${API_PORT}`;
}
