import { screen } from '@testing-library/react-native';

import { knownBalances } from '@/services/database/schema/issuing';
import { createWorkspace } from '@/testing/factories';
import { renderScreen } from '@/testing/renderScreen';

import { LowBalanceBanner } from '../components/LowBalanceBanner';
import { BalanceScreen } from '../screens/BalanceScreen';
import { sampleBalance, serveResponses } from './testServer';

async function renderWithBalances(component, { known, current }) {
  const workspace = await createWorkspace();
  if (known) {
    const row = { teamId: workspace.teamId, balance: known, fetchedAt: '2027-01-09T09:00:00Z' };
    await workspace.database.write((transaction) => transaction.insert(knownBalances).values(row));
  }
  serveResponses(workspace, { balance: current });
  renderScreen(component, { workspace });
}

test('shows the balance, how to add funds and the history', async () => {
  await renderWithBalances(BalanceScreen, { current: sampleBalance });

  expect(await screen.findByText('Enough for 2 reports at €9.90')).toBeVisible();
  expect(screen.getByText('PAL-1234')).toBeVisible();
  expect(await screen.findByText('+€25.00')).toBeVisible();
});

test('shows the last known balance offline', async () => {
  await renderWithBalances(BalanceScreen, { known: sampleBalance });

  expect(await screen.findByText(/^Last known balance, on 9 January 2027/)).toBeVisible();
  expect(screen.getByText('€25.00')).toBeVisible();
});

test('asks for a connection when no balance is known', async () => {
  await renderWithBalances(BalanceScreen, {});

  expect(await screen.findByText('Connection needed')).toBeVisible();
});

test('flags a low last known balance offline', async () => {
  await renderWithBalances(LowBalanceBanner, { known: { ...sampleBalance, balanceCents: 989 } });

  expect(await screen.findByText('Low balance: €9.89')).toBeVisible();
});

test('tells a team that never had funds the price, without a warning', async () => {
  const known = { ...sampleBalance, balanceCents: 0, entries: [] };

  await renderWithBalances(LowBalanceBanner, { known });

  expect(await screen.findByText('Free up to the signatures')).toBeVisible();
});

test('does not flag a balance that pays for exactly one report', async () => {
  function BannerAboveBalance() {
    return (
      <>
        <LowBalanceBanner />
        <BalanceScreen />
      </>
    );
  }

  await renderWithBalances(BannerAboveBalance, {
    current: { ...sampleBalance, balanceCents: 990 },
  });

  await screen.findByText('Enough for 1 report at €9.90');
  expect(screen.queryByText(/^Low balance/)).toBeNull();
});
