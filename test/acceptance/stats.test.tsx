import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { openTab, pressButton } from '../interactions';
import { renderApp } from '../renderApp';

const messages = [
  { from: 'desk@library.example', sizeBytes: 2.5 * 1024 * 1024 },
  { from: 'trips@skyline.example' },
];

const openStats = async (options: Parameters<typeof renderApp>[0] = {}) => {
  const app = await renderApp({ messages, ...options });
  await openTab('Stats');
  return app;
};

test('a new player has six totals of 0', async () => {
  await openStats();

  expect(screen.getAllByLabelText(/^[\w ]+: 0(\/3)?$/)).toHaveLength(6);
});

test.each([
  [0, '250 points to Sweeper'],
  [999, '1 point to Sorter'],
  [2140, '860 points to Filer'],
  [123456, 'Top level. Now chase the high score.'],
])('the level panel at %i points reads "%s"', async (points, expectedText) => {
  await openStats({ points });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('only archived and deleted mail counts as cleaned', async () => {
  await renderApp({ messages });

  await pressButton('Archive');
  await pressButton('Keep');

  await openTab('Stats');
  expect(screen.getByLabelText('Emails cleaned: 1')).toBeOnTheScreen();
});

test('a delete adds its size to the Trash total', async () => {
  await renderApp({ messages });

  await pressButton('Delete');

  await openTab('Stats');
  expect(screen.getByText('2.5 MB moved to Trash')).toBeOnTheScreen();
});

test('an undone delete leaves the Trash total at 0', async () => {
  const app = await renderApp({ messages });
  await pressButton('Delete');

  await pressButton(/^Undo/);

  await openTab('Stats');
  expect(app.mailbox.getTrashIds()).toEqual([]);
  expect(screen.getByText('0 MB moved to Trash')).toBeOnTheScreen();
});

describe('the 30-day chart', () => {
  const getChart = () => screen.getByRole('adjustable', { name: /^Chart/ });

  const openChart = async () => {
    const app = await openStats({
      editState: ({ game }) => {
        game.dailyTotals = {
          '2026-12-14': 7,
          '2027-01-11': 112,
          '2027-01-12': 47,
        };
      },
    });
    await app.applyChange(() =>
      fireEvent(getChart(), 'layout', {
        nativeEvent: { layout: { width: 330 } },
      }),
    );
    return app;
  };

  test('starts on today', async () => {
    await openChart();

    expect(screen.getByText('Today: 47')).toBeOnTheScreen();
  });

  test.each([
    ['a bar', 315, 'Jan 11: 112'],
    ['the axis labels', 0, 'Dec 14: 7'],
  ])('shows the nearest day after a tap on %s', async (_, x, expectedText) => {
    const app = await openChart();

    await app.applyChange(() =>
      fireGestureHandler(getByGestureTestId('chart-tap'), [
        { state: State.ACTIVE, x },
      ]),
    );

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('gives a screen reader a summary', async () => {
    await openChart();

    expect(getChart()).toHaveAccessibleName(
      'Chart: 166 emails cleaned in the last 30 days. Best day: Jan 11, with 112 emails.',
    );
  });

  test('lets a screen reader step to the previous day', async () => {
    await openChart();

    fireEvent(getChart(), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    expect(getChart()).toHaveAccessibilityValue({ text: 'Jan 11: 112' });
  });
});
