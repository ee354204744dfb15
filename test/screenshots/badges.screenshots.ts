import { TEST_LOGINS } from '../../dev/mailboxes/testLogins';
import { test } from '../browser/fixtures';
import { BOTH_SIZES } from '../browser/PreviewApp';

test('badges of a new player', async ({ app }) => {
  await app.signIn(TEST_LOGINS.small);
  await app.openTab('Badges');
  await app.capture('badges-new-player', 'First Sweep', BOTH_SIZES);
});

test('badges of a top-level player', async ({ app }) => {
  await app.signIn(TEST_LOGINS.small, { player: 'veteran' });
  await app.openTab('Badges');
  await app.capture('badges-top-level', 'First Sweep');

  await app.pressButton('Liftoff, earned');
  await app.capture('badges-earned-sheet', /^Earned /, BOTH_SIZES);
  await app.pressButton('Done');

  await app.pressButton(/^Photo Finish, locked/);
  await app.capture('badges-locked-sheet', /^Done$/, BOTH_SIZES);
  await app.pressButton('Done');
  await app.capture('badges-in-progress', 'Photo Finish');
});
