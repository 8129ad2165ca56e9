import {FlashList} from '@shopify/flash-list';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import ProfileSkeleton from '../../components/profile/ProfileSkeleton';
import ProfileSummary from '../../components/profile/ProfileSummary';
import ReviewListPlaceholder from '../../components/profile/ReviewListPlaceholder';
import ReviewRow from '../../components/profile/ReviewRow';
import ErrorState from '../../components/shared/ErrorState';
import HeroGradient from '../../components/shared/HeroGradient';
import IconButton from '../../components/shared/IconButton';
import ListFooter from '../../components/shared/ListFooter';
import Screen from '../../components/shared/Screen';
import ScreenHeader from '../../components/shared/ScreenHeader';
import SectionLabel from '../../components/shared/SectionLabel';
import ThemedRefreshControl from '../../components/shared/ThemedRefreshControl';
import {useProfile} from '../../hooks/useProfile';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {RootScreenProps} from '../../navigation/routes';
import {getErrorCode} from '../../services/apiError';
import type {Theme} from '../../theme/theme';

function ProfileScreen({navigation, route}: RootScreenProps<'Profile'>) {
  const {t} = useTranslation(['profile', 'settings']);
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const {user, isOwnProfile, error, ratings} = useProfile(route.params.userId);
  const openProfile = useCallback(
    (userId: string) => navigation.push('Profile', {userId}),
    [navigation],
  );
  const hasPageError =
    ratings.status === 'ready' && ratings.error !== undefined;

  return (
    <Screen tone="hero">
      <View style={styles.header}>
        <ScreenHeader
          tone="hero"
          title={t('title')}
          actions={
            isOwnProfile && (
              <IconButton
                icon="cog-outline"
                color="onHero"
                label={t('settings:title')}
                onPress={() => navigation.navigate('Settings')}
              />
            )
          }
        />
      </View>
      {error === undefined ? (
        <FlashList
          data={ratings.items}
          keyExtractor={rating => rating.id}
          renderItem={({item}) => (
            <ReviewRow rating={item} onRaterPress={openProfile} />
          )}
          contentContainerStyle={{paddingBottom: insets.bottom}}
          refreshControl={
            <ThemedRefreshControl
              refreshing={ratings.isRefreshing}
              onRefresh={ratings.refresh}
            />
          }
          onEndReached={ratings.loadMore}
          ListHeaderComponent={
            <>
              <HeroGradient>
                {user ? <ProfileSummary user={user} /> : <ProfileSkeleton />}
              </HeroGradient>
              {ratings.items.length > 0 && (
                <View style={styles.sectionLabel}>
                  <SectionLabel label={t('reviews.title')} />
                </View>
              )}
            </>
          }
          ListEmptyComponent={
            <ReviewListPlaceholder list={ratings} isOwnProfile={isOwnProfile} />
          }
          ListFooterComponent={
            <ListFooter
              isLoading={ratings.isLoadingMore}
              errorCode={hasPageError ? getErrorCode(ratings.error) : undefined}
              onRetry={ratings.hasMore ? ratings.loadMore : ratings.refresh}
            />
          }
        />
      ) : (
        <ErrorState code={getErrorCode(error)} onRetry={ratings.refresh} />
      )}
    </Screen>
  );
}

const createStyles = ({colors, spacing}: Theme) =>
  StyleSheet.create({
    header: {backgroundColor: colors.heroStart},
    sectionLabel: {padding: spacing.lg, paddingBottom: spacing.md},
  });

export default ProfileScreen;
