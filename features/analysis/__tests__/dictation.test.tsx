import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule as nativeModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { insertItem, readRecord } from '@/testing/factories';
import { serveResponses } from '@/testing/fakeServer';

import { buildItemProposal, createRoom } from './roomFixture';

jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ languageCode: 'en', languageTag: 'en-GB' }]),
}));

function setAndroidApiLevel(apiLevel) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

beforeEach(() => {
  nativeModule.start.mockClear();
  nativeModule.abort.mockClear();
  nativeModule.supportsOnDeviceRecognition.mockReturnValue(true);
  nativeModule.getSupportedLocales.mockResolvedValue({ installedLocales: ['en-GB'] });
  nativeModule.requestMicrophonePermissionsAsync.mockResolvedValue({ granted: true });
  getLocales.mockReturnValue([{ languageCode: 'en', languageTag: 'en-GB' }]);
  if (Platform.OS === 'android') setAndroidApiLevel(34);
});

async function openDictation() {
  const room = await createRoom();
  room.renderRoom();
  fireEvent.press(await screen.findByRole('button', { name: 'Dictate' }));
  return room;
}

async function startDictation() {
  const room = await openDictation();
  await screen.findByRole('button', { name: 'Stop dictating' });
  return room;
}

function emitResult(transcript, isFinal = false) {
  act(() => nativeModule.emit('result', { isFinal, results: [{ transcript }] }));
}

function getTranscriptField() {
  return screen.getByLabelText('Your observations');
}

test('recognition is on-device, continuous and biased to the catalog', async () => {
  await startDictation();

  expect(nativeModule.start).toHaveBeenCalledWith(
    expect.objectContaining({
      lang: 'en-GB',
      requiresOnDeviceRecognition: true,
      continuous: true,
      contextualStrings: expect.arrayContaining(['Skirting boards']),
    }),
  );
});

test('speech after a pause keeps each phrase once', async () => {
  await startDictation();

  emitResult('two');
  emitResult('two radiators', true);
  emitResult(' good');
  emitResult(' good condition', true);
  emitResult(' good condition', true);

  expect(getTranscriptField()).toHaveDisplayValue('two radiators good condition');
});

test('a recogniser that stops on a silence restarts and keeps the text', async () => {
  await startDictation();
  emitResult('door');

  act(() => nativeModule.emit('error', { error: 'no-speech' }));
  act(() => nativeModule.emit('end', null));
  emitResult('is new');

  expect(nativeModule.start).toHaveBeenCalledTimes(2);
  expect(getTranscriptField()).toHaveDisplayValue('door is new');
});

test('an edit of the live transcript is not overwritten', async () => {
  await startDictation();
  emitResult('to radiators');

  fireEvent.changeText(getTranscriptField(), 'two radiators');
  emitResult('to radiators', true);

  expect(getTranscriptField()).toHaveDisplayValue('two radiators');
});

test('closing the sheet releases the microphone and keeps the text', async () => {
  await startDictation();
  emitResult('door');

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(nativeModule.abort).toHaveBeenCalled();
  fireEvent.press(screen.getByRole('button', { name: 'Dictate' }));

  await screen.findByRole('button', { name: 'Stop dictating' });
  expect(getTranscriptField()).toHaveDisplayValue('door');
});

test('only the transcript is sent, in the interface language', async () => {
  const requests = serveResponses({ '*': [200, { items: [buildItemProposal()] }] });
  await startDictation();
  emitResult('two radiators');

  fireEvent.press(screen.getByRole('button', { name: 'Propose items' }));

  await screen.findByText('Radiator × 2');
  expect(requests[0].body).toEqual({ transcript: 'two radiators', language: 'en' });
});

test('one tap saves the transcript as a remark', async () => {
  const room = await startDictation();
  emitResult('smell of damp');

  fireEvent.press(screen.getByRole('button', { name: 'As a remark' }));

  await screen.findByText('Text added to the remarks');
  const report = await readRecord(room.workspace, 'report', room.reportId);
  expect(report.generalRemarks).toBe('Kitchen — smell of damp');
});

test('the transcript can be saved as a description', async () => {
  const room = await startDictation();
  await act(() => insertItem(room.workspace, room.roomId, { name: 'Floor' }));
  emitResult('two scratches');
  const button = screen.getByRole('button', { name: 'As a description' });
  await waitFor(() => expect(button).toBeEnabled());

  fireEvent.press(button);
  fireEvent.press(screen.getByRole('button', { name: 'Floor' }));

  await screen.findByText('Text added to the description');
  expect(await room.readItems()).toMatchObject([{ description: 'two scratches' }]);
});

describe('typing is offered, and no audio is captured', () => {
  async function expectTypingOnly(reason) {
    expect(await screen.findByText(reason)).toBeOnTheScreen();
    expect(getTranscriptField()).toBeOnTheScreen();
    expect(nativeModule.start).not.toHaveBeenCalled();
  }

  test('without on-device recognition', async () => {
    nativeModule.supportsOnDeviceRecognition.mockReturnValue(false);

    await openDictation();

    await expectTypingOnly(/cannot transcribe without sending your voice online/);
  });

  test('without the microphone permission', async () => {
    nativeModule.requestMicrophonePermissionsAsync.mockResolvedValue({ granted: false });

    await openDictation();

    await expectTypingOnly(/cannot use the microphone/);
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });

  test('when the interface language is not known to run on the device', async () => {
    getLocales.mockReturnValue([{ languageCode: 'de', languageTag: 'de-DE' }]);
    nativeModule.getSupportedLocales.mockResolvedValue({ installedLocales: ['de-DE'] });

    await openDictation();

    await expectTypingOnly(
      Platform.select({ ios: /same language as Palier/, android: /not installed/ }),
    );
  });

  if (Platform.OS === 'android') {
    test('below Android 13', async () => {
      setAndroidApiLevel(32);

      await openDictation();

      await expectTypingOnly(/cannot transcribe without sending your voice online/);
    });
  }
});
