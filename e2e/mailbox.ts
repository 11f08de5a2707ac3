import { expect } from '@playwright/test';

import { standInUrl } from './environment';

export type Mail = {
  subject: string;
  text: string;
  html: string;
  attachments: Record<string, string>;
};

async function listMails(recipient: string): Promise<Mail[]> {
  const response = await fetch(`${standInUrl}/mails?${new URLSearchParams({ recipient })}`);
  return response.json();
}

/** Runs `action`, and returns the first mail after it whose subject matches `subject`. */
export async function receiveMail(
  recipient: string,
  action: () => Promise<unknown>,
  subject = /./,
): Promise<Mail> {
  const previousCount = (await listMails(recipient)).length;
  const findMail = async () =>
    (await listMails(recipient)).slice(previousCount).find((mail) => subject.test(mail.subject));
  await action();
  await expect.poll(findMail, { intervals: [100], timeout: 30_000 }).toBeDefined();
  return (await findMail())!;
}

export async function receiveCode(email: string, action: () => Promise<unknown>): Promise<string> {
  return (await receiveMail(email, action, /^\d{6} /)).subject.slice(0, 6);
}
