import type { StoredMessage } from '../mailbox/types';

export interface Header {
  name: string;
  value: string;
}

/** Omits the headers whose value is null. */
export const listHeaders = (values: Record<string, string | null>): Header[] =>
  Object.entries(values).flatMap(([name, value]) =>
    value === null ? [] : [{ name, value }],
  );

const getUnsubscribeHeaders = ({
  fromAddress,
  spec,
}: StoredMessage): Record<string, string> => {
  const [listName = '', domain] = fromAddress?.split('@') ?? [];
  const link = `<https://${domain}/unsubscribe/${encodeURIComponent(
    listName,
  )}>`;
  const mailto = `<mailto:unsubscribe@${domain}?subject=unsubscribe>`;
  switch (spec.unsubscribe) {
    case 'one-click':
      return {
        'List-Unsubscribe': link,
        'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      };
    case 'web':
      return { 'List-Unsubscribe': link };
    case 'mailto':
      return { 'List-Unsubscribe': mailto };
    default:
      return {};
  }
};

export const getMessageHeaders = (
  message: StoredMessage,
  recipient: string,
): Header[] =>
  listHeaders({
    From: message.from,
    To: recipient,
    Subject: message.subject,
    Date: new Date(message.dateMs).toUTCString(),
    'Message-ID': `<${message.id}@mail.example>`,
    ...getUnsubscribeHeaders(message),
    ...message.spec.headers,
  });
