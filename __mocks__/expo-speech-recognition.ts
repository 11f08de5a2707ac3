const listeners = new Set();

export const ExpoSpeechRecognitionModule = {
  addListener(eventName, listener) {
    const entry = { eventName, listener };
    listeners.add(entry);
    return { remove: () => listeners.delete(entry) };
  },
  emit(eventName, event) {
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
