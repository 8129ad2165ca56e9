import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {
  CardLanguage,
  Condition,
  Finish,
} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import type {Tone} from '../../theme/tones';
import {getLanguageCode} from '../../utils/cardAttributes';
import {joinDetails} from '../../utils/text';
import Badge from '../shared/Badge';

const CONDITION_TONES: Record<Condition, Tone> = {
  M: 'success',
  NM: 'success',
  LP: 'neutral',
  MP: 'neutral',
  HP: 'error',
  DMG: 'error',
};

interface CardBadgesProps {
  condition: Condition;
  finish: Finish;
  language: CardLanguage;
  /** `compact` shows codes; `full` spells out their meaning. */
  variant?: 'compact' | 'full';
  /** Further badges, drawn last. */
  children?: ReactNode;
}

function CardBadges({
  condition,
  finish,
  language,
  variant = 'compact',
  children,
}: CardBadgesProps) {
  const {t} = useTranslation('card');
  const styles = useThemedStyles(createStyles);
  const isFull = variant === 'full';

  return (
    <View style={styles.row}>
      {isFull ? (
        <Badge
          label={joinDetails([condition, t(`conditions.${condition}`)])}
          tone={CONDITION_TONES[condition]}
        />
      ) : (
        <Badge label={condition} />
      )}
      {isFull && <Badge label={t(`cardmarket.${condition}`)} />}
      {finish === 'foil' && (
        <Badge
          label={t('foil')}
          tone="warning"
          icon={isFull ? 'shimmer' : undefined}
        />
      )}
      <Badge
        label={isFull ? t(`languages.${language}`) : getLanguageCode(language)}
      />
      {children}
    </View>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs},
  });

export default CardBadges;
