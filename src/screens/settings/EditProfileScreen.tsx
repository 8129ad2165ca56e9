import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import ProfileFields from '../../components/profile/ProfileFields';
import ActionBar from '../../components/shared/ActionBar';
import Banner from '../../components/shared/Banner';
import Button from '../../components/shared/Button';
import ConfirmDialog from '../../components/shared/ConfirmDialog';
import Panel from '../../components/shared/Panel';
import Screen from '../../components/shared/Screen';
import ScreenHeader from '../../components/shared/ScreenHeader';
import ScreenScroll from '../../components/shared/ScreenScroll';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useProfileForm} from '../../hooks/useProfileForm';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import {useToast} from '../../hooks/useToast';
import type {RootScreenProps} from '../../navigation/routes';
import type {Theme} from '../../theme/theme';

function EditProfileScreen({navigation}: RootScreenProps<'EditProfile'>) {
  const {t} = useTranslation(['settings', 'common']);
  const styles = useThemedStyles(createStyles);
  const {showToast} = useToast();
  const form = useProfileForm(closeAfterSave);
  const {dialogProps, allowLeaving} = useDiscardGuard(form.isDirty);

  function closeAfterSave() {
    showToast({message: t('editProfile.saved')});
    if (navigation.isFocused()) {
      allowLeaving();
      navigation.goBack();
    }
  }

  return (
    <Screen>
      <ScreenHeader title={t('editProfile.title')} />
      <ScreenScroll>
        <Panel style={styles.panel}>
          <ProfileFields
            values={form.values}
            getFieldError={form.getFieldError}
            onNameChange={form.setName}
            onGamesChange={form.setGames}
          />
        </Panel>
      </ScreenScroll>
      <ActionBar>
        {form.formError !== undefined && (
          <Banner tone="error" message={form.formError} />
        )}
        <Button
          label={t('common:actions.save')}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      </ActionBar>
      <ConfirmDialog {...dialogProps} />
    </Screen>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({panel: {gap: spacing.lg, padding: spacing.lg}});

export default EditProfileScreen;
