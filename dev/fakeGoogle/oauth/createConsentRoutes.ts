import { Hono } from 'hono';
import { validator } from 'hono/validator';
import { z } from 'zod';
import type { GoogleState } from '../GoogleState';
import { renderConsentPage } from './renderConsentPage';

const wordListSchema = z.string().transform(value => value.split(' '));

const authorizationSchema = z.object({
  client_id: z.string(),
  redirect_uri: z.url({ protocol: /^https?$/ }),
  response_type: z.literal('code'),
  scope: wordListSchema,
  code_challenge: z.string().length(43),
  code_challenge_method: z.literal('S256'),
  state: z.string().optional(),
  access_type: z.enum(['online', 'offline']).default('online'),
  prompt: wordListSchema.default([]),
  login_hint: z.string().optional(),
});

type AuthorizationRequest = z.infer<typeof authorizationSchema>;

const issueCode = (
  state: GoogleState,
  request: AuthorizationRequest,
  email: string,
  acceptedScopes: string[],
): string => {
  const isFirstGrant = state.refreshTokens.getAccountTokens(email).length === 0;
  return state.codes.issueToken({
    email,
    scopes: request.scope.filter(scope => acceptedScopes.includes(scope)),
    redirectUri: request.redirect_uri,
    codeChallenge: request.code_challenge,
    hasRefreshToken:
      request.access_type === 'offline' &&
      (isFirstGrant || request.prompt.includes('consent')),
  });
};

/** The consent form posts to its own URL, so both routes get the same query. */
export const createConsentRoutes = (state: GoogleState): Hono => {
  const validateQuery = validator('query', (query, context) => {
    const result = authorizationSchema.safeParse(query);
    if (!result.success) {
      return context.text(
        `invalid_request\n${z.prettifyError(result.error)}`,
        400,
      );
    }
    return result.data.client_id === state.client?.id
      ? result.data
      : context.text('invalid_client: unknown client_id', 401);
  });

  return new Hono()
    .get('/', validateQuery, context => {
      const request = context.req.valid('query');
      const accounts = Array.from(state.accounts.values());
      return context.html(
        renderConsentPage(accounts, request.scope, request.login_hint),
      );
    })
    .post('/', validateQuery, async context => {
      const request = context.req.valid('query');
      const form = new URLSearchParams(await context.req.text());
      const email = form.get('email') ?? '';
      const target = new URL(request.redirect_uri);
      if (form.get('decision') === 'allow' && state.accounts.has(email)) {
        const code = issueCode(state, request, email, form.getAll('scope'));
        target.searchParams.set('code', code);
      } else {
        target.searchParams.set('error', 'access_denied');
      }
      if (request.state) {
        target.searchParams.set('state', request.state);
      }
      return context.redirect(target.href);
    });
};
