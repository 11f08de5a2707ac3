import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import {
  createFileStorage,
  createPlaintextCopy,
  deletePlaintextCopies,
  savePlaintextCopy,
  sharePlaintextCopy,
  StorageFullError,
} from '..';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const owner = { userId: 'user', teamId: 'team' };
const source = { chunkCount: 2, readChunk: async (index) => Uint8Array.of(index, index) };
const description = { fileName: 'report.pdf', mimeType: 'application/pdf' };

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test.each([{ userId: 'other' }, { teamId: 'other' }])(
  '%o sees no file of the owner',
  async (change) => {
    await createFileStorage(owner).write('files/photo', Uint8Array.of(1));

    expect(await createFileStorage({ ...owner, ...change }).list('files')).toEqual([]);
  },
);

test('reads a range of a file', async () => {
  const storage = createFileStorage(owner);
  await storage.write('video', Uint8Array.of(0, 1, 2, 3, 4));

  expect([...(await storage.readRange('video', 2, 2))]).toEqual([2, 3]);
});

test('removing the empty path deletes every file of the account', async () => {
  const storage = createFileStorage(owner);
  await storage.write('files/photo', Uint8Array.of(1));

  await storage.remove('');

  expect(await storage.list('files')).toEqual([]);
});

test('a failed write on a full disk names the cause', async () => {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(0);
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('Unable to write.');
  });

  await expect(createFileStorage(owner).write('a', Uint8Array.of(1))).rejects.toThrow(
    StorageFullError,
  );
});

test('a plaintext copy joins its chunks', async () => {
  const copy = await createPlaintextCopy(source, description);

  expect([...(await new File(copy.uri).bytes())]).toEqual([0, 0, 1, 1]);
});

function pickDirectory(name) {
  const directory = new Directory(Paths.document, name);
  directory.create();
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
  return directory;
}

test.each(['ios', 'android'])('a file saved on %s joins its chunks', async (platform) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const directory = pickDirectory(platform);

  await savePlaintextCopy(source, description);

  expect([...(await new File(directory, 'report.pdf').bytes())]).toEqual([0, 0, 1, 1]);
});

test('saving twice on iOS keeps both files', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const directory = pickDirectory('reports');

  await savePlaintextCopy(source, description);
  await savePlaintextCopy(source, description);

  expect(directory.list()).toHaveLength(2);
});

test('a shared copy is deleted after use', async () => {
  jest.useFakeTimers();

  await sharePlaintextCopy(source, description);
  await jest.runAllTimersAsync();

  expect(new File(shareAsync.mock.calls[0][0]).exists).toBe(false);
});

test('the copies that a kill left behind are deleted at launch', async () => {
  await createPlaintextCopy(source, description);

  await deletePlaintextCopies();

  expect(new Directory(Paths.cache).list()).toEqual([]);
});
