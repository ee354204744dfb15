import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { AppError } from '../types/failure';
import type { KeychainService } from '../types/services';

export const createKeychainService = (): KeychainService => ({
  getSecret: async key => {
    const credentials = await getGenericPassword({ service: key });
    return credentials ? credentials.password : null;
  },
  setSecret: async (key, value) => {
    const result = await setGenericPassword(key, value, {
      service: key,
      // A background run reads secrets while the phone is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new AppError('storage', 'The keychain refused the write.');
    }
  },
  removeSecret: async key => {
    await resetGenericPassword({ service: key });
  },
});
