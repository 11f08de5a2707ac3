import { create } from 'axios';

import { insertContact } from '@/testing/factories';

import { computeRetryDelay } from '../domain/backoff';
import { SyncError } from '../domain/protocol';
import { openHintSocket } from '../engine/hintSocket';
import { createHttpTransport } from '../engine/httpTransport';
import { POLL_INTERVAL_MS, SyncEngine } from '../engine/SyncEngine';
import { createSharedDraft } from './devices';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startEngine() {
  const draft = await createSharedDraft();
  const { database, transport } = draft.first;
  const pushOps = jest.fn(transport.pushOps);
  const pullChanges = jest.fn(transport.pullChanges);
  const engine = new SyncEngine(database, { pushOps, pullChanges });
  engine.start();
  await jest.advanceTimersByTimeAsync(100);
  pullChanges.mockClear();
  return { ...draft, engine, pushOps, pullChanges };
}

test('an edit is sent without user action', async () => {
  const { first } = await startEngine();

  await insertContact(first);
  await jest.advanceTimersByTimeAsync(100);

  expect(await first.countPending()).toBe(0);
});

test("a push brings a teammate's edit without a pull", async () => {
  const { first, second, pullChanges } = await startEngine();
  const contactId = await insertContact(second);
  await second.sync();

  await insertContact(first);
  await jest.advanceTimersByTimeAsync(100);

  expect(await first.read('contact', contactId)).toBeDefined();
  expect(pullChanges).not.toHaveBeenCalled();
});

test('the queue empties after many failures, with no further edit', async () => {
  const { first, pushOps } = await startEngine();
  pushOps.mockRejectedValue(new SyncError('server'));
  await insertContact(first);
  await jest.advanceTimersByTimeAsync(10 * 60_000);

  pushOps.mockImplementation(first.transport.pushOps);
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  expect(await first.countPending()).toBe(0);
});

test('an idle engine pulls once every 30 seconds', async () => {
  const { pullChanges } = await startEngine();

  await jest.advanceTimersByTimeAsync(3 * POLL_INTERVAL_MS);

  expect(pullChanges).toHaveBeenCalledTimes(3);
});

test('a hint pulls at once', async () => {
  const { first, second, engine } = await startEngine();
  const contactId = await insertContact(second);
  await second.sync();

  engine.handleHint((await second.transport.pullChanges(0)).cursor);
  await jest.advanceTimersByTimeAsync(1);

  expect(await first.read('contact', contactId)).toBeDefined();
});

test('a hint for a cursor that was already pulled sends no request', async () => {
  const { engine, pullChanges } = await startEngine();

  engine.handleHint(1);
  await jest.advanceTimersByTimeAsync(100);

  expect(pullChanges).not.toHaveBeenCalled();
});

test('a network change ends a request that hangs', async () => {
  const { first } = await createSharedDraft();
  const adapter = ({ signal }) =>
    new Promise((_, reject) => signal.addEventListener('abort', reject));
  const engine = new SyncEngine(first.database, createHttpTransport(create({ adapter })));
  const result = engine.synchronize();
  await jest.advanceTimersByTimeAsync(100);

  engine.handleNetworkChange(true);

  expect(await result).toBe(false);
});

test('the offline state ends with the first answer, before the sync completes', async () => {
  const { first, engine, pullChanges } = await startEngine();
  engine.handleNetworkChange(false);
  const firstPage = { ...(await first.transport.pullChanges(0)), cursor: 1000, hasMore: true };
  pullChanges.mockResolvedValueOnce(firstPage).mockReturnValue(new Promise(() => undefined));

  void engine.synchronize();
  await jest.advanceTimersByTimeAsync(100);

  expect(engine.activity.getState()).toMatchObject({ isSyncing: true, failure: null });
});

test('a stopped engine sends nothing', async () => {
  const { first, engine, pushOps } = await startEngine();

  engine.stop();
  await insertContact(first);
  await jest.advanceTimersByTimeAsync(2 * POLL_INTERVAL_MS);

  expect(pushOps).not.toHaveBeenCalled();
});

test('the retry delay doubles up to a ceiling, with jitter', () => {
  expect([1, 2, 3, 5000].map((count) => computeRetryDelay(count, () => 1))).toEqual([
    1000, 2000, 4000, 25_000,
  ]);
  expect(computeRetryDelay(3, () => 0)).toBe(2000);
});

describe('the hint socket', () => {
  function openFakeSocket() {
    const Socket = jest.fn(() => ({ send: jest.fn(), close: jest.fn() }));
    openHintSocket({
      apiUrl: 'https://api.example.com/',
      token: 'secret',
      onHint: jest.fn(),
      Socket,
    });
    return { Socket, socket: Socket.mock.results[0].value };
  }

  test('sends the token in a message, not in its address', () => {
    const { Socket, socket } = openFakeSocket();

    socket.onopen();

    expect(Socket).toHaveBeenCalledWith('wss://api.example.com/hints');
    expect(socket.send).toHaveBeenCalledWith('{"token":"secret"}');
  });

  test('reconnects after a close', () => {
    const { Socket, socket } = openFakeSocket();

    socket.onclose({ code: 1006 });
    jest.advanceTimersByTime(1000);

    expect(Socket).toHaveBeenCalledTimes(2);
  });
});
