import type { AxiosAdapter } from 'axios';
import {
  buildBearerHeaders,
  createHttpClient,
  parseResponse,
} from './httpClient';
import type { ProfileApi } from './ProfileApi';
import { userInfoSchema } from './schemas/profile.schema';

export const createProfileClient = (
  userInfoUrl: string,
  adapter?: AxiosAdapter,
): ProfileApi => {
  const client = createHttpClient({ adapter }, ({ status }) =>
    status === 401 ? 'unauthorized' : undefined,
  );
  return {
    getProfile: async accessToken => {
      const { data } = await client.get(userInfoUrl, {
        headers: buildBearerHeaders(accessToken),
      });
      const { sub, email, name } = parseResponse(userInfoSchema, data);
      return { id: sub, email, displayName: name || email };
    },
  };
};
