import type { AxiosAdapter } from 'axios';
import { isPublicHttpsUrl } from '../mail/url';
import { AppError } from '../types/failure';
import { createHttpClient } from './httpClient';
import type { UnsubscribeApi } from './UnsubscribeApi';

export const createUnsubscribeClient = (
  adapter?: AxiosAdapter,
): UnsubscribeApi => {
  const client = createHttpClient({ adapter });
  return {
    postOneClick: async url => {
      if (!isPublicHttpsUrl(url)) {
        throw new AppError(
          'invalid_request',
          'url must use https and a public host name',
        );
      }
      const { request, config } = await client.post(
        url,
        'List-Unsubscribe=One-Click',
        {
          headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
          responseType: 'text',
        },
      );
      // React Native always follows redirects, and reports only the final URL.
      const finalUrl: string | undefined = request?.responseURL;
      return { isRedirected: Boolean(finalUrl) && finalUrl !== config.url };
    },
  };
};
