import { act, screen } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { finishTransition, pressElement, pressButton } from '../interactions';
import { renderApp } from '../renderApp';
import { getTopCard, tapCard } from './gestures';

/** Opens a SOLO card for one message, and a BULK card for more. */
const openCard = async (messageCount: number) => {
  const app = await renderApp({
    messages: [
      {
        from: 'Shop <news@shop.example>',
        count: messageCount,
        subject: index => `Edition ${index + 1}`,
        html: '<img src="https://shop.example/pixel.gif">',
      },
    ],
    settings: { mode: messageCount > 1 ? 'bulk' : 'solo' },
  });
  await tapCard();
  return { app, mailbox: app.mailbox, ids: app.mailbox.getInboxIds() };
};

const dragCueBar = async ({ translationX = 0, translationY = 0 }) => {
  const drag = { translationX, translationY, velocityX: 0, velocityY: 0 };
  await act(async () =>
    fireGestureHandler(getByGestureTestId('pan:cue-bar'), [drag]),
  );
  await finishTransition();
};

const toggleOnlyThisEmail = () =>
  pressElement(screen.getByRole('checkbox', { name: 'Only this email' }));

const getSubject = () => screen.getByRole('header', { name: /^Edition/ });

const getDocument = () => screen.getByTestId('mail-body-view').props.html;

describe('one message', () => {
  test.each([
    ['Archive', []],
    ['Delete', ['TRASH']],
    ['Keep', ['INBOX']],
  ])('%s leaves the labels %j', async (buttonName, labelIds) => {
    const { mailbox, ids } = await openCard(1);

    await pressButton(buttonName);

    expect(mailbox.getLabels(ids[0]!)).toEqual(labelIds);
  });

  test('an action returns to Swipe, where it can be undone', async () => {
    await openCard(1);
    await pressButton('Delete');

    await pressButton('Undo');

    expect(getTopCard()).toHaveAccessibleName(/^Shop: Edition 1/);
  });

  test('the buttons are disabled offline', async () => {
    const { app } = await openCard(1);

    await app.setOnline(false);

    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  });
});

describe('cue bar', () => {
  test('a swipe up deletes', async () => {
    const { mailbox, ids } = await openCard(1);

    await dragCueBar({ translationY: -400 });

    expect(mailbox.getTrashIds()).toEqual(ids);
  });

  test.each([
    ['short', { translationY: -30 }],
    ['diagonal', { translationX: -400, translationY: -400 }],
  ])('a %s drag does nothing', async (_kind, drag) => {
    const { mailbox, ids } = await openCard(1);

    await dragCueBar(drag);

    expect(mailbox.getInboxIds()).toEqual(ids);
  });
});

describe('a sender', () => {
  test('opens on the newest message', async () => {
    await openCard(12);

    expect(getSubject()).toHaveTextContent('Edition 1');
    expect(screen.getByText('1 of 12')).toBeOnTheScreen();
  });

  test('Next and Previous move between its messages', async () => {
    await openCard(12);

    await pressButton('Next email');
    await pressButton('Next email');
    await pressButton('Previous email');

    expect(getSubject()).toHaveTextContent('Edition 2');
  });

  test('Next is disabled on the oldest message', async () => {
    await openCard(2);

    await pressButton('Next email');

    expect(screen.getByRole('button', { name: 'Next email' })).toBeDisabled();
  });

  test('a late response does not replace the message on screen', async () => {
    const { app } = await openCard(12);
    app.google.faults.add({ kind: 'latency', delayMs: 2000, count: 1 });
    await pressButton('Next email');
    await pressButton('Next email');

    await app.advanceBy(2000);

    expect(getSubject()).toHaveTextContent('Edition 3');
  });

  test('"Show" allows remote images', async () => {
    await openCard(2);

    await pressButton('Show images');

    expect(getDocument()).toContain('img-src data: https:;');
  });

  test('"Show" does not carry over to the next message', async () => {
    await openCard(2);
    await pressButton('Show images');

    await pressButton('Next email');

    expect(getDocument()).toContain('img-src data:;');
  });

  test('"Archive all 12" archives the whole card', async () => {
    const { app, mailbox } = await openCard(12);

    await pressButton('Archive all 12');
    await app.advanceBy(3000);

    expect(mailbox.getInboxIds()).toEqual([]);
  });
});

describe('"Only this email"', () => {
  const deleteSecondMessage = async () => {
    const card = await openCard(12);
    await pressButton('Next email');
    await toggleOnlyThisEmail();
    await pressButton('Delete');
    return card;
  };

  test('acts on the message on screen alone', async () => {
    const { mailbox, ids } = await deleteSecondMessage();

    expect(mailbox.getTrashIds()).toEqual([ids[1]]);
  });

  test('moves on to the next message', async () => {
    await deleteSecondMessage();

    expect(getSubject()).toHaveTextContent('Edition 3');
    expect(screen.getByText('2 of 11')).toBeOnTheScreen();
  });

  test('can be undone without leaving the screen', async () => {
    await deleteSecondMessage();

    await pressButton('Undo');

    expect(getSubject()).toHaveTextContent('Edition 2');
  });

  test('a message kept this way survives "Delete all"', async () => {
    const { app, mailbox, ids } = await openCard(4);
    await toggleOnlyThisEmail();
    await pressButton('Keep');
    await toggleOnlyThisEmail();

    await pressButton('Delete all 3');
    await app.advanceBy(1000);

    expect(mailbox.getInboxIds()).toEqual([ids[0]]);
  });

  test('acts on no message that has not been shown yet', async () => {
    const { app } = await openCard(4);
    await toggleOnlyThisEmail();
    app.google.faults.add({ kind: 'latency', delayMs: 2000 });

    await pressButton('Delete');

    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  });
});
