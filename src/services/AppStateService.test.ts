import { AppState, type AppStateStatus } from 'react-native';
import { createAppStateService } from './AppStateService';

const collectReports = (
  initialStatus: AppStateStatus,
  ...statuses: AppStateStatus[]
) => {
  AppState.currentState = initialStatus;
  const reports: boolean[] = [];
  createAppStateService().addListener(isForeground =>
    reports.push(isForeground),
  );
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  statuses.forEach(status => listener(status));
  return reports;
};

test('reports leaving and returning once each', () => {
  expect(
    collectReports('active', 'inactive', 'background', 'inactive', 'active'),
  ).toEqual([false, true]);
});

test('ignores the inactive state of a system dialog', () => {
  expect(collectReports('active', 'inactive', 'active')).toEqual([]);
});

test('reports the first foreground after a background launch', () => {
  expect(collectReports('background', 'active')).toEqual([true]);
});
