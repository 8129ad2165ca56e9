import type {TFunction} from 'i18next';
import * as v from 'valibot';
import {GAME_IDS} from './cardAttributes';
import {maxCodePoints, minCodePoints} from './validation';

export const SIGN_IN_CODE_LENGTH = 6;

const MAX_EMAIL_LENGTH = 254;
const MIN_NAME_LENGTH = 3;
const MAX_NAME_LENGTH = 24;

export function createEmailSchema(t: TFunction<'auth'>) {
  const message = t('welcome.invalidEmail');
  return v.object({
    email: v.pipe(
      v.string(),
      v.trim(),
      v.toLowerCase(),
      v.maxLength(MAX_EMAIL_LENGTH, message),
      v.rfcEmail(message),
    ),
  });
}

export function createProfileSchema(t: TFunction<'auth'>) {
  const nameMessage = t('onboarding.invalidName', {
    min: MIN_NAME_LENGTH,
    max: MAX_NAME_LENGTH,
  });
  return v.object({
    displayName: v.pipe(
      v.string(),
      v.trim(),
      minCodePoints(MIN_NAME_LENGTH, nameMessage),
      maxCodePoints(MAX_NAME_LENGTH, nameMessage),
    ),
    gameIds: v.pipe(
      v.array(v.picklist(GAME_IDS)),
      v.nonEmpty(t('onboarding.missingGames')),
    ),
  });
}

export function createOnboardingSchema(t: TFunction<'auth'>) {
  return v.object({
    ...createProfileSchema(t).entries,
    place: v.nonNullable(
      v.nullable(
        v.object({
          name: v.string(),
          lat: v.number(),
          lng: v.number(),
          countryCode: v.string(),
        }),
      ),
      t('onboarding.missingPlace'),
    ),
    radiusKm: v.number(),
    hasAcceptedTerms: v.pipe(
      v.boolean(),
      v.value(true, t('onboarding.missingTerms')),
    ),
  });
}

/** Keeps the digits of typed or pasted `text`, up to the length of a code. */
export function extractSignInCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
