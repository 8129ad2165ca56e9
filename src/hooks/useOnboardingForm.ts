import {useFormik} from 'formik';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';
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
  const [completeOnboarding, {error}] = useCompleteOnboardingMutation();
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

  return {
    values: form.values,
    isSubmitting: form.isSubmitting,
    submitForm: form.submitForm,
    validateForm: form.validateForm,
    /** Why the last submission failed. */
    formError:
      wasSubmitted && !form.isValid
        ? t('onboarding.incomplete')
        : error && getErrorMessage(error),
    getFieldError: (field: keyof FormValues) =>
      wasSubmitted ? form.getFieldMeta(field).error : undefined,
    setField<Field extends keyof FormValues>(
      field: Field,
      value: FormValues[Field],
    ) {
      form.setFieldValue(field, value);
    },
  };
}
