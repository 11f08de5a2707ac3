import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { roomTemplates } from '@/services/database';
import { createWorkspace, insertRecord, readRecord, readTable } from '@/testing/factories';
import { renderScreen } from '@/testing/renderScreen';

import { TemplateDetailScreen } from '../screens/TemplateDetailScreen';
import { TemplateEditScreen } from '../screens/TemplateEditScreen';

function insertTemplate(workspace) {
  return insertRecord(workspace, 'room_template', { name: 'Cellar', defaultItems: ['Door'] });
}

test('a copy is saved as a second template', async () => {
  const workspace = await createWorkspace();
  renderScreen(TemplateEditScreen, {
    workspace,
    params: { sourceId: await insertTemplate(workspace) },
  });

  await userEvent.press(await screen.findByRole('button', { name: 'Save' }));

  await waitFor(async () =>
    expect(await readTable(workspace, roomTemplates)).toMatchObject([
      { name: 'Cellar' },
      { name: 'Cellar (copy)', defaultItems: ['Door'] },
    ]),
  );
});

test('an item that was typed but not added is saved too', async () => {
  const workspace = await createWorkspace();
  const templateId = await insertTemplate(workspace);
  renderScreen(TemplateEditScreen, { workspace, params: { templateId } });
  fireEvent.changeText(await screen.findByLabelText('Add an item'), 'Wine rack');

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(async () =>
    expect((await readRecord(workspace, 'room_template', templateId)).defaultItems).toEqual([
      'Door',
      'Wine rack',
    ]),
  );
});

test('a member reads a template without its edit controls', async () => {
  const workspace = await createWorkspace({ role: 'member' });

  renderScreen(TemplateDetailScreen, {
    workspace,
    params: { templateId: await insertTemplate(workspace) },
  });

  expect(await screen.findByText('Door')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /template/ })).toBeNull();
});
