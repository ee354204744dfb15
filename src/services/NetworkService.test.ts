import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createSystemClock } from './ClockService';
import { createNetworkService } from './NetworkService';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.useFakeTimers();

const observeNetwork = () => {
  const reports: boolean[] = [];
  const removeListener = createNetworkService(createSystemClock()).addListener(
    isOnline => reports.push(isOnline),
  );
  return { reports, removeListener };
};

const emitStates = (...states: (boolean | null)[]) => {
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  states.forEach(isConnected => listener({ isConnected } as NetInfoState));
};

test('turns the reachability probe off', () => {
  observeNetwork();

  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall!;
  expect(configuration.reachabilityShouldRun?.()).toBe(false);
});

test('reports an offline start at once', () => {
  const { reports } = observeNetwork();

  emitStates(false);

  expect(reports).toEqual([false]);
});

test('treats an unknown state as online', () => {
  const { reports } = observeNetwork();

  emitStates(null);

  expect(reports).toEqual([true]);
});

test('reports a lasting disconnection', () => {
  const { reports } = observeNetwork();

  emitStates(true, false);
  jest.runAllTimers();

  expect(reports).toEqual([true, false]);
});

test('ignores the short disconnection of a handover', () => {
  const { reports } = observeNetwork();

  emitStates(true, false, true);
  jest.runAllTimers();

  expect(reports).toEqual([true]);
});

test('reports a reconnection at once', () => {
  const { reports } = observeNetwork();

  emitStates(false, true);

  expect(reports).toEqual([false, true]);
});

test('drops a debounced report when the listener is removed', () => {
  const { reports, removeListener } = observeNetwork();

  emitStates(true, false);
  removeListener();
  jest.runAllTimers();

  expect(reports).toEqual([true]);
});
