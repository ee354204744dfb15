import { screen } from '@testing-library/react-native';
import { pressElement, pressButton } from '../interactions';
import { renderApp } from '../renderApp';
import { swipeCard } from './gestures';

const VERIFICATION_DURATION_MS = 5000;
const FROM_HEADER = 'Shop <news@shop.example>';
const SHOP_MAIL = { from: FROM_HEADER, count: 12 };

describe('a bulk delete for news@shop.example leaves in the inbox', () => {
  test('mail from payments-news@shop.example', async () => {
    const app = await renderApp({
      messages: [
        { from: FROM_HEADER, count: 6 },
        { id: 'invoice', from: 'Shop <payments-news@shop.example>' },
        { from: FROM_HEADER, count: 6 },
      ],
    });

    await swipeCard('up');
    await app.advanceBy(VERIFICATION_DURATION_MS);

    expect(app.mailbox.getInboxIds()).toEqual(['invoice']);
  });

  test('starred mail', async () => {
    const app = await renderApp({
      messages: [
        SHOP_MAIL,
        { id: 'starred', from: FROM_HEADER, labelIds: ['INBOX', 'STARRED'] },
      ],
    });

    await swipeCard('up');
    await app.advanceBy(VERIFICATION_DURATION_MS);

    expect(app.mailbox.getInboxIds()).toEqual(['starred']);
  });

  test('kept mail', async () => {
    const app = await renderApp({
      settings: { mode: 'solo', isSoloInclusive: true },
      messages: [{ id: 'kept', from: FROM_HEADER }, SHOP_MAIL],
    });
    await swipeCard('right');
    await pressButton('Open menu');
    await pressElement(screen.getByRole('radio', { name: 'BULK' }));

    await swipeCard('up');
    await app.advanceBy(VERIFICATION_DURATION_MS);

    expect(app.mailbox.getInboxIds()).toEqual(['kept']);
  });

  test('mail that arrived after the swipe', async () => {
    const app = await renderApp({ messages: [SHOP_MAIL] });

    await swipeCard('up');
    app.mailbox.deliverMail({ id: 'new', from: FROM_HEADER });
    await app.advanceBy(VERIFICATION_DURATION_MS);

    expect(app.mailbox.getInboxIds()).toEqual(['new']);
  });
});
