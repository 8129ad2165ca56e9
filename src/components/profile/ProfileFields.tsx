import {useTranslation} from 'react-i18next';
import type {GameId} from '../../services/generatedApi';
import GameSelector from '../auth/GameSelector';
import FormField from '../shared/FormField';
import TextField from '../shared/TextField';

interface ProfileFieldsProps {
  values: {displayName: string; gameIds: GameId[]};
  getFieldError: (field: 'displayName' | 'gameIds') => string | undefined;
  onNameChange: (displayName: string) => void;
  onGamesChange: (gameIds: GameId[]) => void;
}

function ProfileFields({
  values,
  getFieldError,
  onNameChange,
  onGamesChange,
}: ProfileFieldsProps) {
  const {t} = useTranslation('auth');

  return (
    <>
      <TextField
        label={t('onboarding.name')}
        hint={t('onboarding.nameHint')}
        placeholder={t('onboarding.namePlaceholder')}
        icon="account-outline"
        autoComplete="nickname"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        value={values.displayName}
        error={getFieldError('displayName')}
        onChangeText={onNameChange}
      />
      <FormField
        label={t('onboarding.games')}
        hint={t('onboarding.gamesHint')}
        error={getFieldError('gameIds')}>
        <GameSelector value={values.gameIds} onChange={onGamesChange} />
      </FormField>
    </>
  );
}

export default ProfileFields;
