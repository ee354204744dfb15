import { Hono } from 'hono';
import { z } from 'zod';
import type { Fault } from './FaultInjector';
import type { AccountSpec, GoogleState } from './GoogleState';
import type { Mailbox } from './mailbox/Mailbox';
import type { MessageSpec, StoredMessage } from './mailbox/types';

/** The response of GET /control/accounts/:email. Messages are newest first. */
export interface MailboxSnapshot extends Pick<Mailbox, 'filters' | 'sentMail'> {
  messages: (Pick<StoredMessage, 'id' | 'fromAddress' | 'subject'> & {
    labelIds: string[];
  })[];
}

const settingsSchema = z.strictObject({
  isQuotaEnforced: z.boolean().optional(),
  latencyMs: z.number().nonnegative().optional(),
});

const takeSnapshot = (mailbox: Mailbox): MailboxSnapshot => ({
  messages: mailbox.getIds().map(id => {
    const { fromAddress, subject } = mailbox.getMessage(id);
    return { id, fromAddress, subject, labelIds: mailbox.getLabels(id) };
  }),
  filters: mailbox.filters,
  sentMail: mailbox.sentMail,
});

/** Gives browser tests over HTTP the access that Jest tests have directly. */
export const createControlRoutes = (
  getState: () => GoogleState,
  resetState: () => void,
): Hono =>
  new Hono()
    .get('/health', context => context.json({ status: 'ok' }))
    .post('/reset', context => {
      resetState();
      return context.body(null, 204);
    })
    .patch('/settings', async context => {
      const settings = settingsSchema.parse(await context.req.json());
      const state = getState();
      state.latencyMs = settings.latencyMs ?? state.latencyMs;
      state.quota.isEnforced =
        settings.isQuotaEnforced ?? state.quota.isEnforced;
      return context.body(null, 204);
    })
    .post('/faults', async context => {
      getState().faults.add(await context.req.json<Fault>());
      return context.body(null, 204);
    })
    .delete('/faults', context => {
      getState().faults.clear();
      return context.body(null, 204);
    })
    .post('/accounts', async context => {
      getState().addAccount(await context.req.json<AccountSpec>());
      return context.body(null, 204);
    })
    .get('/accounts/:email', context =>
      context.json(
        takeSnapshot(getState().getMailbox(context.req.param('email'))),
      ),
    )
    .post('/accounts/:email/messages', async context => {
      const mailbox = getState().getMailbox(context.req.param('email'));
      const ids = mailbox.deliverMail(await context.req.json<MessageSpec>());
      return context.json({ ids });
    })
    .delete('/accounts/:email/grant', context => {
      getState().revokeGrant(context.req.param('email'));
      return context.body(null, 204);
    })
    .get('/unsubscribe-requests', context =>
      context.json(getState().unsubscribeRequests),
    )
    .onError((error, context) => context.text(error.message, 400));
