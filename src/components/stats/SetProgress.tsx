import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {SetCompletion} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import {getCompletionPercent} from '../../utils/setCompletion';
import AppText from '../shared/AppText';
import Icon from '../shared/Icon';
import ProgressBar from '../shared/ProgressBar';
import Touchable from '../shared/Touchable';

interface SetProgressProps {
  set: SetCompletion;
  onPress?: () => void;
}

function SetProgress({set, onPress}: SetProgressProps) {
  const {t} = useTranslation(['stats', 'card']);
  const styles = useThemedStyles(createStyles);
  const percent = getCompletionPercent(set);
  const color = percent === 100 ? 'success' : 'accent';
  const label = t(set.isPartial ? 'sets.partialProgress' : 'sets.progress', {
    ...set,
    game: t(`card:games.${set.gameId}`),
  });

  const content = (
    <>
      <View style={styles.line}>
        <AppText variant="rowTitle" numberOfLines={2} style={styles.name}>
          {set.setName}
        </AppText>
        <AppText variant="metadata" color="secondary">
          {set.isPartial
            ? t('card:count', {count: set.ownedCount})
            : `${set.ownedCount}/${set.cardCount}`}
        </AppText>
        {!set.isPartial && (
          <AppText variant="secondaryStrong" color={color}>
            {t('percent', {value: percent})}
          </AppText>
        )}
        {onPress && <Icon name="chevron-right" size="sm" color="secondary" />}
      </View>
      {set.isPartial ? (
        <AppText variant="metadata" color="secondary">
          {t('sets.partial')}
        </AppText>
      ) : (
        <ProgressBar label={label} progress={percent / 100} color={color} />
      )}
    </>
  );

  return onPress ? (
    <Touchable aria-label={label} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const createStyles = ({sizes, spacing}: Theme) =>
  StyleSheet.create({
    row: {
      minHeight: sizes.touchTarget,
      gap: spacing.xs,
      paddingVertical: spacing.sm,
    },
    line: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
    name: {flex: 1},
  });

export default SetProgress;
