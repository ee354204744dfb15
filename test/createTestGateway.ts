import { createInProcessAdapter } from '../dev/fakeGoogle/createInProcessAdapter';
import {
  GoogleState,
  type FakeGoogleOptions,
} from '../dev/fakeGoogle/GoogleState';
import type { MessageSpec } from '../dev/fakeGoogle/mailbox/types';
import { createVirtualClock } from '../dev/fakeGoogle/virtualClock';
import { createGmailClient } from '../src/api/gmail/createGmailClient';
import { MailGateway } from '../src/api/quota/MailGateway';
import { GOOGLE_ENDPOINTS } from '../src/config/endpoints';

const EMAIL = 'owner@example.com';
const TIMEOUT_MS = 600_000;

interface TestGatewayOptions extends Pick<FakeGoogleOptions, 'latencyMs'> {
  messages?: MessageSpec[];
  onAccessRefused?(): void;
}

/** The real gateway and Gmail client on fake Google, without a store. */
export const createTestGateway = ({
  messages,
  latencyMs,
  onAccessRefused = () => {},
}: TestGatewayOptions = {}) => {
  const clock = createVirtualClock();
  const google = new GoogleState({ clock, latencyMs });
  const { mailbox } = google.addAccount({ email: EMAIL, messages });
  const issueToken = async () => google.issueAccessToken(EMAIL);
  const gmailClient = createGmailClient(
    GOOGLE_ENDPOINTS.gmailUrl,
    { getAccessToken: issueToken, renewAccessToken: issueToken },
    createInProcessAdapter(google),
  );
  /** Header reads of these ids reject without reaching fake Google. */
  const readErrorById = new Map<string, Error>();
  const mailApi = {
    ...gmailClient,
    getMessageSummary: (id: string) =>
      readErrorById.has(id)
        ? Promise.reject(readErrorById.get(id))
        : gmailClient.getMessageSummary(id),
  };

  const advanceUntilSettled = async <Result>(promise: Promise<Result>) => {
    let isSettled = false;
    void Promise.allSettled([promise]).then(() => {
      isSettled = true;
    });
    await clock.advanceUntil(() => isSettled, TIMEOUT_MS);
    return promise;
  };

  const gateway = new MailGateway({ mailApi, clock, onAccessRefused });
  return {
    clock,
    google,
    mailbox,
    gateway,
    readErrorById,
    advanceUntilSettled,
  };
};
