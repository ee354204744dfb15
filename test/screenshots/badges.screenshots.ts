import { TEST_LOGINS } from '../../dev/mailboxes/testLogins';
import { test } from '../browser/fixtures';

test('badges of a new player', async ({ app }) => {
  await app.signIn(TEST_LOGINS.small);
  await app.openTab('Badges');
  await app.capture('badges-new-player', { hasSmallVariant: true });
});

test('badges of a top-level player', async ({ app }) => {
  await app.signIn(TEST_LOGINS.small, { player: 'veteran' });
  await app.openTab('Badges');
  await app.capture('badges-top-level');

  await app.pressButton('Liftoff, earned');
  await app.capture('badges-earned-sheet', { hasSmallVariant: true });
  await app.pressButton('Done');

  await app.pressButton(/^Photo Finish, locked/);
  await app.capture('badges-locked-sheet', { hasSmallVariant: true });
  await app.pressButton('Done');
  await app.capture('badges-in-progress');
});
