export interface Account {
  /** Google's stable user id (`sub`). */
  id: string;
  email: string;
  displayName: string;
  addedAt: string;
  status: 'active' | 'reauth_needed';
}

export type AccountProfile = Pick<Account, 'id' | 'email' | 'displayName'>;
