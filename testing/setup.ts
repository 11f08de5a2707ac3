import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import fc from 'fast-check';
import { setUpTests } from 'react-native-reanimated';

import { i18n } from '@/config/i18n';

import { runInAct } from './runInAct';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-webview', () => ({ WebView: jest.requireActual('react-native').View }));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 70 }),
}));

setUpTests();
configure({ asyncUtilTimeout: 10_000 });
fc.configureGlobal({ seed: 2016382 });

// Query notifications, animation frames and renders that were scheduled during `waitFor` can all
// run after it has returned, where React requires `act` again.
notifyManager.setNotifyFunction(runInAct);
const { requestAnimationFrame } = globalThis;
globalThis.requestAnimationFrame = (callback) =>
  requestAnimationFrame((time) => runInAct(() => callback(time)));
jest.mock('scheduler', () => {
  const scheduler = jest.requireActual('scheduler');
  const { runInAct } = jest.requireActual('./runInAct');
  const wrapTask = (task) => (didTimeout) => {
    const continuation = runInAct(() => task(didTimeout));
    return continuation && wrapTask(continuation);
  };
  return {
    ...scheduler,
    unstable_scheduleCallback: (priority, task, options) =>
      scheduler.unstable_scheduleCallback(priority, wrapTask(task), options),
  };
});

// The query cache's eviction timers must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

beforeEach(() => i18n.changeLanguage('en'));
