/* global ErrorUtils */
import * as crashlytics from '@react-native-firebase/crashlytics';
import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform, Text } from 'react-native';
import CrashBoundary from '../../src/components/shell/CrashBoundary';
import { reportError, startCrashReports } from '../../src/services/crashReports';
import { press, renderApp } from '../support/renderApp';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => 'crashlytics'),
  recordError: jest.fn(),
  setUserId: jest.fn(),
}));

const PRIVATE = 'Cannot read "6 12S 5W 14"\n    at the gate, 39.009, -97.8445';

function expectAnonymous(error) {
  expect(error).toBeInstanceOf(Error);
  expect(JSON.stringify([error, error.message, error.stack])).not.toMatch(/12S|gate|97\.8445/);
}

test('without Firebase files, nothing touches Crashlytics', () => {
  startCrashReports();
  reportError(new Error('unseen'));
  expect(crashlytics.getCrashlytics).not.toHaveBeenCalled();
});

describe('in a release build with Firebase files', () => {
  const firebaseHandler = jest.fn();
  let rejectionTracker;

  beforeAll(() => {
    Constants.expoConfig.extra.hasFirebase[Platform.OS] = true;
    let handler = firebaseHandler;
    global.ErrorUtils = {
      ...global.ErrorUtils,
      getGlobalHandler: () => handler,
      setGlobalHandler: (next) => (handler = next),
    };
    global.HermesInternal = {
      enablePromiseRejectionTracker: (given) => (rejectionTracker = given),
    };
    global.__DEV__ = false;
    startCrashReports();
    global.__DEV__ = true;
  });

  test.each([
    ['an error', Object.assign(new TypeError(PRIVATE), { config: { url: PRIVATE } })],
    ['a string', PRIVATE],
  ])('%s that is thrown or rejected is recorded without its text', (_kind, thrown) => {
    ErrorUtils.getGlobalHandler()(thrown, true);
    expect(firebaseHandler).toHaveBeenCalledWith(expect.anything(), true);
    expectAnonymous(firebaseHandler.mock.calls[0][0]);

    rejectionTracker.onUnhandled(1, thrown);
    expectAnonymous(crashlytics.recordError.mock.calls[0][1]);
  });

  test('the user id is set at sign-in and cleared at sign-out', async () => {
    await renderApp();
    expect(crashlytics.setUserId).toHaveBeenLastCalledWith('crashlytics', 'user-1');
    await press('Settings');
    await press('Sign out');
    expect(crashlytics.setUserId).toHaveBeenLastCalledWith('crashlytics', '');
  });

  test('a crash in a screen keeps its kind and stack, and shows a way back', () => {
    const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
    let broken = true;
    function FragileScreen() {
      if (broken) throw new RangeError(PRIVATE);
      return <Text>Working</Text>;
    }
    render(
      <CrashBoundary>
        <FragileScreen />
      </CrashBoundary>,
    );
    const [, recorded] = crashlytics.recordError.mock.calls[0];
    expectAnonymous(recorded);
    expect(recorded.stack).toMatch(/RangeError\n\s+at FragileScreen/);

    broken = false;
    fireEvent.press(screen.getByLabelText('Back to the start'));
    expect(screen.getByText('Working')).toBeOnTheScreen();
    quiet.mockRestore();
  });
});
