import { randomUUID } from 'node:crypto';
import type { Clock } from '../../../src/types/services';

export const ACCESS_TOKEN_LIFETIME_MS = 3_600_000;

export interface Grant {
  email: string;
  scopes: string[];
}

export interface CodeGrant extends Grant {
  redirectUri: string;
  codeChallenge: string;
  hasRefreshToken: boolean;
}

/** Opaque tokens of one kind, each with its grant and its expiry time. */
export class TokenStore<TokenGrant extends Grant = Grant> {
  private readonly entries = new Map<
    string,
    { grant: TokenGrant; expiryMs: number }
  >();

  constructor(
    private readonly prefix: string,
    private readonly defaultLifetimeMs: number,
    private readonly clock: Clock,
  ) {}

  issueToken(grant: TokenGrant, lifetimeMs = this.defaultLifetimeMs): string {
    const token = this.prefix + randomUUID();
    this.entries.set(token, { grant, expiryMs: this.clock.now() + lifetimeMs });
    return token;
  }

  findGrant(token: string): TokenGrant | undefined {
    const entry = this.entries.get(token);
    return entry && this.clock.now() < entry.expiryMs ? entry.grant : undefined;
  }

  getAccountTokens(email: string): string[] {
    return Array.from(this.entries.keys()).filter(
      token => this.findGrant(token)?.email === email,
    );
  }

  revokeToken(token: string): void {
    this.entries.delete(token);
  }

  revokeAccountTokens(email: string): void {
    this.getAccountTokens(email).forEach(token => this.revokeToken(token));
  }
}
