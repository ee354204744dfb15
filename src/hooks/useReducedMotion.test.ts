import { act, renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { useSystemReducedMotion } from './useReducedMotion';

test('Reduce Motion takes effect without a restart', () => {
  const { result } = renderHook(useSystemReducedMotion);
  const [, notifyChange] = (AccessibilityInfo.addEventListener as jest.Mock)
    .mock.lastCall;

  act(() => {
    notifyChange(true);
  });

  expect(result.current).toBe(true);
});
