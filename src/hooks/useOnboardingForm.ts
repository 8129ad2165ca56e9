import {useFormik} from 'formik';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';
import {getErrorCode} from '../services/apiError';
import {
  useCompleteOnboardingMutation,
  type GameId,
} from '../services/generatedApi';
import {createOnboardingSchema} from '../utils/accountSchemas';
import {getDefaultCurrency} from '../utils/currencies';
import {buildRegionInput, DEFAULT_RADIUS_KM, type Place} from '../utils/region';
import {createFormValidator} from '../utils/validation';
import {useErrorMessage} from './useErrorMessage';

interface FormValues {
  displayName: string;
  gameIds: GameId[];
  place: Place | null;
  radiusKm: number;
  hasAcceptedTerms: boolean;
}

const initialValues: FormValues = {
  displayName: '',
  gameIds: [],
  place: null,
  radiusKm: DEFAULT_RADIUS_KM,
  hasAcceptedTerms: false,
};

export function useOnboardingForm() {
  const {t} = useTranslation('auth');
  const getErrorMessage = useErrorMessage();
  const [completeOnboarding, {error, reset}] = useCompleteOnboardingMutation();
  const schema = createOnboardingSchema(t);

  const form = useFormik({
    initialValues,
    validate: createFormValidator(schema),
    async onSubmit(values) {
      const {place, radiusKm, ...profile} = v.parse(schema, values);
      await completeOnboarding({
        onboardingRequest: {
          ...profile,
          currency: getDefaultCurrency(place.countryCode),
          region: buildRegionInput(place, radiusKm),
        },
      });
    },
  });
  const wasSubmitted = form.submitCount > 0;
  const errorMessage = error && getErrorMessage(error);
  const isNameRejected = getErrorCode(error) === 'abusive_text';

  function getFieldError(field: keyof FormValues) {
    if (field === 'displayName' && isNameRejected) {
      return errorMessage;
    }
    return wasSubmitted ? form.getFieldMeta(field).error : undefined;
  }

  function getFormError() {
    if (wasSubmitted && !form.isValid) {
      return t('onboarding.incomplete');
    }
    return isNameRejected ? undefined : errorMessage;
  }

  return {
    values: form.values,
    isSubmitting: form.isSubmitting,
    submitForm: form.submitForm,
    validateForm: form.validateForm,
    /** Why the last submission failed. */
    formError: getFormError(),
    isNameRejected,
    getFieldError,
    setField<Field extends keyof FormValues>(
      field: Field,
      value: FormValues[Field],
    ) {
      if (field === 'displayName' && isNameRejected) {
        reset();
      }
      form.setFieldValue(field, value);
    },
  };
}
