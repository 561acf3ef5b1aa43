import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';
import { createCrashReporter } from './crashReporter';

jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn() }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => 'crashlytics'),
  recordError: jest.fn(),
  setUserId: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it('records an error without a user id', () => {
  getApps.mockReturnValue([{ name: '[DEFAULT]' }]);
  const error = new Error('render failed');
  createCrashReporter().recordError(error);
  expect(recordError).toHaveBeenCalledWith('crashlytics', error);
  expect(setUserId).not.toHaveBeenCalled();
});

it('does not start Crashlytics in a build without a Firebase file', () => {
  getApps.mockReturnValue([]);
  createCrashReporter().recordError(new Error('render failed'));
  expect(getCrashlytics).not.toHaveBeenCalled();
  expect(recordError).not.toHaveBeenCalled();
});
