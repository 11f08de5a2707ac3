import { InMemorySyncServer } from '@/dev/syncServer';
import { contractCases } from '@/dev/syncServer/contract';

test.each(Object.entries(contractCases))('on the in-memory server, %s', async (_, runCase) => {
  const server = new InMemorySyncServer();

  await runCase({
    owner: server.createTransport({ userId: 'owner', role: 'owner' }),
    member: server.createTransport({ userId: 'member', role: 'member' }),
  });
});
