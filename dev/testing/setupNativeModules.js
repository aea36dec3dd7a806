require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// The test renderer has no layout, so FlashList is given a 400 x 900 viewport of 100-point rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 400, height: 900 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
  };
});

// react-native-modal and react-native-toast-notifications use two deprecated React Native exports.
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!/^(InteractionManager|SafeAreaView) has been deprecated/.test(message))
    printWarning(message, ...details);
};

// redux-persist's write interval runs for a second after its store closes, and Jest waits only half that.
const startInterval = setInterval;
globalThis.setInterval = (...parameters) => startInterval(...parameters).unref();
