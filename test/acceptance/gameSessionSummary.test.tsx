import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { pressButton } from '../interactions';
import { renderApp } from '../renderApp';

const reachInboxZero = async () => {
  const app = await renderApp({
    messages: [
      { from: 'desk@library.example' },
      { from: 'trips@skyline.example' },
    ],
  });
  await pressButton('Archive');
  await app.advanceBy(7500);
  await pressButton('Keep');
  return app;
};

test('inbox zero shows the totals of the session', async () => {
  await reachInboxZero();

  expect(screen.getByLabelText('1 cleaned')).toBeOnTheScreen();
  expect(screen.getByLabelText('+3 points')).toBeOnTheScreen();
  expect(screen.getByLabelText('0:08 minutes')).toBeOnTheScreen();
});

test('an inbox that is still empty the next day shows no session', async () => {
  const app = await reachInboxZero();

  await app.restart(millisecondsInDay);

  expect(screen.getByRole('button', { name: 'Rescan' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('1 cleaned')).toBeNull();
});
