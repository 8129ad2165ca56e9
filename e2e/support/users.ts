import {randomUUID} from 'node:crypto';
import {MADRID_CENTER} from '../../dev/standIns/location';
import type {OnboardingRequest, User} from '../../src/services/generatedApi';
import {createApiClient, type ApiClient} from './api';

export type TestUser = User & {token: string; api: ApiClient};

const anonymousApi = createApiClient();

export function createEmail(): string {
  return `${randomUUID()}@trocarta.test`;
}

export async function getSignInCode(email: string): Promise<string> {
  const query = new URLSearchParams({email});
  const {code} = await anonymousApi.get(`/dev/sign-in-code?${query}`);
  return code;
}

/** Signs in as a demo user. A new `email` gives an account that is not onboarded. */
export async function signIn(email: string): Promise<TestUser> {
  const {token} = await anonymousApi.post('/dev/session', {email});
  const api = createApiClient(token);
  return {...(await api.get('/me')), token, api};
}

export async function setPro(user: TestUser, isPro: boolean): Promise<void> {
  await anonymousApi.post('/dev/pro', {email: user.email, isPro});
}

/** Creates an onboarded user in Madrid. The default display name is unique. */
export async function createUser({
  isPro = false,
  ...overrides
}: Partial<OnboardingRequest> & {isPro?: boolean} = {}): Promise<TestUser> {
  const user = await signIn(createEmail());
  await user.api.post('/me/onboarding', {
    displayName: `Ana ${user.id.slice(-6)}`,
    gameIds: ['pokemon', 'magic'],
    currency: 'EUR',
    hasAcceptedTerms: true,
    region: {name: 'Madrid', ...MADRID_CENTER, radiusKm: 25},
    ...overrides,
  });
  if (isPro) {
    await setPro(user, true);
  }
  return {...user, ...(await user.api.get('/me'))};
}
