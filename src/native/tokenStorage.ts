import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {TokenStorage} from '../types/platformServices';

const SERVICE_NAME = 'com.trocarta.app.session';
const ACCOUNT_NAME = 'token';

export const tokenStorage: TokenStorage = {
  async getToken() {
    const entry = await getGenericPassword({service: SERVICE_NAME});
    return entry === false ? null : entry.password;
  },
  async setToken(token) {
    const result = await setGenericPassword(ACCOUNT_NAME, token, {
      service: SERVICE_NAME,
      // A backup restored on another phone must not carry the session.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (result === false) {
      throw new Error(`keychain did not store the entry of ${SERVICE_NAME}`);
    }
  },
  async removeToken() {
    await resetGenericPassword({service: SERVICE_NAME});
  },
};
