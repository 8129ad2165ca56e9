import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {PagedList} from '../../hooks/usePagedList';
import type {ProfileSection} from '../../hooks/useProfile';
import {getErrorCode} from '../../services/apiError';
import EmptyState from '../shared/EmptyState';
import ErrorState from '../shared/ErrorState';
import SkeletonList from '../shared/SkeletonList';

const SKELETON_ROW_COUNT = 3;

interface ProfileListPlaceholderProps {
  section: ProfileSection;
  list: PagedList<unknown>;
  isOwnProfile: boolean;
}

/** The loading, error and empty states of a profile's listings or reviews. */
function ProfileListPlaceholder({
  section,
  list,
  isOwnProfile,
}: ProfileListPlaceholderProps) {
  const {t} = useTranslation('profile');
  const navigation = useNavigation();
  const exploreAction = {
    label: t('reviews.explore'),
    onPress: () =>
      navigation.navigate('Tabs', {screen: 'Explore'}, {pop: true}),
  };

  if (list.status === 'loading') {
    return <SkeletonList rowCount={SKELETON_ROW_COUNT} />;
  }
  if (list.status === 'error') {
    return (
      <ErrorState code={getErrorCode(list.error)} onRetry={list.refresh} />
    );
  }
  if (section === 'listings') {
    return (
      <EmptyState
        icon="tag-multiple-outline"
        title={t('listings.emptyTitle')}
        message={t('listings.emptyMessage')}
        action={exploreAction}
      />
    );
  }
  return (
    <EmptyState
      icon="star-outline"
      title={t('reviews.emptyTitle')}
      message={t(isOwnProfile ? 'reviews.emptyOwn' : 'reviews.emptyOther')}
      action={isOwnProfile ? exploreAction : undefined}
    />
  );
}

export default ProfileListPlaceholder;
