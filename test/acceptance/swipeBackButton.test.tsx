import { screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { pressButton } from '../interactions';
import { renderApp } from '../renderApp';
import { openSenderSheet } from './gestures';

/** Jest loads the iOS modules, whose BackHandler never calls a listener. */
const installBackButton = () => {
  const listeners = new Set<() => unknown>();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_eventName, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  return () => [...listeners].reverse().some(listener => listener());
};

test.each([
  ['drawer', () => pressButton('Open menu'), 'Select mode'],
  ['sender sheet', openSenderSheet, 'Review one by one'],
])('Android’s back button closes the %s', async (_name, openOverlay, text) => {
  const pressBackButton = installBackButton();
  const app = await renderApp({
    messages: [{ from: 'news@shop.example', count: 2 }],
  });
  await openOverlay();
  expect(screen.getByText(text)).toBeOnTheScreen();

  await app.applyChange(pressBackButton);

  expect(screen.queryByText(text)).toBeNull();
});
