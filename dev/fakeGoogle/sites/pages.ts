import { html } from 'hono/html';
import { renderPage } from '../renderPage';

export const renderUnsubscribeForm = (host: string): string =>
  renderPage(
    'Email preferences',
    html`<p class="overline">${host}</p>
      <h1>Sorry to see you go</h1>
      <p>Confirm below and we will take you off this mailing list.</p>
      <form method="post">
        <fieldset>
          <legend>Why are you leaving?</legend>
          <label
            ><input type="radio" name="reason" value="frequency" checked />I get
            too many emails</label
          >
          <label
            ><input type="radio" name="reason" value="relevance" />They are no
            longer relevant</label
          >
          <label
            ><input type="radio" name="reason" value="consent" />I never signed
            up</label
          >
        </fieldset>
        <div class="buttons"><button class="primary">Unsubscribe</button></div>
      </form>`,
  );

export const renderNotice = (
  host: string,
  title: string,
  text: string,
): string =>
  renderPage(
    title,
    html`<p class="overline">${host}</p>
      <h1>${title}</h1>
      <p>${text}</p>`,
  );
