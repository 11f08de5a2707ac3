import { contractCases } from '../dev/syncServer/contract';
import type { SyncTransport } from '../features/sync/domain/protocol';
import { type Account, createAccount, createTeamMember, test } from './fixtures';

function createTransport({ api }: Account): SyncTransport {
  return {
    pushOps: async (data) => (await api.post('/sync', { data })).json(),
    pullChanges: async (since) => (await api.get('/changes', { params: { since } })).json(),
  };
}

let team: { owner: SyncTransport; member: SyncTransport };

test.beforeAll(async () => {
  const owner = await createAccount();
  team = { owner: createTransport(owner), member: createTransport(await createTeamMember(owner)) };
});

for (const [name, runCase] of Object.entries(contractCases)) {
  test(`on the real server, ${name}`, () => runCase(team));
}
