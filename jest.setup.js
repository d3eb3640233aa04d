require('react-native-gesture-handler/jestSetup');
require('react-native-reanimated').setUpTests();
require('@testing-library/react-native').configure({ asyncUtilTimeout: 20_000 });

// The test renderer has no native views, and the bottom sheet warns about a scroll view without a handle.
jest.spyOn(require('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('expo-localization', () => {
  const getLocales = jest.fn(() => [{ languageCode: 'en' }]);
  return { getLocales, useLocales: getLocales };
});
