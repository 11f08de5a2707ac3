type Listener = (event: unknown) => void;

const listeners = new Set<{ eventName: string; listener: Listener }>();

export const ExpoSpeechRecognitionModule = {
  addListener(eventName: string, listener: Listener) {
    const entry = { eventName, listener };
    listeners.add(entry);
    return { remove: () => listeners.delete(entry) };
  },
  emit(eventName: string, event: unknown) {
    for (const entry of [...listeners]) if (entry.eventName === eventName) entry.listener(event);
  },
  start: jest.fn(),
  stop: jest.fn(),
  abort: jest.fn(),
  supportsOnDeviceRecognition: jest.fn(),
  getSupportedLocales: jest.fn(),
  requestMicrophonePermissionsAsync: jest.fn(),
  androidTriggerOfflineModelDownload: jest.fn(),
};
