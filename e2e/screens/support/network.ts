import type { BrowserContext } from '@playwright/test';

/** Delays the requests that match `url` until the returned function is called. */
export async function delayRequests(context: BrowserContext, url: string): Promise<() => void> {
  let releaseRequests!: () => void;
  const release = new Promise<void>((resolve) => (releaseRequests = resolve));
  await context.route(url, (route) => release.then(() => route.fallback()));
  return releaseRequests;
}

export async function failRequests(context: BrowserContext, url: string): Promise<void> {
  await context.route(url, (route) =>
    route.fulfill({
      status: 500,
      json: { code: 'internal_error' },
      headers: { 'Access-Control-Allow-Origin': '*' },
    }),
  );
}
