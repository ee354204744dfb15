import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { addCalendarDays } from '../../src/game/calendar';
import { openTab } from '../interactions';
import { renderApp } from '../renderApp';
import { swipeCard } from './gestures';

const CURRENT_DATE = '2027-01-12';

const renderWithStreak = ({
  currentStreak = 5,
  shields = 0,
  elapsedDays = 1,
  time = '12:00:00',
}) =>
  renderApp({
    messages: [
      { from: 'desk@library.example' },
      { from: 'trips@skyline.example' },
    ],
    now: `${CURRENT_DATE}T${time}`,
    streak: {
      currentStreak,
      longestStreak: currentStreak,
      shields,
      lastActiveDate: addCalendarDays(CURRENT_DATE, -elapsedDays),
    },
  });

test('acceptance check 8: Shield saves streak', async () => {
  await renderWithStreak({ currentStreak: 8, shields: 1, elapsedDays: 2 });

  await swipeCard('left');

  await openTab('Stats');
  expect(screen.getByLabelText('Day streak: 9')).toBeOnTheScreen();
  expect(screen.getByLabelText('Shields: 0/3')).toBeOnTheScreen();
});

test('acceptance check 9: Streak reset', async () => {
  await renderWithStreak({ currentStreak: 5, shields: 0, elapsedDays: 3 });

  await swipeCard('left');

  await openTab('Stats');
  expect(screen.getByLabelText('Day streak: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Longest streak: 5')).toBeOnTheScreen();
});

test('the seventh day shows that a shield was earned', async () => {
  await renderWithStreak({ currentStreak: 6 });

  await swipeCard('right');

  expect(screen.getByText('Shield earned')).toBeOnTheScreen();
});

test('a shield that is used and earned on one day shows both notices in turn', async () => {
  const app = await renderWithStreak({
    currentStreak: 13,
    shields: 1,
    elapsedDays: 2,
  });

  await swipeCard('right');
  expect(screen.getByText('Shield used')).toBeOnTheScreen();

  await app.advanceBy(4000);
  expect(screen.getByText('Shield earned')).toBeOnTheScreen();
});

test('the score bar drops the streak to 0 at the midnight that ends it', async () => {
  const app = await renderWithStreak({ time: '23:59:58' });
  expect(screen.getByLabelText(/Day streak: 5\./)).toBeOnTheScreen();

  await app.advanceBy(2000);

  expect(screen.getByLabelText(/Day streak: 0\./)).toBeOnTheScreen();
});

test('a streak that ended while the app was suspended shows as 0', async () => {
  const app = await renderWithStreak({ currentStreak: 5 });

  await app.setForeground(false);
  jest.setSystemTime(Date.now() + millisecondsInDay);
  await app.setForeground(true);

  expect(screen.getByLabelText(/Day streak: 0\./)).toBeOnTheScreen();
});
