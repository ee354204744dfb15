import { screen } from '@testing-library/react-native';
import { openTab, pressButton } from '../interactions';
import { buildShopMail, waitForIdleQueue } from '../queueHelpers';
import { renderApp } from '../renderApp';
import { getTopCard, swipeCard } from './gestures';
import { selectPoints } from '../../src/store/selectors/gameSelectors';

const HOME = { email: 'home@example.com', messages: [buildShopMail(40)] };
const WORK = {
  email: 'work@example.com',
  messages: [{ from: 'Builds <ci@builds.example>', count: 5 }],
};

const addAccount = async (app, { email }) => {
  app.signIn.selectedEmail = email;
  await pressButton('Open menu');
  await pressButton('Add account');
  await pressButton(`Switch to ${email}`);
};

const switchWithChip = async ({ email }) => {
  await pressButton('Switch account');
  await pressButton(`Switch to ${email}`);
};

const removeAccount = async ({ email }) => {
  await pressButton('Open menu');
  await pressButton('Remove account');
  await pressButton(`Remove ${email}`);
  await pressButton('Remove account');
};

test('acceptance check 11: Second account', async () => {
  const app = await renderApp({ accounts: [HOME, WORK] });
  await swipeCard('right');
  await addAccount(app, WORK);
  expect(getTopCard()).toHaveAccessibleName(/^Builds, 5 emails/);

  await swipeCard('left');
  await openTab('History');
  await pressButton(/^Filter by account/);
  await pressButton(WORK.email);
  expect(screen.getByText('Builds')).toBeVisible();
  expect(screen.queryByText('Shop')).toBeNull();
});

test('the chip switches back to the first account', async () => {
  await addAccount(await renderApp({ accounts: [HOME, WORK] }), WORK);
  await switchWithChip(HOME);
  expect(getTopCard()).toHaveAccessibleName(/^Shop, 40 emails/);
});

test('adding an account twice gives one account', async () => {
  await addAccount(await renderApp({ accounts: [HOME] }), HOME);
  await openTab('Settings');
  expect(screen.getByText('1 connected')).toBeVisible();
});

test('a cancelled Add account says that access is needed', async () => {
  const app = await renderApp({ accounts: [HOME] });
  app.signIn.selectedEmail = null;
  await pressButton('Open menu');
  await pressButton('Add account');
  expect(
    screen.getByText('Mail access is needed to clean your inbox'),
  ).toBeVisible();
});

test('an action finishes on its own mailbox after a switch', async () => {
  const app = await renderApp({
    accounts: [HOME, { ...WORK, messages: HOME.messages }],
  });
  await swipeCard('up');
  await addAccount(app, WORK);
  await waitForIdleQueue(app);
  expect(app.mailbox.getTrashIds()).toHaveLength(40);
  expect(app.google.getMailbox(WORK.email).getTrashIds()).toEqual([]);
});

test('a scan that answers after a switch shows none of its mail', async () => {
  const app = await renderApp({
    accounts: [HOME, WORK],
    beforeLaunch: ({ google }) =>
      google.faults.add({ kind: 'latency', email: HOME.email, delayMs: 3000 }),
  });
  await addAccount(app, WORK);
  await app.advanceBy(30_000);
  expect(getTopCard()).toHaveAccessibleName(/^Builds/);
  expect(
    screen.queryByText('Shop', { includeHiddenElements: true }),
  ).toBeNull();
});

test('removing an account removes its rows from History', async () => {
  const app = await renderApp({ accounts: [HOME, WORK] });
  await swipeCard('right');
  await addAccount(app, WORK);
  await removeAccount(HOME);
  await pressButton('Back');
  await openTab('History');
  expect(screen.getByText('No actions yet — start swiping')).toBeVisible();
});

test('removing the last account returns to onboarding with the stats kept', async () => {
  const app = await renderApp({ accounts: [HOME], points: 120 });
  await removeAccount(HOME);
  expect(screen.getByRole('button', { name: 'Next' })).toBeVisible();
  expect(selectPoints(app.store.getState())).toBe(120);
});

test('switching back to an account lists its inbox again', async () => {
  const app = await renderApp({ accounts: [{ ...HOME, messages: [] }, WORK] });
  await addAccount(app, WORK);
  app.mailbox.deliverMail(buildShopMail(3));
  await switchWithChip(HOME);
  expect(getTopCard()).toHaveAccessibleName(/^Shop, 3 emails/);
});
