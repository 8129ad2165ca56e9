import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import CodeInput from '../../components/auth/CodeInput';
import ResendCodeButton from '../../components/auth/ResendCodeButton';
import ActionBar from '../../components/shared/ActionBar';
import AppText from '../../components/shared/AppText';
import Button from '../../components/shared/Button';
import FormField from '../../components/shared/FormField';
import IconTile from '../../components/shared/IconTile';
import Screen from '../../components/shared/Screen';
import ScreenHeader from '../../components/shared/ScreenHeader';
import ScreenScroll from '../../components/shared/ScreenScroll';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {RootScreenProps} from '../../navigation/routes';
import {getErrorCode} from '../../services/apiError';
import {useVerifySignInCodeMutation} from '../../services/generatedApi';
import {acceptToken} from '../../store/session/sessionThunks';
import type {Theme} from '../../theme/theme';
import {SIGN_IN_CODE_LENGTH} from '../../utils/accountSchemas';

function SignInCodeScreen({route}: RootScreenProps<'SignInCode'>) {
  const {email} = route.params;
  const {t} = useTranslation('auth');
  const styles = useThemedStyles(createStyles);
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const [verifyCode, {error, isLoading, reset}] = useVerifySignInCodeMutation();
  const [code, setCode] = useState('');

  async function submitCode(completeCode: string) {
    const result = await verifyCode({
      signInCodeVerification: {email, code: completeCode},
    });
    if (result.data !== undefined) {
      dispatch(acceptToken(result.data.token));
    } else if (getErrorCode(result.error) === 'invalid_code') {
      setCode('');
    }
  }

  function changeCode(nextCode: string) {
    if (isLoading || nextCode === code) {
      return;
    }
    reset();
    setCode(nextCode);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) {
      submitCode(nextCode);
    }
  }

  function clearCode() {
    reset();
    setCode('');
  }

  return (
    <Screen background="surface">
      <ScreenHeader title={t('code.title')} />
      <ScreenScroll contentContainerStyle={styles.content}>
        <View style={styles.recipient}>
          <IconTile icon="email-fast-outline" />
          <View style={styles.recipientText}>
            <AppText variant="secondary" color="secondary">
              {t('code.sentTo')}
            </AppText>
            <AppText variant="bodyStrong">{email}</AppText>
          </View>
        </View>
        <FormField
          label={t('code.label')}
          error={error && getErrorMessage(error)}>
          <CodeInput
            label={t('code.label')}
            value={code}
            isInvalid={error !== undefined}
            onChange={changeCode}
          />
        </FormField>
        <View style={styles.group}>
          <AppText variant="secondary" color="secondary" align="center">
            {t('code.validity')}
          </AppText>
          <ResendCodeButton email={email} onResent={clearCode} />
        </View>
      </ScreenScroll>
      <ActionBar>
        <Button
          label={t('code.submit')}
          isLoading={isLoading}
          isDisabled={code.length < SIGN_IN_CODE_LENGTH}
          onPress={() => submitCode(code)}
        />
      </ActionBar>
    </Screen>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    content: {gap: spacing.xl, paddingTop: spacing.xl},
    recipient: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
    recipientText: {flex: 1},
    group: {gap: spacing.xs},
  });

export default SignInCodeScreen;
