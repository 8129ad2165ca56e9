import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import type {ExploreFilters} from '../../hooks/useMapPins';
import {usePagedList} from '../../hooks/usePagedList';
import {useTheme} from '../../hooks/useTheme';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {MapPin} from '../../services/generatedApi';
import {useExplorePagesInfiniteQuery} from '../../services/pagedApi';
import type {Theme} from '../../theme/theme';
import AppText from '../shared/AppText';
import Banner from '../shared/Banner';
import IconButton from '../shared/IconButton';
import SkeletonList from '../shared/SkeletonList';
import SlideUp from '../shared/SlideUp';
import ListingPreview from './ListingPreview';

interface PinPreviewProps {
  pin: MapPin;
  filters: ExploreFilters;
  onClose: () => void;
}

/** A carousel of the listings at one position of the map. */
function PinPreview({
  pin: {lat, lng, count},
  filters,
  onClose,
}: PinPreviewProps) {
  const {t} = useTranslation(['map', 'common']);
  const {sizes, spacing} = useTheme();
  const styles = useThemedStyles(createStyles);
  const getErrorMessage = useErrorMessage();
  const {width: windowWidth} = useWindowDimensions();
  const pages = useExplorePagesInfiniteQuery(
    {...filters, lat, lng},
    {refetchOnMountOrArgChange: true},
  );
  const list = usePagedList(pages);
  // Narrower when there are several, so that the next one shows at the edge.
  const itemWidth =
    count > 1
      ? Math.min(sizes.mapPreviewWidth, windowWidth - spacing.xxxl - spacing.lg)
      : windowWidth - 2 * spacing.lg;

  return (
    <SlideUp style={styles.panel}>
      <View style={styles.header}>
        <AppText role="heading" variant="bodyStrong" style={styles.title}>
          {t('preview.title', {count})}
        </AppText>
        <IconButton
          icon="close"
          color="secondary"
          label={t('common:actions.close')}
          onPress={onClose}
        />
      </View>
      {list.status === 'loading' && <SkeletonList rowCount={1} />}
      {list.error !== undefined && (
        <Banner
          variant="strip"
          message={getErrorMessage(list.error)}
          action={{
            label: t('common:actions.retry'),
            onPress: pages.isFetchNextPageError ? list.loadMore : list.refresh,
          }}
        />
      )}
      {list.status === 'ready' && (
        <FlatList
          horizontal
          data={list.items}
          keyExtractor={listing => listing.id}
          renderItem={({item}) => (
            <ListingPreview listing={item} width={itemWidth} />
          )}
          ListEmptyComponent={
            <AppText color="secondary">{t('preview.empty')}</AppText>
          }
          contentContainerStyle={styles.items}
          snapToInterval={itemWidth + spacing.sm}
          decelerationRate="fast"
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          onEndReached={list.error === undefined ? list.loadMore : undefined}
        />
      )}
    </SlideUp>
  );
}

const createStyles = ({colors, radii, shadows, spacing}: Theme) =>
  StyleSheet.create({
    // In the layout flow, so that it never covers the map provider's logo.
    panel: {
      zIndex: 1,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.surface,
      boxShadow: shadows.floating,
    },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.lg,
      paddingRight: spacing.xs,
    },
    title: {flex: 1},
    items: {
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.xxs,
      paddingBottom: spacing.md,
    },
  });

export default PinPreview;
