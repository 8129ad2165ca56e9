import {generatedApi} from '../../services/generatedApi';
import type {
  AppleSignInService,
  CredentialResult,
  GoogleSignInService,
  PlatformSignInService,
} from '../../types/platformServices';
import type {AppDispatch, AppThunk} from '../types';
import {acceptToken} from './sessionThunks';

const {createAppleNonce, signInWithApple, signInWithGoogle} =
  generatedApi.endpoints;

type SignInStatus = CredentialResult<unknown>['status'];

async function startAppleSession(
  service: AppleSignInService,
  dispatch: AppDispatch,
) {
  const {nonce} = await dispatch(createAppleNonce.initiate()).unwrap();
  const result = await service.requestCredential(nonce);
  if (result.status === 'authorized') {
    const {token} = await dispatch(
      signInWithApple.initiate({appleCredential: result.credential}),
    ).unwrap();
    dispatch(acceptToken(token));
  }
  return result.status;
}

async function startGoogleSession(
  service: GoogleSignInService,
  dispatch: AppDispatch,
) {
  const result = await service.requestCredential();
  if (result.status === 'authorized') {
    const {token} = await dispatch(
      signInWithGoogle.initiate({googleCredential: result.credential}),
    ).unwrap();
    dispatch(acceptToken(token));
  }
  return result.status;
}

/** Resolves with the provider's status, and rejects with a `RequestError` if a request fails. */
export const signInWithPlatform =
  (service: PlatformSignInService): AppThunk<Promise<SignInStatus>> =>
  dispatch =>
    service.provider === 'apple'
      ? startAppleSession(service, dispatch)
      : startGoogleSession(service, dispatch);
