import {useFormik} from 'formik';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import * as v from 'valibot';
import PlatformSignIn from '../../components/auth/PlatformSignIn';
import WelcomeHero from '../../components/auth/WelcomeHero';
import AppText from '../../components/shared/AppText';
import Banner from '../../components/shared/Banner';
import Button from '../../components/shared/Button';
import LegalLinks from '../../components/shared/LegalLinks';
import Screen from '../../components/shared/Screen';
import TextField from '../../components/shared/TextField';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useAppServices} from '../../hooks/useAppServices';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useSignInCodeRequest} from '../../hooks/useSignInCodeRequest';
import {useTheme} from '../../hooks/useTheme';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {RootScreenProps} from '../../navigation/routes';
import {getErrorCode} from '../../services/apiError';
import {selectSessionEndReason} from '../../store/session/sessionSlice';
import type {Theme} from '../../theme/theme';
import {createEmailSchema} from '../../utils/accountSchemas';
import {createFormValidator} from '../../utils/validation';

function WelcomeScreen({navigation}: RootScreenProps<'Welcome'>) {
  const {t} = useTranslation('auth');
  const {spacing} = useTheme();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const getErrorMessage = useErrorMessage();
  const requestCode = useSignInCodeRequest();
  const {platformSignIn} = useAppServices().platform;
  const endReason = useAppSelector(selectSessionEndReason);
  const schema = createEmailSchema(t);

  const form = useFormik({
    initialValues: {email: ''},
    validate: createFormValidator(schema),
    async onSubmit(values, {setFieldError}) {
      const {email} = v.parse(schema, values);
      const {error} = await requestCode(email);
      if (error === undefined) {
        navigation.navigate('SignInCode', {email});
      } else if (getErrorCode(error) === 'invalid_input') {
        setFieldError('email', t('welcome.invalidEmail'));
      } else {
        setFieldError('email', getErrorMessage(error));
      }
    },
  });

  const submitForm = () => {
    if (!form.isSubmitting) {
      form.submitForm();
    }
  };

  return (
    <Screen tone="hero" background="heroStart">
      <ScrollView
        bounces={false}
        style={[styles.hero, {minHeight: insets.top}]}
        contentContainerStyle={styles.heroContent}>
        <WelcomeHero />
      </ScrollView>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        style={styles.sheet}
        contentContainerStyle={[
          styles.form,
          {paddingBottom: insets.bottom + spacing.xs},
        ]}>
        {endReason === 'unauthorized' && (
          <Banner message={t('welcome.sessionExpired')} />
        )}
        {endReason === 'accountDeleted' && (
          <Banner tone="success" message={t('welcome.accountDeleted')} />
        )}
        <TextField
          label={t('welcome.email')}
          icon="email-outline"
          placeholder={t('welcome.emailPlaceholder')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          value={form.values.email}
          error={form.submitCount > 0 ? form.errors.email : undefined}
          onChangeText={form.handleChange('email')}
          onSubmitEditing={submitForm}
        />
        <Button
          label={t('welcome.submit')}
          isLoading={form.isSubmitting}
          onPress={submitForm}
        />
        {platformSignIn === null ? (
          <AppText variant="metadata" color="secondary" align="center">
            {t('welcome.hint')}
          </AppText>
        ) : (
          <PlatformSignIn service={platformSignIn} />
        )}
        <LegalLinks />
      </ScrollView>
    </Screen>
  );
}

const createStyles = ({colors, radii, spacing}: Theme) =>
  StyleSheet.create({
    hero: {flex: 1},
    heroContent: {flexGrow: 1},
    form: {
      gap: spacing.md,
      paddingTop: spacing.xl,
      paddingHorizontal: spacing.xl,
    },
    sheet: {
      flexGrow: 0,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.surface,
    },
  });

export default WelcomeScreen;
