import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatters} from '../../hooks/useFormatters';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import {getFirstCardsBySet} from '../../services/collection/filters';
import type {CollectionItem} from '../../services/collection/types';
import type {Theme} from '../../theme/theme';
import {joinDetails} from '../../utils/text';
import AppText from '../shared/AppText';
import Icon from '../shared/Icon';
import IconButton from '../shared/IconButton';
import Touchable from '../shared/Touchable';

interface BinderFooterProps {
  pageIndex: number;
  pageCount: number;
  pageItems: CollectionItem[];
  onPageChange: (pageIndex: number) => void;
  onPositionPress: () => void;
}

function BinderFooter({
  pageIndex,
  pageCount,
  pageItems,
  onPageChange,
  onPositionPress,
}: BinderFooterProps) {
  const {t} = useTranslation('collection');
  const formatters = useFormatters();
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.footer}>
      <IconButton
        icon="chevron-left"
        color="text"
        label={t('binder.previous')}
        isDisabled={pageIndex === 0}
        onPress={() => onPageChange(pageIndex - 1)}
      />
      <Touchable
        accessibilityHint={t('binder.goToSet')}
        onPress={onPositionPress}
        style={styles.position}>
        <View style={styles.line}>
          <AppText variant="secondaryStrong">
            {t('binder.position', {
              page: formatters.formatNumber(pageIndex + 1),
              pageCount: formatters.formatNumber(pageCount),
            })}
          </AppText>
          <Icon name="menu-down" size="md" color="secondary" />
        </View>
        <AppText
          variant="metadata"
          color="secondary"
          align="center"
          numberOfLines={1}>
          {joinDetails(getFirstCardsBySet(pageItems).map(card => card.setName))}
        </AppText>
      </Touchable>
      <IconButton
        icon="chevron-right"
        color="text"
        label={t('binder.next')}
        isDisabled={pageIndex === pageCount - 1}
        onPress={() => onPageChange(pageIndex + 1)}
      />
    </View>
  );
}

const createStyles = ({sizes, spacing}: Theme) =>
  StyleSheet.create({
    footer: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: spacing.sm,
      paddingBottom: spacing.xs,
    },
    position: {flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center'},
    line: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
    },
  });

export default BinderFooter;
