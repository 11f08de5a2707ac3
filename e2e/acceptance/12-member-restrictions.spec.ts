import { createTeamMember, expect, test } from '../fixtures';
import { TeamPage } from '../pages/TeamPage';

test('only the owner has the invite and logo controls', async ({ account, openDevice }) => {
  const ownerTeam = new TeamPage(await openDevice(account));
  const memberPage = await openDevice(await createTeamMember(account));
  const memberTeam = new TeamPage(memberPage);

  await ownerTeam.open();
  await memberTeam.open();

  await expect(ownerTeam.inviteButton).toBeVisible();
  await expect(ownerTeam.companyButton).toBeVisible();
  await expect(memberPage.getByText('Member · You')).toBeVisible();
  await expect(memberTeam.inviteButton).toBeHidden();
  await expect(memberTeam.companyButton).toBeHidden();
  await expect(memberPage.getByRole('button', { name: /^Manage / })).toBeHidden();
});
