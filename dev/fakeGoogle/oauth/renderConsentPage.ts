import { html } from 'hono/html';
import type { FakeAccount } from '../GoogleState';
import { renderPage, type Markup } from '../renderPage';
import { MODIFY_SCOPE, SETTINGS_SCOPE } from './scopes';

const AVATAR_COLORS = ['#0b57d0', '#146c2e', '#b3261e', '#5c6270', '#7b3fb5'];

/** The scopes that the user can decline. The others are granted implicitly. */
const SCOPE_LABELS = new Map([
  [MODIFY_SCOPE, 'Read, compose and send your email'],
  [SETTINGS_SCOPE, 'See and change your email settings and filters'],
]);

const renderAccount = (
  account: FakeAccount,
  index: number,
  isSelected: boolean,
): Markup => {
  const color = AVATAR_COLORS[index % AVATAR_COLORS.length];
  return html`<label>
    <span class="avatar" style="background: ${color}" aria-hidden="true"
      >${account.displayName.charAt(0)}</span
    >
    <div>
      ${account.email}<small
        >${account.description ?? account.displayName}</small
      >
    </div>
    <input
      type="radio"
      name="email"
      value="${account.email}"
      ${isSelected ? 'checked' : ''}
    />
  </label>`;
};

const renderScope = (scope: string): Markup => {
  const label = SCOPE_LABELS.get(scope);
  return label
    ? html`<label>
        <div>${label}</div>
        <input type="checkbox" name="scope" value="${scope}" checked />
      </label>`
    : html`<input type="hidden" name="scope" value="${scope}" />`;
};

/** `loginHint` is an address or an account id; it preselects that account. */
export const renderConsentPage = (
  accounts: FakeAccount[],
  scopes: string[],
  loginHint?: string,
): string => {
  const selectedAccount =
    accounts.find(({ id, email }) => loginHint === id || loginHint === email) ??
    accounts[0];
  const accountRows = accounts.map((account, index) =>
    renderAccount(account, index, account === selectedAccount),
  );
  return renderPage(
    'Sign in with a test account',
    html`<p class="overline">Test sign-in</p>
      <h1>Choose an account</h1>
      <p>to continue to Sweepcade. No real mail is involved.</p>
      <form method="post">
        <fieldset aria-label="Account">${accountRows}</fieldset>
        <fieldset>
          <legend>Sweepcade will be able to</legend>
          ${scopes.map(renderScope)}
        </fieldset>
        <div class="buttons">
          <button class="primary" name="decision" value="allow">
            Continue
          </button>
          <button name="decision" value="cancel">Cancel</button>
        </div>
      </form>`,
  );
};
