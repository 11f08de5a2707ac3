import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getMediaServices } from '@/features/media';
import { signatures } from '@/services/database';
import { sharePlaintextCopy } from '@/services/storage';
import { insertContact, insertRecord, readRecord, readTable } from '@/testing/factories';
import { renderScreen } from '@/testing/renderScreen';

import { finaliseDraft } from '../data/finaliseDraft';
import { SignScreen } from '../screens/SignScreen';
import {
  createCompleteDraft,
  createReadyReport,
  createSignedReport,
  insertParty,
  insertSignature,
} from './factories';

jest.mock('../data/exportPng', () => ({ exportPng: async () => new Uint8Array([137, 80]) }));
jest.mock('@/services/storage/plaintextCopies');

const RESERVATION_LABEL = 'Add a reservation (optional)';
const EMAIL_LABEL = 'Email to receive your copy (optional)';

async function renderSign({ workspace, reportId }) {
  const storeBytes = jest
    .spyOn(getMediaServices(workspace).files, 'storeBytes')
    .mockResolvedValue({ fileId: 'image-id', sha256: 'image-hash' });
  const view = renderScreen(SignScreen, { workspace, params: { reportId } });
  await screen.findByRole('button', { name: 'Close' });
  return { ...view, storeBytes };
}

function drawLine(length = 120) {
  const end = { x: 40, y: 20 + length };
  act(() =>
    fireGestureHandler(getByGestureTestId('signature-pad'), [
      { state: State.BEGAN, x: 40, y: 20 },
      { state: State.ACTIVE, ...end },
      end,
      { state: State.END, ...end },
    ]),
  );
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function consentAndSign() {
  await act(async () => fireEvent.press(screen.getByRole('checkbox')));
  await pressButton('Sign');
}

function typeText(label, text) {
  return act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

test('asks the tenant first', async () => {
  await renderSign(await createReadyReport());

  expect(screen.getByText('Signature 1 of 2 · Tenant')).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Camille Exemple' })).toBeVisible();
});

test('records the evidence of a signature', async () => {
  const report = await createReadyReport();
  await renderSign(report);

  await typeText(RESERVATION_LABEL, ' Oven untested ');
  await typeText(EMAIL_LABEL, ' Camille@Example.com ');
  drawLine();
  await consentAndSign();

  await screen.findByRole('heading', { name: 'Dominique Martin' });
  expect(await readTable(report.workspace, signatures)).toMatchObject([
    {
      partyId: report.tenantId,
      outcome: 'signed',
      signerName: 'Camille Exemple',
      signerCapacity: 'Tenant',
      signerEmail: 'camille@example.com',
      signerComment: 'Oven untested',
      consentText: expect.stringContaining('I have read'),
      imageFileId: 'image-id',
    },
  ]);
});

test('gives the next signer an empty pad and an unticked consent', async () => {
  await renderSign(await createReadyReport());

  drawLine();
  await consentAndSign();

  await screen.findByRole('heading', { name: 'Dominique Martin' });
  expect(screen.getByRole('checkbox')).not.toBeChecked();
  expect(screen.queryByRole('button', { name: 'Clear' })).toBeNull();
});

test('stores one signature on a double tap', async () => {
  const report = await createReadyReport();
  await renderSign(report);
  drawLine();
  await act(async () => fireEvent.press(screen.getByRole('checkbox')));
  const signButton = screen.getByRole('button', { name: 'Sign' });

  fireEvent.press(signButton);
  fireEvent.press(signButton);

  await screen.findByRole('heading', { name: 'Dominique Martin' });
  expect(await readTable(report.workspace, signatures)).toHaveLength(1);
});

test('refuses an empty pad', async () => {
  await renderSign(await createReadyReport());

  await consentAndSign();

  expect(await screen.findByText('Draw your signature in the box.')).toBeVisible();
});

test('refuses a dot', async () => {
  const report = await createReadyReport();
  await renderSign(report);

  drawLine(2);
  await consentAndSign();

  expect(await screen.findByText(/^A dot is not enough/)).toBeVisible();
  expect(await readTable(report.workspace, signatures)).toEqual([]);
});

test('requires consent', async () => {
  await renderSign(await createReadyReport());

  drawLine();
  await pressButton('Sign');

  expect(await screen.findByText('Tick the box to give your consent.')).toBeVisible();
});

test('refuses a malformed email address', async () => {
  const report = await createReadyReport();
  await renderSign(report);

  await typeText(EMAIL_LABEL, 'camille@');
  drawLine();
  await consentAndSign();

  await screen.findAllByText('Enter an address such as name@example.com.');
  expect(await readTable(report.workspace, signatures)).toEqual([]);
});

test('keeps the drawing when saving fails', async () => {
  const { storeBytes } = await renderSign(await createReadyReport());
  storeBytes.mockRejectedValue(new Error('The disk is full.'));

  drawLine();
  await consentAndSign();

  expect(await screen.findByText(/^Saving failed/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Clear' })).toBeVisible();
});

test('shows an earlier reservation to the next signer', async () => {
  const report = await createReadyReport();
  await insertSignature(report, report.tenantId, { signerComment: 'Oven untested' });

  await renderSign(report);

  expect(screen.getByText('Reservation by Camille Exemple')).toBeVisible();
  expect(screen.getByText('Oven untested')).toBeVisible();
});

test('marks the report signed after the last signature', async () => {
  const report = await createReadyReport();
  await insertSignature(report, report.tenantId);
  await renderSign(report);

  drawLine();
  await consentAndSign();

  expect(await screen.findByText('Everyone has signed')).toBeVisible();
  expect((await readRecord(report.workspace, 'report', report.reportId)).status).toBe('signed');
});

test('leaves the report unsigned after a refusal, and explains the next step', async () => {
  const report = await createReadyReport();
  await insertSignature(report, report.tenantId);
  await renderSign(report);

  await pressButton('I refuse to sign');
  await pressButton('Record my refusal');

  expect(await screen.findByText(/^Either can ask a commissaire de justice/)).toBeVisible();
  expect((await readRecord(report.workspace, 'report', report.reportId)).status).toBe('ready');
});

test('lets a party sign after refusing', async () => {
  const report = await createReadyReport();
  await insertSignature(report, report.tenantId, { outcome: 'refused' });
  await insertSignature(report, report.landlordId);
  await renderSign(report);

  await pressButton('Sign as Camille Exemple');
  drawLine();
  await consentAndSign();

  expect(await screen.findByText('Everyone has signed')).toBeVisible();
});

test('asks before a signer leaves the screen', async () => {
  const { navigation } = await renderSign(await createReadyReport());

  await pressButton('Close');

  expect(await screen.findByText('Leave signing?')).toBeVisible();
  expect(navigation.getCurrentRoute().name).toBe('ScreenUnderTest');
});

test('shares the text copy', async () => {
  await renderSign(await createSignedReport());

  await pressButton('Share the text copy');

  await waitFor(() => expect(sharePlaintextCopy).toHaveBeenCalled());
  const bytes = await sharePlaintextCopy.mock.lastCall[0].readChunk(0);
  expect(Buffer.from(bytes).toString()).toContain('- Camille Exemple (Tenant)');
});

test('has an agent sign once for two landlords', async () => {
  const report = await createCompleteDraft();
  const { workspace, reportId } = report;
  const contact = { fullName: 'Claude Martin', address: '2 place Bellecour' };
  const secondLandlordId = await insertParty(workspace, reportId, { role: 'landlord', contact });
  const contactId = await insertContact(workspace, { fullName: 'Alex Agent', role: 'agent' });
  for (const representedPartyId of [report.landlordId, secondLandlordId]) {
    const party = { reportId, contactId, role: 'representative', representedPartyId };
    await insertRecord(workspace, 'report_party', party);
  }
  await finaliseDraft(workspace.database, reportId);
  await insertSignature(report, report.tenantId);
  await renderSign(report);

  drawLine();
  await consentAndSign();

  await waitFor(async () =>
    expect((await readRecord(workspace, 'report', reportId)).status).toBe('signed'),
  );
});
