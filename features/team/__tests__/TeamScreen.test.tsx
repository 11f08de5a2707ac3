import { screen, userEvent } from '@testing-library/react-native';

import { memberships } from '@/services/database';
import { createWorkspace } from '@/testing/factories';
import { serveResponses } from '@/testing/fakeServer';
import { renderScreen } from '@/testing/renderScreen';

import { TeamScreen } from '../screens/TeamScreen';

async function renderTeam({ role = 'owner', invitedAt = new Date().toISOString() } = {}) {
  const workspace = await createWorkspace({ role });
  const invitation = { id: 'invitation', email: 'ines@example.com', status: 'invited' };
  await workspace.database.write((transaction) =>
    transaction
      .insert(memberships)
      .values({ ...invitation, role: 'member', version: 1, updatedAt: invitedAt }),
  );
  renderScreen(TeamScreen, { workspace });
}

test('a member can leave, and has no management control', async () => {
  serveResponses({});

  await renderTeam({ role: 'member' });

  expect(await screen.findByRole('button', { name: 'Leave the team' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Invite|logo|Manage/ })).toBeNull();
});

test('an invitation older than 14 days shows as expired', async () => {
  serveResponses({});

  await renderTeam({ invitedAt: '2020-01-01T00:00:00Z' });

  expect(await screen.findByText('Invitation expired')).toBeOnTheScreen();
});

test('a refused invitation keeps the address and says why', async () => {
  serveResponses({ 'POST /team/invitations': [409, { code: 'already_member' }] });
  await renderTeam();

  await userEvent.press(await screen.findByRole('button', { name: 'Invite' }));
  await userEvent.paste(screen.getByLabelText('Email address'), 'agent@example.com');
  await userEvent.press(screen.getByRole('button', { name: 'Send the invitation' }));

  expect(await screen.findByText('This person is already in the team.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue('agent@example.com');
});

test('revoking an invitation offline says that a connection is needed', async () => {
  serveResponses({});
  await renderTeam();

  await userEvent.press(await screen.findByRole('button', { name: 'Manage ines@example.com' }));
  await userEvent.press(screen.getByRole('button', { name: 'Revoke the invitation' }));

  expect(await screen.findByText('Connection needed')).toBeOnTheScreen();
});
