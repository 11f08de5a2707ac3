import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { contacts } from '@/services/database';
import { createWorkspace, insertContact, readTable } from '@/testing/factories';
import { renderScreen } from '@/testing/renderScreen';

import { ContactDetailScreen } from '../screens/ContactDetailScreen';
import { ContactEditScreen } from '../screens/ContactEditScreen';
import { ContactsScreen } from '../screens/ContactsScreen';

test('a new contact is stored in clean form', async () => {
  const workspace = await createWorkspace();
  renderScreen(ContactEditScreen, { workspace });
  fireEvent.changeText(await screen.findByLabelText('Full name'), ' Camille Exemple ');
  fireEvent.changeText(screen.getByLabelText('Email'), ' Camille@Example.com ');

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(async () =>
    expect(await readTable(workspace, contacts)).toMatchObject([
      { fullName: 'Camille Exemple', email: 'camille@example.com', phone: null },
    ]),
  );
});

test('one tap on the list calls a contact', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const workspace = await createWorkspace();
  await insertContact(workspace, { phone: '06 12 34 56 78' });
  renderScreen(ContactsScreen, { workspace });

  await userEvent.press(await screen.findByRole('button', { name: 'Call Camille Exemple' }));

  expect(openUrl).toHaveBeenCalledWith('tel:+33612345678');
});

test('a member cannot delete a contact that someone else created', async () => {
  const workspace = await createWorkspace({ role: 'member' });
  const contactId = await insertContact(workspace);
  await workspace.database.write((transaction) =>
    transaction.update(contacts).set({ createdBy: 'another-user' }),
  );

  renderScreen(ContactDetailScreen, { workspace, params: { contactId } });

  await screen.findByText('Camille Exemple');
  expect(screen.queryByRole('button', { name: 'Delete contact' })).toBeNull();
});

test('deleting a contact closes its screen', async () => {
  const workspace = await createWorkspace();
  const params = { contactId: await insertContact(workspace) };
  const { navigation } = renderScreen(ContactDetailScreen, { workspace, params });

  await userEvent.press(await screen.findByRole('button', { name: 'Delete contact' }));

  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Tabs'));
  expect(await readTable(workspace, contacts)).toMatchObject([{ deleted: true }]);
});
