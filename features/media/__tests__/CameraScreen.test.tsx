import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Linking } from 'react-native';

import { media } from '@/services/database';
import { insertRecord, readRecord, readTable } from '@/testing/factories';
import { renderScreen } from '@/testing/renderScreen';

import { CameraScreen } from '../screens/CameraScreen';
import { capturePhoto, createCameraFile, createDevice } from './support/devices';

const mockCamera = {};

jest.mock('../device/renderJpegs');
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-camera', () => {
  const { useEffect, useImperativeHandle, useState } = jest.requireActual('react');
  const createPermissionHook = (name) =>
    function usePermission() {
      const [permission, setPermission] = useState(null);
      const [request] = useState(() => async () => {
        const result = {
          granted: mockCamera[name],
          status: mockCamera[name] ? 'granted' : 'denied',
        };
        setPermission(result);
        return result;
      });
      return [permission, request, request];
    };
  return {
    useCameraPermissions: createPermissionHook('isCameraAllowed'),
    useMicrophonePermissions: createPermissionHook('isMicrophoneAllowed'),
    CameraView({ ref, ...props }) {
      const [onCameraReady] = useState(() => props.onCameraReady);
      useImperativeHandle(ref, () => mockCamera);
      useEffect(() => void Object.assign(mockCamera, { props }));
      useEffect(() => void onCameraReady(), [onCameraReady]);
      return null;
    },
  };
});

let device;

beforeEach(async () => {
  device = await createDevice();
  Object.assign(mockCamera, {
    isCameraAllowed: true,
    isMicrophoneAllowed: true,
    takePictureAsync: async () => createCameraFile(),
    stopRecording: () => {},
    recordAsync: () =>
      new Promise((resolve) => (mockCamera.stopRecording = () => resolve(createCameraFile()))),
  });
});

function openCamera(params = {}) {
  return renderScreen(CameraScreen, {
    workspace: device.workspace,
    params: { ...device.target, ...params },
  });
}

async function press(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

function waitForMedia(expectedRows) {
  return waitFor(async () =>
    expect(await readTable(device.workspace, media)).toMatchObject(expectedRows),
  );
}

function waitUntilClosed(navigation) {
  return waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Tabs'));
}

test('the camera stays open for repeated shots', async () => {
  openCamera();

  await press('Take photo');
  await press('Take photo');

  expect(await screen.findByRole('button', { name: 'Show all 2 shots' })).toBeOnTheScreen();
});

test('Done waits for the shot that the sensor is still taking', async () => {
  const { navigation } = openCamera();
  let finishShot;
  mockCamera.takePictureAsync = () => new Promise((resolve) => (finishShot = resolve));
  await press('Take photo');

  await press('Done');
  const routeDuringShot = navigation.getCurrentRoute().name;
  finishShot(createCameraFile());

  expect(routeDuringShot).toBe('ScreenUnderTest');
  await waitUntilClosed(navigation);
  await waitForMedia([{ kind: 'photo' }]);
});

test('a meter takes one photo, even on a double tap, and closes the camera', async () => {
  const { reportId } = device.target;
  const meterId = await insertRecord(device.workspace, 'meter_reading', { reportId, kind: 'gas' });
  const { navigation } = openCamera({ roomId: undefined, meterId });
  const shutter = await screen.findByRole('button', { name: 'Take photo', disabled: false });

  fireEvent.press(shutter);
  fireEvent.press(shutter);

  await waitUntilClosed(navigation);
  await device.captures.waitUntilIdle();
  await waitForMedia([
    { id: (await readRecord(device.workspace, 'meter_reading', meterId)).mediaId },
  ]);
});

test('leaving during a recording saves the video', async () => {
  const { navigation } = openCamera();
  await press('Video', 'radio');
  await press('Start recording');
  await screen.findByRole('button', { name: 'Stop recording' });

  await press('Back');

  await waitUntilClosed(navigation);
  await waitForMedia([{ kind: 'video' }]);
});

test('a denied microphone is explained and records without sound', async () => {
  mockCamera.isMicrophoneAllowed = false;
  openCamera();

  await press('Video', 'radio');

  expect(await screen.findByText(/videos will have no sound/)).toBeOnTheScreen();
  expect(mockCamera.props).toMatchObject({ mode: 'video', mute: true });
});

test('the torch button lights the torch', async () => {
  openCamera();

  await press('Turn the torch on');

  expect(mockCamera.props.enableTorch).toBe(true);
});

test('a denied camera links to the settings', async () => {
  mockCamera.isCameraAllowed = false;
  openCamera();

  await press('Open settings');

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('a HEIC photo can be imported with the camera denied, and is stored as JPEG', async () => {
  mockCamera.isCameraAllowed = false;
  const asset = { ...createCameraFile(), type: 'image', mimeType: 'image/heic' };
  launchImageLibraryAsync.mockResolvedValue({ assets: [asset] });
  openCamera();
  await screen.findByText('Camera access is off');

  await press('Import from library');

  await waitForMedia([{ kind: 'photo', mimeType: 'image/jpeg' }]);
});

test('a nearly full disk refuses the shot with a message', async () => {
  const freeSpace = jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(1e6);
  openCamera();

  await press('Take photo');

  expect(await screen.findByText(/This device is full/)).toBeOnTheScreen();
  freeSpace.mockRestore();
});

test('the move-in overlay can be hidden', async () => {
  openCamera({ overlayMediaIds: [await capturePhoto(device)] });
  await screen.findByTestId('move-in-overlay');

  await press('Move-in photo', 'switch');

  expect(screen.queryByTestId('move-in-overlay')).toBeNull();
});
