import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { useVideoPlayer } from 'expo-video';

import { createRecord, deleteRecord, media, reports } from '@/services/database';
import { insertItem, insertRoom, readRecord } from '@/testing/factories';
import { renderScreen } from '@/testing/renderScreen';

import { MediaProvider, MediaStrip, OfflineMediaNotice, UploadList } from '..';
import { GalleryScreen } from '../screens/GalleryScreen';
import { MediaViewerScreen } from '../screens/MediaViewerScreen';
import { capturePhoto, createDevice, createShot } from './support/devices';
import { installFakeMediaServer } from './support/fakeMediaServer';

jest.mock('../device/renderJpegs');
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove: jest.fn() }) }));

let server;
let device;
let workspace;

beforeEach(async () => {
  server = installFakeMediaServer();
  device = await createDevice();
  workspace = device.workspace;
});

async function press(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}

function openViewer(mediaIds) {
  return renderScreen(MediaViewerScreen, { workspace, params: { mediaIds } });
}

/** Uploads a photo, and gives a second device its row but not its files. */
async function syncPhotoToNewDevice() {
  const mediaId = await capturePhoto(device);
  await device.uploads.drain();
  const row = await readRecord(workspace, 'media', mediaId);
  workspace = (await createDevice()).workspace;
  await workspace.database.write((transaction) => createRecord(transaction, 'media', row));
  return mediaId;
}

describe('the strip', () => {
  test('keeps the camera tile in view and links to the remaining photos', async () => {
    for (let index = 0; index < 6; index += 1) await capturePhoto(device);

    renderScreen(() => <MediaStrip {...device.target} />, { workspace });

    expect(await screen.findByRole('button', { name: 'Show all 6 shots' })).toHaveTextContent('+4');
    expect(screen.getByRole('button', { name: 'Add a photo' })).toBeOnTheScreen();
  });

  test('decrypts thumbnails and never a full-size photo', async () => {
    const { thumbnailFileId } = await readRecord(workspace, 'media', await capturePhoto(device));
    const readDataUri = jest.spyOn(device.files, 'readDataUri');

    renderScreen(() => <MediaStrip {...device.target} />, { workspace });

    await waitFor(() => expect(readDataUri.mock.calls).toEqual([[thumbnailFileId]]));
  });
});

describe('the gallery', () => {
  test('omits the photos of a deleted item', async () => {
    const itemId = await insertItem(workspace, device.target.roomId);
    await capturePhoto(device);
    await capturePhoto(device, { itemId });
    await workspace.database.write((transaction) => deleteRecord(transaction, 'item', itemId));

    renderScreen(GalleryScreen, { workspace, params: device.target });

    expect(await screen.findByText('1 photo')).toBeOnTheScreen();
  });

  test('says how to take the first photo', async () => {
    renderScreen(GalleryScreen, { workspace, params: device.target });

    expect(await screen.findByText(/Tap the camera in a room/)).toBeOnTheScreen();
  });
});

describe('the viewer', () => {
  test('Undo brings a deleted photo back', async () => {
    openViewer([await capturePhoto(device), await capturePhoto(device)]);
    await press('Delete');
    await waitFor(() => expect(screen.queryByText('1 of 2')).not.toBeOnTheScreen());

    await press('Undo');

    expect(await screen.findByText('1 of 2')).toBeOnTheScreen();
  });

  test('closes when its last photo is deleted', async () => {
    const { navigation } = openViewer([await capturePhoto(device)]);

    await press('Delete');

    await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Tabs'));
  });

  test('moves a photo to an item of another room', async () => {
    const roomId = await insertRoom(workspace, device.target.reportId, { name: 'Chambre' });
    await insertItem(workspace, roomId, { name: 'Murs' });
    openViewer([await capturePhoto(device)]);

    await press('Move');
    await press('Chambre', 'radio');
    await press('Murs', 'radio');
    await press('Move here');

    expect(await screen.findByText('Chambre · Murs')).toBeOnTheScreen();
  });

  test('offers no edit on a finalised report', async () => {
    const mediaId = await capturePhoto(device);
    openViewer([mediaId]);
    await screen.findByRole('button', { name: 'Annotate' });

    await workspace.database.write((transaction) =>
      transaction.update(reports).set({ status: 'signed' }),
    );

    await waitFor(() =>
      expect(screen.queryAllByRole('button', { name: /Annotate|Move|Delete/ }).length).toBe(0),
    );
  });

  test('does not let a member delete a colleague’s photo', async () => {
    device = await createDevice({ role: 'member' });
    workspace = device.workspace;
    const mediaId = await capturePhoto(device);
    await workspace.database.write((transaction) =>
      transaction.update(media).set({ createdBy: 'colleague' }),
    );

    openViewer([mediaId]);

    await screen.findByRole('button', { name: 'Annotate' });
    expect(screen.queryByRole('button', { name: 'Delete' })).not.toBeOnTheScreen();
  });

  test('deletes the plaintext copy of a video after playback', async () => {
    const recording = createShot({ kind: 'video', mimeType: 'video/mp4' });
    const { mediaId, completion } = await device.captures.add(recording, device.target);
    await completion;
    openViewer([mediaId]);
    await press(/^Play/);
    await waitFor(() => expect(useVideoPlayer).toHaveBeenCalled());
    const copy = new File(useVideoPlayer.mock.calls[0][0]);
    const existsDuringPlayback = copy.exists;

    await press('Back');

    expect(existsDuringPlayback).toBe(true);
    await waitFor(() => expect(copy.exists).toBe(false));
  });

  test('explains a photo that cannot be downloaded', async () => {
    const mediaId = await syncPhotoToNewDevice();
    server.intercept = () => 'drop';

    openViewer([mediaId]);

    expect(await screen.findByText('Not on this device yet')).toBeOnTheScreen();
  });
});

test('move-in photos are fetched and shown as available offline', async () => {
  const mediaId = await syncPhotoToNewDevice();

  renderScreen(() => <OfflineMediaNotice mediaIds={[mediaId]} />, { workspace });

  expect(await screen.findByText('Move-in photo available offline')).toBeOnTheScreen();
});

test('the upload list gives the cause of a failure, and Retry empties it', async () => {
  await capturePhoto(device);
  server.intercept = () => 507;
  let time = 0;
  await device.uploads.drain({ getTime: () => (time += 60_000) });
  server.intercept = () => undefined;
  renderScreen(UploadList, { workspace, wrapper: MediaProvider });
  await screen.findByText('Failed · online storage is full');

  await press('Retry');

  await waitFor(() => expect(screen.queryByText('1 file to send')).not.toBeOnTheScreen());
  expect(server.files.size).toBe(2);
});
