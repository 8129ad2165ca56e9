import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {RequestError} from '../../services/apiError';
import {deleteAccount} from '../../store/session/deleteAccount';
import type {Theme} from '../../theme/theme';
import Banner from '../shared/Banner';
import Button from '../shared/Button';
import Panel from '../shared/Panel';
import TextField from '../shared/TextField';

function DeletionForm() {
  const {t} = useTranslation('settings');
  const styles = useThemedStyles(createStyles);
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const [confirmation, setConfirmation] = useState('');
  const [error, setError] = useState<RequestError | null>(null);
  const word = t('deleteAccount.confirmationWord');
  const isConfirmed = confirmation.trim().toUpperCase() === word;

  async function submitDeletion() {
    setError(null);
    setError(await dispatch(deleteAccount(user.id)));
  }

  return (
    <Panel style={styles.panel}>
      <TextField
        label={t('deleteAccount.confirmationLabel', {word})}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        value={confirmation}
        onChangeText={setConfirmation}
      />
      {!isOnline && (
        <Banner tone="warning" message={t('deleteAccount.offline')} />
      )}
      {isOnline && error !== null && (
        <Banner tone="error" message={getErrorMessage(error)} />
      )}
      <Button
        variant="destructive"
        label={t('deleteAccount.submit')}
        isDisabled={!isConfirmed || !isOnline}
        onPress={submitDeletion}
      />
    </Panel>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({panel: {gap: spacing.lg, padding: spacing.lg}});

export default DeletionForm;
