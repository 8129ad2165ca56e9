import {v4 as createUuid} from 'uuid';
import type {
  CredentialResult,
  PlatformSignInService,
} from '../../src/types/platformServices';
import StandInGoogleButton from './StandInGoogleButton';

export const SIGN_IN_PROVIDERS = ['apple', 'google'] as const;
export const SIGN_IN_ANSWERS = [
  'authorized',
  'cancelled',
  'failed',
  'unavailable',
] as const;
export const DEFAULT_SIGN_IN_EMAIL = 'telefono@example.com';

export type SignInProvider = (typeof SIGN_IN_PROVIDERS)[number];
export type SignInAnswer = (typeof SIGN_IN_ANSWERS)[number];

export type StandInSignIn = PlatformSignInService & {
  /** Sets the status of later requests, which is `authorized` at first. */
  setAnswer(answer: SignInAnswer): void;
  setEmail(email: string): void;
};

/** Issues unsigned JSON tokens, which only the dev server accepts. */
export function createStandInSignIn(provider: SignInProvider): StandInSignIn {
  let status: SignInAnswer = 'authorized';
  let email = DEFAULT_SIGN_IN_EMAIL;

  const createToken = (nonce: string) =>
    JSON.stringify({subject: `${provider}:${email}`, email, nonce});

  function createResult<Credential>(
    credential: Credential,
  ): CredentialResult<Credential> {
    return status === 'authorized' ? {status, credential} : {status};
  }

  const service: PlatformSignInService =
    provider === 'apple'
      ? {
          provider,
          requestCredential: async nonce =>
            createResult({
              identityToken: createToken(nonce),
              authorizationCode: createUuid(),
              nonce,
            }),
        }
      : {
          provider,
          Button: StandInGoogleButton,
          requestCredential: async () =>
            createResult({idToken: createToken(createUuid())}),
        };

  return {
    ...service,
    setAnswer(answer) {
      status = answer;
    },
    setEmail(nextEmail) {
      email = nextEmail;
    },
  };
}
