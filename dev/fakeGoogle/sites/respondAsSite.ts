import {
  createHtmlResponse,
  type HttpRequest,
  type HttpResponse,
} from '../http';
import { renderNotice, renderUnsubscribeForm } from './pages';

/** Responds to everything with 503. */
export const FAILING_SITE_HOST = 'broken-deals.example';
/** Accepts the connection and never responds. */
export const HANGING_SITE_HOST = 'slow-deals.example';

/** `request.url` is the sender's own URL. */
export const respondAsSite = (request: HttpRequest): HttpResponse => {
  const { host } = request.url;
  const createNotice = (
    status: number,
    title: string,
    text: string,
  ): HttpResponse =>
    createHtmlResponse(status, renderNotice(host, title, text));

  if (host === FAILING_SITE_HOST) {
    return createNotice(503, 'Service unavailable', 'Please try again later.');
  }
  if (request.method !== 'POST') {
    return createHtmlResponse(200, renderUnsubscribeForm(host));
  }
  const form = new URLSearchParams(request.body);
  if (form.get('List-Unsubscribe') === 'One-Click') {
    // RFC 8058 defines no success response, so a client must accept any 2xx.
    return { status: 202, headers: {}, body: '' };
  }
  return form.has('reason')
    ? createNotice(200, 'You are unsubscribed', 'You can close this page.')
    : createNotice(400, 'Bad request', 'The form was empty.');
};
