import { screen } from '@testing-library/react-native';
import type { MessageSpec } from '../../dev/fakeGoogle/mailbox/types';
import * as requestRouter from '../../dev/fakeGoogle/serveRequest';
import { BATCH_INTERVAL_MS } from '../../src/usecases/telemetry/scheduleTelemetry';
import { FAKE_VIEWS } from '../fakeViews';
import { pressButton } from '../interactions';
import { waitForIdleQueue } from '../queueHelpers';
import { renderApp, type RenderedApp } from '../renderApp';
import { openSenderSheet, swipeCard, tapCard } from './gestures';

const SENDER_MARKER = 'sendermarker';
const SUBJECT_MARKER = 'subjectmarker';
const BODY_MARKER = 'bodymarker';
const MARKERS = [SENDER_MARKER, SUBJECT_MARKER, BODY_MARKER];

const buildMarkedMail = (domain: string, count: number): MessageSpec => ({
  from: `${SENDER_MARKER} <${SENDER_MARKER}@${domain}>`,
  count,
  subject: SUBJECT_MARKER,
  text: BODY_MARKER,
  html: `<p>${BODY_MARKER}</p>`,
  unsubscribe: 'one-click',
});

const buildMarkedError = () =>
  Object.assign(
    new Error(`${SUBJECT_MARKER}\n    at ${BODY_MARKER} (${BODY_MARKER}:1:2)`),
    {
      name: SENDER_MARKER,
    },
  );

const renderMarkedMailbox = () =>
  renderApp({
    messages: [
      buildMarkedMail('shop.example', 4),
      buildMarkedMail('forum.example', 3),
      buildMarkedMail('travel.example', 2),
      buildMarkedMail('bank.example', 1),
    ],
    settings: { isUsageReportingEnabled: true, isCrashReportingEnabled: true },
    beforeLaunch: device => jest.spyOn(device.storage, 'setMany'),
  });

/** Reads a message, then unsubscribes, deletes, keeps, archives and undoes. */
const cleanMarkedMailbox = async () => {
  const app = await renderMarkedMailbox();
  await tapCard();
  expect(screen.getByTestId('mail-body-view').props.html).toContain(
    BODY_MARKER,
  );
  await pressButton('Back');
  await openSenderSheet();
  await pressButton('Aggressive Unsubscribe');
  await swipeCard('up');
  await swipeCard('right');
  await swipeCard('left');
  await pressButton(/^Undo/);
  await waitForIdleQueue(app);
  await app.advanceBy(BATCH_INTERVAL_MS);
  return app;
};

/** Includes values that were later overwritten or removed. */
const getStorageWrites = (app: RenderedApp) =>
  jest.mocked(app.storage.setMany).mock.calls;

const getAccessTokens = (app: RenderedApp) =>
  app.google.accessTokens.getAccountTokens(app.email);

const findStrings = (data: unknown, candidates: string[]) =>
  candidates.filter(candidate => JSON.stringify(data).includes(candidate));

afterEach(() => jest.restoreAllMocks());

test('no sender, subject or body reaches our server in normal use', async () => {
  const app = await cleanMarkedMailbox();

  expect(app.telemetryApi.getAcceptedBodies('usage')).not.toEqual([]);
  expect(findStrings(app.getServerRequests(), MARKERS)).toEqual([]);
});

test('no sender, subject or body reaches our server after crashes that quote them', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(FAKE_VIEWS, 'MailBodyView').mockImplementation(() => {
    throw buildMarkedError();
  });
  const app = await renderMarkedMailbox();

  await tapCard();
  await app.applyChange(() => app.uncaughtErrors.emitError(buildMarkedError()));
  await app.applyChange(() => app.uncaughtErrors.emitError(SUBJECT_MARKER));
  await app.advanceBy(BATCH_INTERVAL_MS);

  expect(app.telemetryApi.getAcceptedBodies('crash')).toHaveLength(3);
  expect(findStrings(app.getServerRequests(), MARKERS)).toEqual([]);
});

test('no subject or body is stored, only the sender for History', async () => {
  const app = await cleanMarkedMailbox();

  const storedData = [getStorageWrites(app), [...app.keychain.secrets]];
  expect(findStrings(storedData, MARKERS)).toEqual([SENDER_MARKER]);
});

test('no access token or refresh handle is in AsyncStorage', async () => {
  const app = await cleanMarkedMailbox();

  const tokens = [...getAccessTokens(app), ...app.keychain.secrets.values()];
  expect(tokens).toHaveLength(2);
  expect(findStrings(getStorageWrites(app), tokens)).toEqual([]);
});

test('the Gmail token goes to Google only', async () => {
  const serveRequest = jest.spyOn(requestRouter, 'serveRequest');
  const app = await cleanMarkedMailbox();

  const tokenHosts = serveRequest.mock.calls
    .filter(
      ([, request]) => findStrings(request, getAccessTokens(app)).length > 0,
    )
    .map(([, request]) => request.url.host);
  expect(app.google.unsubscribeRequests).toHaveLength(1);
  expect(new Set(tokenHosts)).toEqual(
    new Set(['gmail.googleapis.com', 'openidconnect.googleapis.com']),
  );
  expect(findStrings(app.getServerRequests(), getAccessTokens(app))).toEqual(
    [],
  );
});
