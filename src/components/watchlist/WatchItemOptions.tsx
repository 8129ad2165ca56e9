import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, Switch, View} from 'react-native';
import {useCardText} from '../../hooks/useCardText';
import {useTheme} from '../../hooks/useTheme';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {WatchItem, WatchOptions} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import Chip from '../shared/Chip';
import Icon from '../shared/Icon';
import PickerSheet from '../shared/PickerSheet';

interface WatchItemOptionsProps {
  item: WatchItem;
  onChange: (changes: Partial<WatchOptions>) => void;
}

function WatchItemOptions({item, onChange}: WatchItemOptionsProps) {
  const {card, alertsOn, isPrintingPinned} = item;
  const {t} = useTranslation('watchlist');
  const {colors} = useTheme();
  const styles = useThemedStyles(createStyles);
  const {describePrinting, getCardName} = useCardText();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const name = getCardName(card);
  const printing = isPrintingPinned ? 'thisPrinting' : 'anyPrinting';
  const printingLabel = t(`item.${printing}`);

  return (
    <View style={styles.options}>
      <Chip
        hasMenu
        label={printingLabel}
        accessibilityLabel={t('item.printingLabel', {
          name,
          value: printingLabel,
        })}
        onPress={() => setIsPickerVisible(true)}
      />
      <View style={styles.alerts}>
        <Icon
          name={alertsOn ? 'bell-ring' : 'bell-off-outline'}
          size="md"
          color={alertsOn ? 'accent' : 'secondary'}
        />
        <Switch
          aria-label={t('item.alertsLabel', {name})}
          value={alertsOn}
          onValueChange={value => onChange({alertsOn: value})}
          trackColor={{false: colors.outline, true: colors.accent}}
          thumbColor={colors.switchThumb}
        />
      </View>
      <PickerSheet
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        title={t('item.printingTitle')}
        options={[
          {
            value: 'anyPrinting',
            label: t('item.anyPrinting'),
            description: t('item.anyPrintingHint'),
          },
          {
            value: 'thisPrinting',
            label: t('item.thisPrinting'),
            description: describePrinting(card),
          },
        ]}
        value={printing}
        onSelect={value =>
          onChange({isPrintingPinned: value === 'thisPrinting'})
        }
      />
    </View>
  );
}

const createStyles = ({colors, spacing}: Theme) =>
  StyleSheet.create({
    options: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xxs,
      borderTopColor: colors.border,
      borderTopWidth: StyleSheet.hairlineWidth,
    },
    alerts: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  });

export default WatchItemOptions;
