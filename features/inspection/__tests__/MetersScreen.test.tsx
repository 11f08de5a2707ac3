import { act, fireEvent, screen } from '@testing-library/react-native';

import { i18n } from '@/config/i18n';
import { insertRecord, readRecord } from '@/testing/factories';
import { renderScreen } from '@/testing/renderScreen';

import { MetersScreen } from '../screens/stepScreens';
import { createDraft, findButton } from './support';

async function renderMeter(fields = {}) {
  const { workspace, reportId } = await createDraft();
  const meter = { reportId, kind: 'electricity', unit: 'kWh', status: 'read', ...fields };
  const meterId = await insertRecord(workspace, 'meter_reading', meter);
  renderScreen(MetersScreen, { workspace, params: { reportId } });
  await screen.findByText(/^(Electricity|Électricité)$/);
  return { readMeter: () => act(() => readRecord(workspace, 'meter_reading', meterId)) };
}

function typeReading(text, label = /^(Reading|Index)$/) {
  const field = screen.getByLabelText(label);
  fireEvent(field, 'focus');
  for (let length = 1; length <= text.length; length++) {
    fireEvent.changeText(field, text.slice(0, length));
  }
  fireEvent(field, 'blur');
}

it.each([
  ['fr', '1 234,5'],
  ['fr', '1234.5'],
  ['en', '1 234,5'],
  ['en', '1234.5'],
])('in %s, reads %s as 1234.5', async (language, text) => {
  await i18n.changeLanguage(language);
  const { readMeter } = await renderMeter();

  typeReading(text);

  expect((await readMeter()).value).toBe(1234.5);
});

it('explains an ambiguous reading and stores none of its prefixes', async () => {
  const { readMeter } = await renderMeter();

  typeReading('1,234');

  expect((await readMeter()).value).toBeNull();
  expect(screen.getByRole('alert')).toHaveTextContent(/Thousands or decimals/);
  expect(screen.getByLabelText('Reading')).toHaveDisplayValue('1,234');
});

it('warns on a reading lower than at move-in, and keeps it', async () => {
  const { readMeter } = await renderMeter({ previousValue: 500 });

  typeReading('499');

  expect(await screen.findByText(/Lower than at move-in/)).toBeOnTheScreen();
  expect((await readMeter()).value).toBe(499);
});

it('needs both readings of a peak and off-peak meter', async () => {
  await renderMeter({ value: 18402 });

  fireEvent.press(screen.getByRole('checkbox', { name: 'Peak and off-peak' }));
  await screen.findByText('0 of 3');
  typeReading('9117', /^Off-peak/);

  expect(await screen.findByText('1 of 3')).toBeOnTheScreen();
});

it.each(['None', 'Inaccessible'])('counts a meter marked %s as answered', async (name) => {
  await renderMeter({ status: null });

  fireEvent.press(screen.getByRole('radio', { name }));

  expect(await screen.findByText('1 of 3')).toBeOnTheScreen();
});

it('adds a meter of another kind', async () => {
  await renderMeter();

  fireEvent.press(await findButton('Add a meter'));
  fireEvent.press(await findButton('Hot water'));

  expect(await screen.findByText('0 of 4')).toBeOnTheScreen();
});

it('does not delete the only meter of a required kind', async () => {
  await renderMeter();

  fireEvent.press(await findButton('Actions: Electricity'));

  expect(screen.getByLabelText('Meter number')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete this meter' })).toBeNull();
});
