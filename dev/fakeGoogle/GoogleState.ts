import { createHash } from 'node:crypto';
import type { AccountProfile } from '../../src/types/account';
import type { Clock } from '../../src/types/services';
import { FaultInjector } from './FaultInjector';
import { QuotaMeter, type GmailMethod } from './gmail/QuotaMeter';
import type { HttpRequest } from './http';
import { Mailbox } from './mailbox/Mailbox';
import type { MessageSpec } from './mailbox/types';
import { IDENTITY_SCOPES, MODIFY_SCOPE, SETTINGS_SCOPE } from './oauth/scopes';
import {
  ACCESS_TOKEN_LIFETIME_MS,
  TokenStore,
  type CodeGrant,
  type Grant,
} from './oauth/TokenStore';

const CODE_LIFETIME_MS = 600_000;
const ALL_SCOPES = [...IDENTITY_SCOPES, MODIFY_SCOPE, SETTINGS_SCOPE];

export interface FakeGoogleOptions {
  clock: Clock;
  /** The response time of every API request. Defaults to 0: no timer is set. */
  latencyMs?: number;
  /** Defaults to true. Units are counted either way. */
  isQuotaEnforced?: boolean;
  /** The one OAuth client. Without it, every sign-in request is refused. */
  client?: { id: string; secret: string };
}

export interface AccountSpec extends Partial<AccountProfile> {
  email: string;
  /** Shown on the consent page. */
  description?: string;
  messages?: MessageSpec[];
}

export interface FakeAccount extends AccountProfile {
  description?: string;
  mailbox: Mailbox;
  quotaMeter: QuotaMeter;
}

export interface LoggedRequest {
  timeMs: number;
  method: GmailMethod;
  /** Undefined when the access token was not valid. */
  email?: string;
  url: string;
  body: string;
  /** Null when the client got no response. */
  status: number | null;
  quotaUnits: number;
}

/** `url` is the sender's own https URL, without the /sites/ prefix. */
type SiteRequest = Omit<HttpRequest, 'url'> & { url: string };

/** Like Google's ids: 21 digits that do not reveal the address. */
const deriveAccountId = (email: string): string => {
  const digest = createHash('sha256').update(email).digest('hex');
  return BigInt(`0x${digest}`).toString().slice(0, 21);
};

/** Everything that the fake knows. Tests read and change it directly. */
export class GoogleState {
  readonly clock: Clock;
  readonly client: FakeGoogleOptions['client'];
  latencyMs: number;
  /** The counters are totals over all accounts. */
  readonly quota = {
    isEnforced: true,
    spentUnits: 0,
    rateLimitResponseCount: 0,
  };
  readonly faults = new FaultInjector();
  /** Every Gmail request, oldest first. */
  readonly requests: LoggedRequest[] = [];
  /** Called after each Gmail request is applied, before its response is sent. */
  onRequest?: (request: LoggedRequest) => void;
  /** Every request to a sender's unsubscribe site, oldest first. */
  readonly unsubscribeRequests: SiteRequest[] = [];
  readonly accounts = new Map<string, FakeAccount>();
  readonly codes: TokenStore<CodeGrant>;
  readonly accessTokens: TokenStore;
  readonly refreshTokens: TokenStore;

  constructor(options: FakeGoogleOptions) {
    const { clock, client, latencyMs = 0, isQuotaEnforced = true } = options;
    this.clock = clock;
    this.client = client;
    this.latencyMs = latencyMs;
    this.quota.isEnforced = isQuotaEnforced;
    this.codes = new TokenStore('4/', CODE_LIFETIME_MS, clock);
    this.accessTokens = new TokenStore(
      'ya29.',
      ACCESS_TOKEN_LIFETIME_MS,
      clock,
    );
    this.refreshTokens = new TokenStore('1//', Infinity, clock);
  }

  /** Replaces an account that has the same address. */
  addAccount(spec: AccountSpec): FakeAccount {
    const { email, description, messages = [] } = spec;
    const account = {
      id: spec.id ?? deriveAccountId(email),
      email,
      displayName: spec.displayName ?? 'Test Account',
      description,
      mailbox: new Mailbox(email, messages, this.clock),
      quotaMeter: new QuotaMeter(this.clock),
    };
    this.accounts.set(email, account);
    return account;
  }

  getAccount(email: string): FakeAccount {
    const account = this.accounts.get(email);
    if (!account) {
      throw new Error(`Fake Google has no account with email ${email}`);
    }
    return account;
  }

  getMailbox(email: string): Mailbox {
    return this.getAccount(email).mailbox;
  }

  getRequests(method: GmailMethod): LoggedRequest[] {
    return this.requests.filter(request => request.method === method);
  }

  /** The defaults are every scope and a lifetime of one hour. */
  issueAccessToken(
    email: string,
    options: { scopes?: string[]; lifetimeMs?: number } = {},
  ): string {
    const { scopes = ALL_SCOPES, lifetimeMs } = options;
    return this.accessTokens.issueToken({ email, scopes }, lifetimeMs);
  }

  findBearerGrant({ headers }: HttpRequest): Grant | undefined {
    const token = /^Bearer (.+)$/.exec(headers.authorization ?? '')?.[1];
    return token ? this.accessTokens.findGrant(token) : undefined;
  }

  /** Refresh tokens stay valid. */
  expireAccessTokens(email: string): void {
    this.accessTokens.revokeAccountTokens(email);
  }

  /** Ends the account's access on every device. */
  revokeGrant(email: string): void {
    this.accessTokens.revokeAccountTokens(email);
    this.refreshTokens.revokeAccountTokens(email);
  }
}
