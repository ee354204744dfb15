import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { openTab, pressButton, pressElement } from '../interactions';
import { buildShopMail, waitForIdleQueue } from '../queueHelpers';
import { renderApp } from '../renderApp';
import { getTopCard, performScreenReaderAction } from './gestures';

const messages = [
  buildShopMail(12),
  { from: 'desk@library.example', count: 2 },
];

beforeEach(() => jest.clearAllMocks());

describe('with a screen reader', () => {
  const connectAndArchive = async () => {
    const app = await renderApp({ messages, isSignedIn: false });
    await pressButton('Next');
    await pressButton('Next');
    await pressButton('Connect Gmail');
    await performScreenReaderAction('Archive all');
    await waitForIdleQueue(app);
    return app;
  };

  test('a new user connects, archives and undoes without a gesture', async () => {
    const app = await connectAndArchive();
    expect(app.mailbox.getInboxIds()).toHaveLength(2);

    await openTab('History');
    await pressButton('Undo Shop');

    expect(app.mailbox.getInboxIds()).toHaveLength(14);
  });

  test('the result of an action is announced', async () => {
    await connectAndArchive();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Archived 12, Shop. 24 points. Undo is available.',
    );
  });

  test('an undo is announced', async () => {
    await connectAndArchive();

    await openTab('History');
    await pressButton('Undo Shop');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Bringing back mail from Shop',
    );
  });
});

const renderWithReducedMotion = async () => {
  const app = await renderApp({ messages });
  const [, notifyChange] = (
    AccessibilityInfo.addEventListener as jest.Mock
  ).mock.calls.find(([eventName]) => eventName === 'reduceMotionChanged');
  await app.applyChange(() => notifyChange(true));
  return app;
};

test('with Reduce Motion, the drawer opens in place and changes the mode', async () => {
  await renderWithReducedMotion();

  await pressButton('Open menu');
  await pressElement(screen.getByRole('radio', { name: 'SOLO' }));

  expect(
    screen.getByText('No emails in SOLO — switched to BULK'),
  ).toBeVisible();
  expect(screen.queryByRole('radio', { name: 'SOLO' })).toBeNull();
});

test('with Reduce Motion, a card fades out without moving', async () => {
  const app = await renderWithReducedMotion();
  let animatedView = getTopCard();
  while (!animatedView.props.jestAnimatedStyle?.value.transform) {
    animatedView = animatedView.parent!;
  }

  fireEvent.press(screen.getByRole('button', { name: 'Archive all' }));
  await app.advanceBy(0);
  await app.advanceBy(150);

  const { opacity, transform } = getAnimatedStyle(animatedView);
  expect(opacity).toBeLessThan(1);
  expect(transform).toContainEqual({ translateX: 0 });
});
