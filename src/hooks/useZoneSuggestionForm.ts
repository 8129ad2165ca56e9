import {useFormik} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import * as v from 'valibot';
import {getErrorCode} from '../services/apiError';
import {
  type SafeZoneCategory,
  useSuggestSafeZoneMutation,
} from '../services/generatedApi';
import type {GeoCircle} from '../types/platformServices';
import {
  createFormValidator,
  maxCodePoints,
  minCodePoints,
} from '../utils/validation';
import {useErrorMessage} from './useErrorMessage';
import {useHomeRegion} from './useHomeRegion';

const MIN_NAME_LENGTH = 3;
const MAX_NAME_LENGTH = 80;
const INITIAL_VIEWPORT_RADIUS_METERS = 2000;
/** Check-in needs a fix within 200 m of the position, which a wider map cannot place. */
const MAX_VIEWPORT_RADIUS_METERS = 600;

interface SuggestionValues {
  /** Renewed by each edit: a retry creates no duplicate, and an edited retry is not ignored. */
  id: string;
  name: string;
  category: SafeZoneCategory;
  /** Its center is the zone's position. */
  viewport: GeoCircle;
}

export function useZoneSuggestionForm(onSent: () => void) {
  const {t} = useTranslation('zones');
  const {region} = useHomeRegion();
  const getErrorMessage = useErrorMessage();
  const [suggestSafeZone, {error}] = useSuggestSafeZoneMutation();
  const [initialValues] = useState<SuggestionValues>(() => ({
    id: createUuid(),
    name: '',
    category: 'store',
    viewport: {
      lat: region.lat,
      lng: region.lng,
      radiusMeters: INITIAL_VIEWPORT_RADIUS_METERS,
    },
  }));
  const nameError = t('suggestion.invalidName', {
    min: MIN_NAME_LENGTH,
    max: MAX_NAME_LENGTH,
  });
  const schema = v.object({
    name: v.pipe(
      v.string(),
      v.trim(),
      minCodePoints(MIN_NAME_LENGTH, nameError),
      maxCodePoints(MAX_NAME_LENGTH, nameError),
    ),
  });

  const {values, errors, submitCount, setValues, submitForm, resetForm} =
    useFormik({
      initialValues,
      validate: createFormValidator(schema),
      async onSubmit(
        {id, name, category, viewport: {lat, lng}},
        {setFieldError},
      ) {
        const result = await suggestSafeZone({
          safeZoneSuggestion: {id, name: name.trim(), category, lat, lng},
        });
        if (result.error === undefined) {
          resetForm();
          onSent();
        } else if (getErrorCode(result.error) === 'abusive_text') {
          setFieldError('name', getErrorMessage(result.error));
        }
      },
    });

  return {
    values,
    nameError: submitCount > 0 ? errors.name : undefined,
    requestError:
      error === undefined || getErrorCode(error) === 'abusive_text'
        ? null
        : getErrorMessage(error),
    isPositionPrecise:
      values.viewport.radiusMeters <= MAX_VIEWPORT_RADIUS_METERS,
    updateValues: (changes: Partial<SuggestionValues>) =>
      setValues({...values, ...changes, id: createUuid()}),
    submitForm,
  };
}

export type ZoneSuggestionForm = ReturnType<typeof useZoneSuggestionForm>;
