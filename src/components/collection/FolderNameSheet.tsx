import {useFormik} from 'formik';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';
import {useAppSelector} from '../../hooks/useAppSelector';
import type {Folder} from '../../services/generatedApi';
import {selectFolders} from '../../store/collection/selectors';
import {MAX_FOLDER_NAME_LENGTH} from '../../utils/ownedCardRules';
import {normalizeSearchText} from '../../utils/text';
import {createFormValidator, maxCodePoints} from '../../utils/validation';
import BottomSheet from '../shared/BottomSheet';
import Button from '../shared/Button';
import TextField from '../shared/TextField';

interface FolderNameSheetProps {
  isVisible: boolean;
  /** The folder to rename. Without it, the sheet names a new one. */
  folder?: Folder;
  onSave: (name: string) => void;
  onClose: () => void;
}

/** Closing it without saving keeps the typed name for the next time. */
function FolderNameSheet({
  isVisible,
  folder,
  onSave,
  onClose,
}: FolderNameSheetProps) {
  const {t} = useTranslation(['collection', 'common']);
  const takenNames = useAppSelector(selectFolders)
    .filter(({id}) => id !== folder?.id)
    .map(({name}) => normalizeSearchText(name));

  const schema = v.object({
    name: v.pipe(
      v.string(),
      v.trim(),
      v.nonEmpty(t('common:validation.required')),
      maxCodePoints(
        MAX_FOLDER_NAME_LENGTH,
        t('common:validation.tooLong', {max: MAX_FOLDER_NAME_LENGTH}),
      ),
      v.check(
        name => !takenNames.includes(normalizeSearchText(name)),
        t('folders.duplicateName'),
      ),
    ),
  });

  const form = useFormik({
    initialValues: {name: folder?.name ?? ''},
    enableReinitialize: true,
    validate: createFormValidator(schema),
    onSubmit(values, {resetForm}) {
      onClose();
      resetForm();
      onSave(v.parse(schema, values).name);
    },
  });

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t(folder ? 'folders.rename' : 'folders.new')}
      footer={
        <Button
          label={t(folder ? 'common:actions.save' : 'folders.create')}
          onPress={form.submitForm}
        />
      }>
      <TextField
        label={t('folders.name')}
        placeholder={t('folders.namePlaceholder')}
        icon="folder-outline"
        autoFocus
        enterKeyHint="done"
        value={form.values.name}
        error={form.submitCount > 0 ? form.errors.name : undefined}
        onChangeText={form.handleChange('name')}
        onSubmitEditing={() => form.isSubmitting || form.submitForm()}
      />
    </BottomSheet>
  );
}

export default FolderNameSheet;
