import { fireEvent, screen } from '@testing-library/react-native';
import type { MessageSpec } from '../../dev/fakeGoogle/mailbox/types';
import { pressElement, pressButton } from '../interactions';
import { renderApp } from '../renderApp';
import { getTopCard, queryTopCard, tapCard } from './gestures';

const MESSAGE: MessageSpec = {
  id: 'a1',
  from: 'Skyline Air <trips@skyline.example>',
  subject: 'How was your flight?',
  html: '<p>Thanks for flying with us.</p>',
};

const LINK_URL = 'https://skyline.example@survey.example/rate?to=a@b.example';

const showCard = (spec: Partial<MessageSpec> = {}) =>
  renderApp({
    messages: [{ ...MESSAGE, ...spec }],
    settings: { mode: 'solo' },
  });

const openMessage = async (spec?: Partial<MessageSpec>) => {
  const app = await showCard(spec);
  await tapCard();
  return app;
};

const getBodyView = () => screen.getByTestId('mail-body-view');

describe('content', () => {
  test('no body is read before the card is tapped', async () => {
    const app = await showCard();

    const urls = app.google.getRequests('messages.get').map(({ url }) => url);

    expect(urls).toEqual([expect.stringContaining('format=metadata')]);
  });

  test('a tap shows the subject, the sender and the date', async () => {
    await openMessage();

    expect(
      screen.getByRole('header', { name: 'How was your flight?' }),
    ).toBeOnTheScreen();
    expect(screen.getByText('trips@skyline.example')).toBeOnTheScreen();
    expect(screen.getByText(/Today/)).toBeOnTheScreen();
  });

  test('the body is sanitized', async () => {
    await openMessage({ html: '<p onclick="a()">Hi<script>a()</script></p>' });

    expect(getBodyView().props.html).toContain('<p>Hi</p>');
  });

  test('opening a message does not mark it read', async () => {
    const app = await openMessage({ labelIds: ['INBOX', 'UNREAD'] });

    expect(app.mailbox.getLabels('a1')).toContain('UNREAD');
  });

  test('the expanded headers list the other recipients', async () => {
    await openMessage({ headers: { CC: '"Travel, Desk" <desk@example.com>' } });

    await pressElement(screen.getByRole('button', { expanded: false }));

    expect(
      screen.getByText('Travel, Desk <desk@example.com>'),
    ).toBeOnTheScreen();
  });

  test.each([
    ['receipt.pdf', 'receipt.pdf · 84 KB'],
    [
      'Boarding passes for both flights.pdf',
      'Boarding passes f…ghts.pdf · 84 KB',
    ],
  ])('the attachment %s shows with its size', async (filename, label) => {
    await openMessage({ attachments: [{ filename, sizeBytes: 86_000 }] });

    expect(screen.getByText(label)).toBeOnTheScreen();
  });

  test('"Show" is not offered without remote content', async () => {
    await openMessage();

    expect(screen.queryByRole('button', { name: 'Show images' })).toBeNull();
  });

  test('Back returns to the same card', async () => {
    await openMessage();

    await pressButton('Back');

    expect(getTopCard()).toHaveAccessibleName(/^Skyline Air/);
  });

  test('the message stays open after a visit to another app', async () => {
    const app = await openMessage();

    await app.setForeground(false);
    await app.setForeground(true);

    expect(getBodyView()).toBeOnTheScreen();
  });
});

describe('links', () => {
  const pressLink = async (url: string) => {
    const app = await openMessage();
    await app.applyChange(() => fireEvent(getBodyView(), 'linkPress', url));
    return app;
  };

  test('the dialog names the real host', async () => {
    await pressLink(LINK_URL);

    expect(screen.getByText('survey.example')).toBeOnTheScreen();
  });

  test('a confirmed link opens outside the app', async () => {
    const app = await pressLink(LINK_URL);

    await pressButton('Open link');

    expect(app.links.openedUrls).toEqual([LINK_URL]);
  });

  test('a cancelled link does not open', async () => {
    const app = await pressLink(LINK_URL);

    await pressButton('Cancel');

    expect(app.links.openedUrls).toEqual([]);
  });

  test('a link that no app can open says so', async () => {
    const app = await pressLink('tel:5550100');
    app.links.isFailing = true;

    await pressButton('Call');

    expect(screen.getByText(/No app on this phone/)).toBeOnTheScreen();
  });

  test('a link into another app is ignored', async () => {
    await pressLink('intent://pay.example/#Intent;end');

    expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
  });
});

describe('states', () => {
  const openSlowMessage = async () => {
    const app = await showCard();
    app.google.faults.add({ kind: 'latency', delayMs: 5000, count: 1 });
    await tapCard();
    return app;
  };

  const openPurgedMessage = async () => {
    const app = await showCard();
    app.mailbox.purgeMessages(['a1']);
    await tapCard();
  };

  test('a skeleton shows while the message loads', async () => {
    await openSlowMessage();

    expect(screen.getByLabelText('Loading the email')).toBeOnTheScreen();
  });

  test('Retry loads a message that failed', async () => {
    const app = await showCard();
    app.google.faults.add({ kind: 'forbidden', count: 1 });
    await tapCard();

    await pressButton('Retry');

    expect(getBodyView().props.html).toContain('Thanks for flying');
  });

  test('going offline while loading says so', async () => {
    const app = await openSlowMessage();

    await app.setOnline(false);

    expect(screen.getByText(/will open as soon as/)).toBeOnTheScreen();
  });

  test('the message loads when the connection returns', async () => {
    const app = await openSlowMessage();
    await app.setOnline(false);

    await app.setOnline(true);

    expect(getBodyView()).toBeOnTheScreen();
  });

  test('a loaded message stays readable offline', async () => {
    const app = await openMessage();

    await app.setOnline(false);

    expect(getBodyView()).toBeOnTheScreen();
  });

  test('the message loads after a reconnect', async () => {
    const app = await showCard();
    app.google.revokeGrant(app.email);
    await tapCard();

    await pressButton('Reconnect');

    expect(getBodyView()).toBeOnTheScreen();
  });

  test('an empty body says so', async () => {
    await openMessage({ html: undefined, text: '' });

    expect(screen.getByText('This email has no text.')).toBeOnTheScreen();
  });

  test('a body past the limit names the limit', async () => {
    await openMessage({
      body: { mimeType: 'text/html', sizeBytes: 3e6, hasAttachmentId: true },
    });

    expect(screen.getByText(/up to 2 MB/)).toBeOnTheScreen();
  });

  test('a message that was deleted elsewhere says so', async () => {
    await openPurgedMessage();

    expect(screen.getByText(/no longer in Gmail/)).toBeOnTheScreen();
  });

  test('skipping a deleted message removes its card', async () => {
    await openPurgedMessage();

    await pressButton('Skip it');

    expect(screen.getByRole('tab', { name: /Swipe/ })).toBeOnTheScreen();
    expect(queryTopCard()).toBeNull();
  });
});
