import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { printAsync } from 'expo-print';

import * as media from '@/features/media/hooks/useUploads';
import { updateRecord } from '@/services/database';
import { insertItem, readRecord } from '@/testing/factories';
import { renderScreen } from '@/testing/renderScreen';

import { ReviewScreen } from '../screens/ReviewScreen';
import { createCompleteDraft, createSignedReport, readDocument } from './factories';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

function renderReview({ workspace, reportId }) {
  return renderScreen(ReviewScreen, { workspace, params: { reportId } });
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function readStatus({ workspace, reportId }) {
  return (await readRecord(workspace, 'report', reportId)).status;
}

test('finalises a complete draft and opens Sign', async () => {
  const draft = await createCompleteDraft();
  const { navigationActions } = renderReview(draft);

  await pressButton('Finalise');

  await waitFor(() => expect(navigationActions).toMatchObject([{ payload: { name: 'Sign' } }]));
  expect(await readStatus(draft)).toBe('ready');
});

test('blocks Finalise and lists an item that has no condition', async () => {
  const draft = await createCompleteDraft();
  await insertItem(draft.workspace, draft.roomId, { name: 'Oven' });
  renderReview(draft);

  await pressButton('Finalise');

  expect(await screen.findByText('Complete the missing field to finalise.')).toBeVisible();
  expect(screen.getByRole('button', { name: /Kitchen · Oven/ })).toBeVisible();
  expect(await readStatus(draft)).toBe('draft');
});

test('opens the item of a missing field', async () => {
  const draft = await createCompleteDraft();
  const itemId = await insertItem(draft.workspace, draft.roomId, { name: 'Oven' });
  const { navigationActions } = renderReview(draft);

  await pressButton(/Kitchen · Oven/);

  expect(navigationActions).toMatchObject([
    { payload: { name: 'Room', params: { roomId: draft.roomId, itemId } } },
  ]);
});

test('warns of an unchecked smoke detector without blocking', async () => {
  renderReview(await createCompleteDraft({ smokeDetectorStatus: null }));

  expect(await screen.findByRole('button', { name: /Smoke detector/ })).toBeVisible();
  expect(screen.getByText('Ready to sign')).toBeVisible();
});

test('lists the mandatory furniture that a furnished let lacks', async () => {
  const draft = await createCompleteDraft();
  const { propertyId } = await readRecord(draft.workspace, 'report', draft.reportId);
  await draft.workspace.database.write((transaction) =>
    updateRecord(transaction, 'property', propertyId, { isFurnished: true }),
  );
  await insertItem(draft.workspace, draft.roomId, { name: 'Hob', condition: 'good' });

  renderReview(draft);

  const warning = await screen.findByText(/^Mandatory and not listed/);
  expect(warning).toHaveTextContent(/Oven or microwave/);
  expect(warning).not.toHaveTextContent(/Hob/);
});

test('disables Finalise while a photo is being saved', async () => {
  jest.spyOn(media, 'useReportMediaStatus').mockReturnValue({ processingCount: 2 });

  renderReview(await createCompleteDraft());

  expect(await screen.findByRole('button', { name: 'Saving 2 photos…' })).toBeDisabled();
});

test('finalises in the chosen language', async () => {
  const draft = await createCompleteDraft();
  renderReview(draft);

  fireEvent.press(await screen.findByRole('radio', { name: 'Français' }));
  await pressButton('Finalise');

  await waitFor(async () => expect(await readStatus(draft)).toBe('ready'));
  expect((await readDocument(draft)).snapshot.language).toBe('fr');
});

test('finalises with a forwarding address typed just before', async () => {
  const draft = await createCompleteDraft({ type: 'move_out', hasNoMoveInReport: true });
  renderReview(draft);

  fireEvent.changeText(
    await screen.findByLabelText('New address of Camille Exemple'),
    '8 quai Sud',
  );
  await pressButton('Finalise');

  await waitFor(async () => expect(await readStatus(draft)).toBe('ready'));
  expect((await readDocument(draft)).snapshot.parties[1].forwardingAddress).toBe('8 quai Sud');
});

test('prints a signed report without its signatures', async () => {
  renderReview(await createSignedReport());

  await pressButton('Print the draft');

  await waitFor(() => expect(printAsync).toHaveBeenCalled());
  expect(printAsync.mock.lastCall[0].html).toContain('No signature yet.');
});

test('warns that a report prepared ahead of the visit has another date', async () => {
  const { workspace, reportId } = await createCompleteDraft({
    inspectedAt: '2020-03-02T12:00:00.000Z',
  });

  renderScreen(ReviewScreen, { workspace, params: { reportId } });

  expect(await screen.findByText('The report is dated 2 March 2020, not today')).toBeVisible();
});
