import {FlashList} from '@shopify/flash-list';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import ListingRow from '../../components/listings/ListingRow';
import AvatarMenu from '../../components/profile/AvatarMenu';
import BlockedNotice from '../../components/profile/BlockedNotice';
import ProfileError from '../../components/profile/ProfileError';
import ProfileListPlaceholder from '../../components/profile/ProfileListPlaceholder';
import ProfileSections from '../../components/profile/ProfileSections';
import ProfileSkeleton from '../../components/profile/ProfileSkeleton';
import ProfileSummary from '../../components/profile/ProfileSummary';
import ReviewRow from '../../components/profile/ReviewRow';
import ActionMenu from '../../components/shared/ActionMenu';
import ConfirmDialog from '../../components/shared/ConfirmDialog';
import HeroGradient from '../../components/shared/HeroGradient';
import IconButton from '../../components/shared/IconButton';
import ListFooter from '../../components/shared/ListFooter';
import Screen from '../../components/shared/Screen';
import ScreenHeader from '../../components/shared/ScreenHeader';
import ThemedRefreshControl from '../../components/shared/ThemedRefreshControl';
import {useAvatarEditor} from '../../hooks/useAvatarEditor';
import {useProfile} from '../../hooks/useProfile';
import {useSafetyActions} from '../../hooks/useSafetyActions';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {RootScreenProps} from '../../navigation/routes';
import {getErrorCode} from '../../services/apiError';
import type {Listing, Rating} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';

function isListing(item: Listing | Rating): item is Listing {
  return 'card' in item;
}

function ProfileScreen({navigation, route}: RootScreenProps<'Profile'>) {
  const {t} = useTranslation(['profile', 'settings', 'common']);
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const {user, isOwnProfile, isBlocked, error, section, setSection, list} =
    useProfile(route.params.userId);
  const safety = useSafetyActions({user, isBlocked});
  const avatarEditor = useAvatarEditor();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const openProfile = useCallback(
    (userId: string) => navigation.push('Profile', {userId}),
    [navigation],
  );
  const hasPageError =
    !isBlocked && list.status === 'ready' && list.error !== undefined;

  return (
    <Screen tone="hero">
      <View style={styles.header}>
        <ScreenHeader
          tone="hero"
          title={t('title')}
          actions={
            <>
              {isOwnProfile && (
                <IconButton
                  icon="cog-outline"
                  color="onHero"
                  label={t('settings:title')}
                  onPress={() => navigation.navigate('Settings')}
                />
              )}
              {safety.actions.length > 0 && (
                <IconButton
                  icon="dots-vertical"
                  color="onHero"
                  label={t('common:actions.more')}
                  onPress={() => setIsMenuVisible(true)}
                />
              )}
            </>
          }
        />
      </View>
      {error === undefined ? (
        <FlashList
          data={isBlocked ? [] : list.items}
          keyExtractor={item => item.id}
          getItemType={item => (isListing(item) ? 'listing' : 'rating')}
          renderItem={({item}) => (
            <View style={styles.row}>
              {isListing(item) ? (
                <ListingRow listing={item} />
              ) : (
                <ReviewRow rating={item} onRaterPress={openProfile} />
              )}
            </View>
          )}
          contentContainerStyle={{paddingBottom: insets.bottom}}
          maintainVisibleContentPosition={{disabled: true}}
          refreshControl={
            <ThemedRefreshControl
              refreshing={list.isRefreshing}
              onRefresh={list.refresh}
            />
          }
          onEndReached={list.loadMore}
          ListHeaderComponent={
            <>
              <HeroGradient>
                {user ? (
                  <ProfileSummary
                    user={user}
                    avatarEditor={isOwnProfile ? avatarEditor : undefined}
                  />
                ) : (
                  <ProfileSkeleton />
                )}
              </HeroGradient>
              {!isBlocked && (
                <ProfileSections
                  isOwnProfile={isOwnProfile}
                  section={section}
                  onChange={setSection}
                />
              )}
            </>
          }
          ListEmptyComponent={
            isBlocked && user ? (
              <BlockedNotice
                user={user}
                onUnblock={() => safety.openDialog('unblock', user)}
              />
            ) : (
              <ProfileListPlaceholder
                section={section}
                list={list}
                isOwnProfile={isOwnProfile}
              />
            )
          }
          ListFooterComponent={
            <ListFooter
              isLoading={list.isLoadingMore}
              errorCode={hasPageError ? getErrorCode(list.error) : undefined}
              onRetry={list.hasMore ? list.loadMore : list.refresh}
            />
          }
        />
      ) : (
        <ProfileError code={getErrorCode(error)} onRetry={list.refresh} />
      )}
      <ActionMenu
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        actions={safety.actions}
      />
      <AvatarMenu editor={avatarEditor} hasAvatar={Boolean(user?.avatarUrl)} />
      <ConfirmDialog {...safety.dialogProps} />
    </Screen>
  );
}

const createStyles = ({colors, spacing}: Theme) =>
  StyleSheet.create({
    header: {backgroundColor: colors.heroStart},
    row: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
  });

export default ProfileScreen;
