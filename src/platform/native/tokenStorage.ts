import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { TokenStorage } from '../storage';

const service = 'app.versine.mobile.token';

export const nativeTokenStorage: TokenStorage = {
  async readToken() {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },
  async writeToken(token) {
    // Readable with the screen locked, and excluded from transfers to another device.
    await setGenericPassword('bearer', token, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async deleteToken() {
    await resetGenericPassword({ service });
  },
};
