import { randomUUID } from 'node:crypto';

import {
  type APIRequestContext,
  type BrowserContext,
  expect,
  type Page,
  request,
  test as baseTest,
} from '@playwright/test';

import { connectToTestServer } from './device';
import { apiUrl } from './environment';
import { receiveCode } from './mailbox';
import { SignInPage } from './pages/SignInPage';

/** `api` sends requests to the server as this account, from a session of its own. */
export type Account = {
  email: string;
  userId: string;
  teamId: string;
  token: string;
  api: APIRequestContext;
};

export function createAddress(): string {
  return `${randomUUID().slice(0, 13)}@example.com`;
}

/** Signs up through the API. An address that has an invitation joins that team. */
export async function createAccount(email = createAddress(), language = 'en'): Promise<Account> {
  const options = { baseURL: apiUrl, failOnStatusCode: true };
  const guest = await request.newContext(options);
  const code = await receiveCode(email, () => guest.post('/auth/code', { data: { email } }));
  const response = await guest.post('/auth/code/verify', { data: { email, code, language } });
  const grant = await response.json();
  const extraHTTPHeaders = { Authorization: `Bearer ${grant.token}` };
  return { email, ...grant, api: await request.newContext({ ...options, extraHTTPHeaders }) };
}

export async function createTeamMember(owner: Account): Promise<Account> {
  const email = createAddress();
  await owner.api.post('/team/invitations', { data: { email } });
  return createAccount(email);
}

/** Signs in on `page`, and waits for Home. */
export async function signIn(page: Page, { email }: { email: string }): Promise<void> {
  await page.goto('/');
  await new SignInPage(page).signInWithCode(email);
  await expect(page.getByRole('tab', { name: /Home|Accueil/ })).toBeVisible();
}

type Fixtures = {
  /** The owner of a new team, which has the default templates in the test's language. */
  account: Account;
  /** The default page, signed in as `account`, on Home. */
  signedInPage: Page;
  /** Opens another device, and signs it in if `account` is given. */
  openDevice: (account?: { email: string }) => Promise<Page>;
};

export const test = baseTest.extend<Fixtures>({
  context: async ({ context }, provide) => {
    await connectToTestServer(context);
    await provide(context);
  },
  account: async ({ locale }, provide) => {
    await provide(await createAccount(createAddress(), locale?.startsWith('fr') ? 'fr' : 'en'));
  },
  signedInPage: async ({ page, account }, provide) => {
    await signIn(page, account);
    await provide(page);
  },
  openDevice: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (account) => {
      const context = await browser.newContext();
      contexts.push(context);
      await connectToTestServer(context);
      const page = await context.newPage();
      if (account) await signIn(page, account);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
