import type { AxiosAdapter, AxiosRequestConfig, AxiosResponse } from 'axios';
import type { z } from 'zod';
import { encodeOutgoingMail } from '../../mail/encodeOutgoingMail';
import { getFailureKind } from '../../types/failure';
import { catchNotFound } from '../catchNotFound';
import {
  buildBearerHeaders,
  createHttpClient,
  parseResponse,
} from '../httpClient';
import type { AccessTokenSource, MailApi } from '../MailApi';
import {
  blockFilterSchema,
  filterListSchema,
  filterSchema,
} from '../schemas/filter.schema';
import {
  attachmentSchema,
  labelSchema,
  messagePageSchema,
  messageSchema,
} from '../schemas/message.schema';
import { classifyGmailResponse } from './classifyGmailResponse';
import {
  convertToFullMessage,
  convertToSummary,
  SUMMARY_HEADER_NAMES,
} from './convertMessage';

const FILTERS_PATH = '/settings/filters';

const buildMessagePath = (...segments: string[]): string =>
  `/messages/${segments.map(encodeURIComponent).join('/')}`;

export const createGmailClient = (
  gmailUrl: string,
  tokenSource: AccessTokenSource,
  adapter?: AxiosAdapter,
): MailApi => {
  const client = createHttpClient(
    {
      baseURL: `${gmailUrl}/gmail/v1/users/me`,
      // Gmail expects `name=a&name=b` for an array.
      paramsSerializer: { indexes: null },
      adapter,
    },
    classifyGmailResponse,
  );

  const sendRequest = async (
    config: AxiosRequestConfig,
  ): Promise<AxiosResponse<unknown>> => {
    const sendWithToken = (token: string): Promise<AxiosResponse<unknown>> =>
      client.request({ ...config, headers: buildBearerHeaders(token) });
    const accessToken = await tokenSource.getAccessToken();
    try {
      return await sendWithToken(accessToken);
    } catch (error) {
      if (getFailureKind(error) !== 'unauthorized') {
        throw error;
      }
      return sendWithToken(await tokenSource.renewAccessToken(accessToken));
    }
  };

  const getResource = async <Resource>(
    schema: z.ZodType<Resource>,
    url: string,
    params?: object,
  ): Promise<Resource> => {
    const { status, data } = await sendRequest({ url, params });
    // Gmail may answer an empty list with 204 and no body.
    return parseResponse(schema, status === 204 ? {} : data);
  };

  const postJson = async (url: string, data?: object): Promise<unknown> =>
    (await sendRequest({ method: 'POST', url, data })).data;

  return {
    listMessages: request =>
      getResource(messagePageSchema, '/messages', {
        labelIds: request.labelIds,
        q: request.query,
        includeSpamTrash: request.includeSpamTrash,
        maxResults: request.pageSize,
        pageToken: request.pageToken,
      }),

    getMessageSummary: async id =>
      convertToSummary(
        await getResource(messageSchema, buildMessagePath(id), {
          format: 'metadata',
          metadataHeaders: SUMMARY_HEADER_NAMES,
        }),
      ),

    getFullMessage: async id =>
      convertToFullMessage(
        await getResource(messageSchema, buildMessagePath(id), {
          format: 'full',
        }),
      ),

    getAttachmentData: async (messageId, attachmentId) => {
      const path = buildMessagePath(messageId, 'attachments', attachmentId);
      return (await getResource(attachmentSchema, path)).data;
    },

    getInboxTotal: async () =>
      (await getResource(labelSchema, '/labels/INBOX')).messagesTotal,

    modifyMessage: async (id, change) => {
      await postJson(buildMessagePath(id, 'modify'), change);
    },

    modifyMessages: async (ids, change) => {
      await postJson('/messages/batchModify', { ids, ...change });
    },

    trashMessage: async id => {
      await postJson(buildMessagePath(id, 'trash'));
    },

    untrashMessage: async id => {
      await postJson(buildMessagePath(id, 'untrash'));
    },

    listFilters: async () => {
      const list = await getResource(filterListSchema, FILTERS_PATH);
      return list.filter.map(filter => ({
        id: filter.id,
        blockCriteria:
          blockFilterSchema.safeParse(filter).data?.criteria ?? null,
      }));
    },

    createFilter: async criteria => {
      const filter = { criteria, action: { removeLabelIds: ['INBOX'] } };
      const body = await postJson(FILTERS_PATH, filter);
      return parseResponse(filterSchema, body).id;
    },

    deleteFilter: async id => {
      const url = `${FILTERS_PATH}/${encodeURIComponent(id)}`;
      await catchNotFound(sendRequest({ method: 'DELETE', url }));
    },

    sendMessage: async mail => {
      await postJson('/messages/send', { raw: encodeOutgoingMail(mail) });
    },
  };
};
