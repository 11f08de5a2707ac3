import { screen, userEvent } from '@testing-library/react-native';

import { saveSession, useSessionStore } from '@/services/session';
import { createWorkspace } from '@/testing/factories';
import { serveResponses } from '@/testing/fakeServer';
import { renderScreen } from '@/testing/renderScreen';

import { DeleteAccountScreen } from '../screens/DeleteAccountScreen';

const email = 'agent@example.com';

async function renderDeletion(team, responses = {}) {
  const workspace = await createWorkspace();
  const teams = [{ id: workspace.teamId, name: 'Agence Exemple', role: 'owner', ...team }];
  serveResponses({ 'GET /account': [200, { email, teams }], ...responses });
  await saveSession({ ...workspace, token: 'token' }, email);
  renderScreen(DeleteAccountScreen, { workspace });
}

async function submitAddress(address) {
  await userEvent.paste(await screen.findByLabelText('Type your address to confirm'), address);
  await userEvent.press(screen.getByRole('button', { name: 'Delete my account' }));
}

test('the owner of a shared team must hand it over first', async () => {
  await renderDeletion({ memberCount: 2 });

  expect(await screen.findByText('Hand the team over first')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete my account' })).toBeNull();
});

test('a member is told that the records of the team stay', async () => {
  await renderDeletion({ role: 'member', memberCount: 2 });

  expect(await screen.findByText(/The records of shared teams/)).toBeOnTheScreen();
  expect(screen.queryByText(/you are the only member/)).toBeNull();
});

test('another address does not confirm the deletion', async () => {
  await renderDeletion({ memberCount: 1 });

  await submitAddress('other@example.com');

  expect(await screen.findByText('That is not the address of your account.')).toBeOnTheScreen();
});

test('a captive portal’s page is not taken for a deletion', async () => {
  await renderDeletion({ memberCount: 1 }, { 'POST /account/deletion': [200, '<html></html>'] });

  await submitAddress(email);
  await userEvent.press(await screen.findByRole('button', { name: 'Delete for good' }));

  expect(await screen.findByText('Connection needed')).toBeOnTheScreen();
  expect(useSessionStore.getState().session).not.toBeNull();
});
