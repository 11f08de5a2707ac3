import { createAccount, createAddress, createTeamMember, expect, test } from '../fixtures';
import { addProperty, sampleProperty } from '../pages/DirectoryPages';
import { HomePage } from '../pages/HomePage';
import { SignInPage } from '../pages/SignInPage';
import { SyncPage } from '../pages/SyncPage';
import { TeamPage } from '../pages/TeamPage';

test('an invitation leads from the mail to a shared report', async ({
  signedInPage: page,
  openDevice,
}) => {
  const email = createAddress();
  await new TeamPage(page).open();
  const link = await new TeamPage(page).invite(email);
  await new HomePage(page).openTab('Home');
  await new HomePage(page).startFirstReport();
  const secondPage = await openDevice();

  await secondPage.goto(link);
  await expect(new SignInPage(secondPage).emailField).toHaveValue(email);
  await new SignInPage(secondPage).signInWithCode(email);
  await secondPage.getByRole('button', { name: 'View the reports' }).click();

  await expect(secondPage.getByText(sampleProperty.Address).first()).toBeVisible();
});

test('a user in two teams switches between separate data', async ({
  signedInPage: page,
  account,
}) => {
  const otherOwner = await createAccount();
  await otherOwner.api.post('/team/invitations', { data: { email: account.email } });
  const [home, team] = [new HomePage(page), new TeamPage(page)];
  await addProperty(page);
  await team.open();

  await page.getByRole('button', { name: 'View the invitation' }).click();
  await page.getByRole('button', { name: 'Join the team' }).click();
  await new SyncPage(page).waitUntilSynced();
  await home.openTab('Properties');
  await expect(page.getByText(sampleProperty.Address)).toBeHidden();

  await team.open();
  await team.switchTeam('My team');
  await home.openTab('Properties');
  await expect(page.getByText(sampleProperty.Address)).toBeVisible();
});

test('a removed member loses the team at once', async ({
  signedInPage: page,
  account,
  openDevice,
}) => {
  const member = await createTeamMember(account);
  const memberPage = await openDevice(member);
  await new SyncPage(memberPage).waitUntilSynced();
  await new TeamPage(page).open();

  await new TeamPage(page).manageMember(member.email, 'Remove from the team', 'Remove');

  await expect(memberPage.getByText('You are no longer in this team')).toBeVisible();
  await memberPage.getByRole('button', { name: 'Continue' }).click();
  await new TeamPage(memberPage).open();
  await expect(memberPage.getByText('Owner · You')).toBeVisible();
});

test('an owner hands the team over and leaves it', async ({ signedInPage: page, account }) => {
  const member = await createTeamMember(account);
  await new TeamPage(page).open();

  await new TeamPage(page).manageMember(member.email, 'Make owner', 'Hand over');
  await page.getByRole('button', { name: 'Leave the team' }).click();
  await page.getByRole('button', { name: 'Leave', exact: true }).click();

  await expect(page.getByText('You are no longer in this team')).toBeVisible();
});

test('the company and its logo reach a member', async ({
  signedInPage: page,
  account,
  openDevice,
}) => {
  const memberPage = await openDevice(await createTeamMember(account));
  const team = new TeamPage(page);
  await team.open();

  await team.companyButton.click();
  await team.chooseLogo(await page.screenshot({ clip: { x: 0, y: 0, width: 200, height: 80 } }));
  await expect(page.getByRole('button', { name: 'Replace' })).toBeVisible();
  await team.saveCompany('Dupont & fils', '2 rue Neuve, Lyon');

  await new TeamPage(memberPage).open();
  await expect(memberPage.getByText('Dupont & fils')).toBeVisible();
  await expect(memberPage.getByRole('img', { name: 'Logo' })).toBeVisible();
});
