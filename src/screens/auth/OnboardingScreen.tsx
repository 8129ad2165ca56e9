import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type ScrollView} from 'react-native';
import TermsField from '../../components/auth/TermsField';
import ProfileFields from '../../components/profile/ProfileFields';
import RegionEditor from '../../components/region/RegionEditor';
import ActionBar from '../../components/shared/ActionBar';
import AppText from '../../components/shared/AppText';
import Banner from '../../components/shared/Banner';
import Button from '../../components/shared/Button';
import HeroGradient from '../../components/shared/HeroGradient';
import LegalLinks from '../../components/shared/LegalLinks';
import Panel from '../../components/shared/Panel';
import Screen from '../../components/shared/Screen';
import ScreenHeader from '../../components/shared/ScreenHeader';
import ScreenScroll from '../../components/shared/ScreenScroll';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useIsKeyboardVisible} from '../../hooks/useIsKeyboardVisible';
import {useOnboardingForm} from '../../hooks/useOnboardingForm';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import {signOut} from '../../store/session/sessionThunks';
import type {Theme} from '../../theme/theme';

function OnboardingScreen() {
  const {t} = useTranslation('auth');
  const styles = useThemedStyles(createStyles);
  const dispatch = useAppDispatch();
  const {
    values,
    formError,
    isSubmitting,
    isNameRejected,
    getFieldError,
    setField,
    submitForm,
    validateForm,
  } = useOnboardingForm();
  const isKeyboardVisible = useIsKeyboardVisible();
  const scrollRef = useRef<ScrollView>(null);
  const regionOffsetRef = useRef(0);

  useEffect(() => {
    if (isNameRejected) {
      scrollRef.current?.scrollTo({y: 0});
    }
  }, [isNameRejected]);

  async function submitAndScrollToError() {
    const errors = await validateForm();
    if (errors.displayName || errors.gameIds) {
      scrollRef.current?.scrollTo({y: 0});
    } else if (errors.place) {
      scrollRef.current?.scrollTo({y: regionOffsetRef.current});
    } else if (errors.hasAcceptedTerms) {
      scrollRef.current?.scrollToEnd();
    }
    await submitForm();
  }

  return (
    <Screen tone="hero">
      <HeroGradient>
        <ScreenHeader variant="large" tone="hero" title={t('onboarding.title')}>
          {!isKeyboardVisible && (
            <AppText
              variant="secondary"
              color="secondary"
              style={styles.subtitle}>
              {t('onboarding.subtitle')}
            </AppText>
          )}
        </ScreenHeader>
      </HeroGradient>
      <ScreenScroll ref={scrollRef}>
        <Panel style={styles.panel}>
          <ProfileFields
            values={values}
            getFieldError={getFieldError}
            onNameChange={text => setField('displayName', text)}
            onGamesChange={gameIds => setField('gameIds', gameIds)}
          />
        </Panel>
        <View
          onLayout={event => {
            regionOffsetRef.current = event.nativeEvent.layout.y;
          }}>
          <Panel style={styles.panel}>
            <RegionEditor
              place={values.place}
              radiusKm={values.radiusKm}
              error={getFieldError('place')}
              onPlaceChange={place => setField('place', place)}
              onRadiusChange={radiusKm => setField('radiusKm', radiusKm)}
            />
          </Panel>
        </View>
        <Panel style={styles.panel}>
          <TermsField
            isAccepted={values.hasAcceptedTerms}
            error={getFieldError('hasAcceptedTerms')}
            onChange={isAccepted => setField('hasAcceptedTerms', isAccepted)}
          />
          <LegalLinks />
        </Panel>
        <Button
          variant="text"
          label={t('onboarding.switchAccount')}
          onPress={() => dispatch(signOut())}
        />
      </ScreenScroll>
      <ActionBar>
        {formError !== undefined && <Banner tone="error" message={formError} />}
        <Button
          label={t('onboarding.submit')}
          isLoading={isSubmitting}
          onPress={submitAndScrollToError}
        />
      </ActionBar>
    </Screen>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    subtitle: {paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
    panel: {gap: spacing.lg, padding: spacing.lg},
  });

export default OnboardingScreen;
