import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { clearSession, useSessionStore } from '@/services/session';
import { createWorkspace } from '@/testing/factories';
import { serveResponses } from '@/testing/fakeServer';
import { renderScreen } from '@/testing/renderScreen';

import { SignInScreen } from '../screens/SignInScreen';

jest.mock('expo-linking', () => ({ useLinkingURL: () => null }));

const codeSent = { 'POST /auth/code': [204] };

async function submitAddress(email) {
  renderScreen(SignInScreen, { workspace: await createWorkspace() });
  await userEvent.paste(await screen.findByLabelText('Email address'), email);
  await userEvent.press(screen.getByRole('button', { name: 'Send me a code' }));
}

async function enterCode(code) {
  fireEvent.changeText(await screen.findByLabelText('Six-digit code'), code);
}

beforeEach(clearSession);

test('a malformed address is explained before any request', async () => {
  const requests = serveResponses(codeSent);

  await submitAddress('camille@example');

  expect(await screen.findByText(/Enter an address/)).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test('without a connection the address stays and the screen says why', async () => {
  serveResponses({});

  await submitAddress('camille@example.com');

  expect(await screen.findByText('Connection needed')).toBeOnTheScreen();
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue('camille@example.com');
});

test('a code pasted with spaces signs in', async () => {
  const grant = { token: 'token', userId: 'user', teamId: 'team' };
  const requests = serveResponses({ ...codeSent, 'POST /auth/code/verify': [200, grant] });
  await submitAddress(' Camille@Example.com ');

  await enterCode('048 151');

  await waitFor(() => expect(useSessionStore.getState().token).toBe('token'));
  expect(requests[1].body).toMatchObject({ email: 'camille@example.com', code: '048151' });
});

test('a wrong code is refused and cleared', async () => {
  serveResponses({ ...codeSent, 'POST /auth/code/verify': [400, { code: 'invalid_code' }] });
  await submitAddress('camille@example.com');

  await enterCode('123456');

  expect(await screen.findByText(/That code is wrong/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
});
