import {appleAuth} from '@invertase/react-native-apple-authentication';
import type {AppleSignInService} from '../types/platformServices';

function getFailureStatus(error: unknown) {
  const code = error instanceof Error && 'code' in error ? error.code : null;
  return code === appleAuth.Error.CANCELED ? 'cancelled' : 'failed';
}

export const appleSignInService: AppleSignInService = {
  provider: 'apple',

  async requestCredential(nonce) {
    if (!appleAuth.isSupported) {
      return {status: 'unavailable'};
    }
    try {
      const {identityToken, authorizationCode} = await appleAuth.performRequest(
        {
          requestedOperation: appleAuth.Operation.LOGIN,
          requestedScopes: [appleAuth.Scope.EMAIL],
          // The library sends Apple the SHA-256 of `nonce`.
          nonce,
        },
      );
      return identityToken === null || authorizationCode === null
        ? {status: 'failed'}
        : {
            status: 'authorized',
            credential: {identityToken, authorizationCode, nonce},
          };
    } catch (error) {
      return {status: getFailureStatus(error)};
    }
  },
};
