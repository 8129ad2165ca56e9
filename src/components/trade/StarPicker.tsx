import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {usePlatform} from '../../hooks/usePlatform';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import AppText from '../shared/AppText';
import Icon from '../shared/Icon';
import Touchable from '../shared/Touchable';

const STAR_COUNTS = [1, 2, 3, 4, 5] as const;

/** 0 until the user chooses. */
export type StarCount = 0 | (typeof STAR_COUNTS)[number];

interface StarPickerProps {
  value: StarCount;
  error?: string;
  onChange: (value: StarCount) => void;
}

function StarPicker({value, error, onChange}: StarPickerProps) {
  const {t} = useTranslation('trade');
  const styles = useThemedStyles(createStyles);
  const {haptics} = usePlatform();

  function selectStars(count: StarCount) {
    haptics.triggerFeedback('selection');
    onChange(count);
  }

  return (
    <View style={styles.picker}>
      <View
        role="radiogroup"
        aria-label={t('rate.starsLabel')}
        style={styles.stars}>
        {STAR_COUNTS.map(count => (
          <Touchable
            key={count}
            role="radio"
            aria-label={t('rate.stars', {count})}
            aria-checked={count === value}
            onPress={() => selectStars(count)}>
            <Icon
              name={count <= value ? 'star' : 'star-outline'}
              size="xxl"
              color={count <= value ? 'star' : 'outline'}
            />
          </Touchable>
        ))}
      </View>
      <AppText
        aria-live="polite"
        variant="secondaryStrong"
        color={error ? 'error' : 'secondary'}>
        {error ?? t(`rate.meanings.${value}`)}
      </AppText>
    </View>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    picker: {
      alignItems: 'center',
      gap: spacing.xs,
      paddingVertical: spacing.sm,
    },
    stars: {flexDirection: 'row', gap: spacing.sm},
  });

export default StarPicker;
