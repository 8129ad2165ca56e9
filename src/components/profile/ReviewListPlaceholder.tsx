import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {PagedList} from '../../hooks/usePagedList';
import {getErrorCode} from '../../services/apiError';
import type {Rating} from '../../services/generatedApi';
import EmptyState from '../shared/EmptyState';
import ErrorState from '../shared/ErrorState';
import SkeletonList from '../shared/SkeletonList';

const SKELETON_ROW_COUNT = 3;

interface ReviewListPlaceholderProps {
  list: PagedList<Rating>;
  isOwnProfile: boolean;
}

/** The loading, error and empty states of the review list. */
function ReviewListPlaceholder({
  list,
  isOwnProfile,
}: ReviewListPlaceholderProps) {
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
  return (
    <EmptyState
      icon="star-outline"
      title={t('reviews.emptyTitle')}
      message={t(isOwnProfile ? 'reviews.emptyOwn' : 'reviews.emptyOther')}
      action={isOwnProfile ? exploreAction : undefined}
    />
  );
}

export default ReviewListPlaceholder;
