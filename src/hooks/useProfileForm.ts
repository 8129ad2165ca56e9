import {useFormik} from 'formik';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';
import {getErrorCode} from '../services/apiError';
import {useUpdateMeMutation, type GameId} from '../services/generatedApi';
import {createProfileSchema} from '../utils/accountSchemas';
import {createFormValidator} from '../utils/validation';
import {useCurrentUser} from './useCurrentUser';
import {useErrorMessage} from './useErrorMessage';

export function useProfileForm(onSaved: () => void) {
  const {t} = useTranslation('auth');
  const getErrorMessage = useErrorMessage();
  const {displayName, gameIds} = useCurrentUser();
  const [updateMe, {error, reset}] = useUpdateMeMutation();
  const schema = createProfileSchema(t);

  const form = useFormik({
    initialValues: {displayName, gameIds},
    validate: createFormValidator(schema),
    async onSubmit(values) {
      const result = await updateMe({userChanges: v.parse(schema, values)});
      if (result.error === undefined) {
        onSaved();
      }
    },
  });
  const errorMessage = error && getErrorMessage(error);
  const isNameRejected = getErrorCode(error) === 'abusive_text';

  return {
    values: form.values,
    isDirty: form.dirty,
    isSubmitting: form.isSubmitting,
    submitForm: form.submitForm,
    formError: isNameRejected ? undefined : errorMessage,
    getFieldError(field: keyof typeof form.values) {
      if (field === 'displayName' && isNameRejected) {
        return errorMessage;
      }
      return form.submitCount > 0 ? form.getFieldMeta(field).error : undefined;
    },
    setName(name: string) {
      if (isNameRejected) {
        reset();
      }
      form.setFieldValue('displayName', name);
    },
    setGames(ids: GameId[]) {
      form.setFieldValue('gameIds', ids);
    },
  };
}
