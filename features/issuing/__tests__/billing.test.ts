import { createPrepaidBilling } from '../data/billing';
import { serveResponses } from './testServer';

function startPayment(response) {
  serveResponses({ userId: 'user', teamId: 'team' }, { payment: response });
  return createPrepaidBilling().startPayment('report', { snapshotSha256: 'a'.repeat(64) });
}

test('approves what the server approves', async () => {
  await expect(startPayment({ status: 'approved' })).resolves.toBe('approved');
});

test('fails when the balance is short', async () => {
  await expect(startPayment({ code: 'insufficient_balance' })).resolves.toBe('failed');
});

test('rejects when the server is unreachable', async () => {
  await expect(startPayment(undefined)).rejects.toThrow();
});
