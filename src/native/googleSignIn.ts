import {
  GoogleSignin,
  isErrorWithCode,
  statusCodes,
} from '@react-native-google-signin/google-signin';
import type {GoogleSignInService} from '../types/platformServices';
import GoogleButton from './GoogleButton';

function getFailureStatus(error: unknown) {
  return isErrorWithCode(error) &&
    error.code === statusCodes.PLAY_SERVICES_NOT_AVAILABLE
    ? 'unavailable'
    : 'failed';
}

/** Returns null for an empty `webClientId`, without which Google issues no ID token. */
export function createGoogleSignInService(
  webClientId: string,
): GoogleSignInService | null {
  if (webClientId === '') {
    return null;
  }
  GoogleSignin.configure({webClientId});

  return {
    provider: 'google',
    Button: GoogleButton,

    async requestCredential() {
      try {
        await GoogleSignin.hasPlayServices({
          showPlayServicesUpdateDialog: true,
        });
        // Otherwise Google reuses the last account and its token, which the server accepts only once.
        await GoogleSignin.signOut();
        const response = await GoogleSignin.signIn();
        if (response.type === 'cancelled') {
          return {status: 'cancelled'};
        }
        const {idToken} = response.data;
        return idToken === null
          ? {status: 'failed'}
          : {status: 'authorized', credential: {idToken}};
      } catch (error) {
        return {status: getFailureStatus(error)};
      }
    },
  };
}
