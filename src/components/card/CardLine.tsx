import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useCardText} from '../../hooks/useCardText';
import {useTheme} from '../../hooks/useTheme';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Finish} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import AppText from '../shared/AppText';
import Touchable from '../shared/Touchable';
import CardImage, {type CardImageData} from './CardImage';

interface CardLineProps {
  card: CardImageData;
  subtitle?: string;
  finish?: Finish;
  size?: 'sm' | 'md';
  trailing?: ReactNode;
  /** Applies to the thumbnail and the text, so `trailing` can hold its own controls. */
  onPress?: () => void;
  /** Shown under the subtitle. */
  children?: ReactNode;
}

function CardLine({
  card,
  subtitle,
  finish,
  size = 'sm',
  trailing,
  onPress,
  children,
}: CardLineProps) {
  const {sizes} = useTheme();
  const styles = useThemedStyles(createStyles);
  const {getCardName} = useCardText();

  const content = (
    <>
      <CardImage card={card} finish={finish} width={sizes.card[size]} />
      <View style={styles.text}>
        <AppText variant="rowTitle" numberOfLines={2}>
          {getCardName(card)}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="metadata" color="secondary" numberOfLines={3}>
            {subtitle}
          </AppText>
        )}
        {children && <View style={styles.details}>{children}</View>}
      </View>
    </>
  );

  return (
    <View style={styles.line}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    line: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
    content: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
    },
    text: {flex: 1, gap: spacing.xxs},
    details: {gap: spacing.xs, marginTop: spacing.xxs},
  });

export default CardLine;
