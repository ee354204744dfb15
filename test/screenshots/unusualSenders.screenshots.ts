import { TEST_LOGINS } from '../../dev/mailboxes/testLogins';
import { UNUSUAL_SENDERS } from '../../dev/mailboxes/unusual/unusualHeaders';
import { test } from '../browser/fixtures';
import { BOTH_SIZES } from '../browser/PreviewApp';

const DAY_MS = 86_400_000;
/** A very long, a right-to-left and a CJK name. */
const SENDERS = UNUSUAL_SENDERS.slice(0, 3);

test('unusual names in History and Blocked senders', async ({
  app,
  google,
  page,
}) => {
  await google.addAccount({
    email: TEST_LOGINS.unusual,
    messages: SENDERS.map(sender => ({
      ...sender,
      count: 2,
      date: Date.now(),
    })),
  });
  // The senders are blocked a week before their mail is dated.
  await page.clock.install({ time: Date.now() - 7 * DAY_MS });
  await app.signIn(TEST_LOGINS.unusual);
  for (let senderCount = SENDERS.length; senderCount > 0; senderCount -= 1) {
    await page.getByLabel(`BULK, ${senderCount} sender`).waitFor();
    await app.pressButton('More choices for this sender');
    await app.pressButton('Aggressive Unsubscribe');
  }
  await page.getByText('Rescan').waitFor();
  await app.openTab('History');
  await app.capture('history-unusual', /· Done$/, BOTH_SIZES);

  await page.clock.setSystemTime(Date.now());
  await app.openTab('Settings');
  await app.pressButton('Blocked senders');
  await app.capture(
    'blocked-senders-still-sending',
    'Still sending',
    BOTH_SIZES,
  );

  await app.pressButton('Back');
  await page.route(/settings\/filters/, route => route.fulfill({ json: {} }));
  await app.pressButton('Blocked senders');
  await app.capture(
    'blocked-senders-filter-deleted',
    'Filter deleted in Gmail',
    BOTH_SIZES,
  );
});
