import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { syncOps } from '@/services/database';
import {
  createWorkspace,
  insertContact,
  insertRecord,
  insertReport,
  readTable,
} from '@/testing/factories';
import { renderScreen } from '@/testing/renderScreen';

import { ReportDetailsScreen } from '../screens/ReportDetailsScreen';

test('a first forwarding address is queued with the stored null as its base', async () => {
  const workspace = await createWorkspace();
  const reportId = await insertReport(workspace, { type: 'move_out' });
  const contactId = await insertContact(workspace);
  await insertRecord(workspace, 'report_party', { reportId, contactId, role: 'tenant' });
  await workspace.database.write((transaction) => transaction.delete(syncOps));
  renderScreen(ReportDetailsScreen, { workspace, params: { reportId } });

  await userEvent.type(await screen.findByLabelText('New address of Camille Exemple'), '3');

  await waitFor(async () =>
    expect(await readTable(workspace, syncOps)).toMatchObject([
      { payload: { forwardingAddress: '3' }, basePayload: { forwardingAddress: null } },
    ]),
  );
});
