import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCardText} from '../../hooks/useCardText';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import type {DraftItem} from '../../utils/offerDraft';
import AppText from '../shared/AppText';
import Icon from '../shared/Icon';
import Panel from '../shared/Panel';
import SectionLabel from '../shared/SectionLabel';
import Touchable from '../shared/Touchable';
import OfferItemLine from './OfferItemLine';

interface SidePanelProps {
  label: string;
  addLabel: string;
  items: DraftItem[];
  getMaxQuantity: (item: DraftItem) => number;
  onAdd: () => void;
  onEdit: (ownedCardId: string) => void;
  /** Rendered below the cards. */
  children: ReactNode;
}

function SidePanel({
  label,
  addLabel,
  items,
  getMaxQuantity,
  onAdd,
  onEdit,
  children,
}: SidePanelProps) {
  const {t} = useTranslation(['offer', 'errors']);
  const styles = useThemedStyles(createStyles);
  const {describeCopy} = useCardText();

  return (
    <Panel style={styles.panel}>
      <SectionLabel
        label={label}
        action={{label: addLabel, icon: 'plus', onPress: onAdd}}
      />
      <View style={styles.rows}>
        {items.map(item => (
          <Touchable
            key={item.ownedCardId}
            accessibilityHint={t('item.editHint')}
            onPress={() => onEdit(item.ownedCardId)}>
            <OfferItemLine
              item={item}
              subtitle={describeCopy(item)}
              trailing={
                <Icon name="chevron-right" size="md" color="secondary" />
              }
            />
            {item.quantity > getMaxQuantity(item) && (
              <AppText variant="metadata" color="error" style={styles.error}>
                {t('errors:insufficient_quantity')}
              </AppText>
            )}
          </Touchable>
        ))}
        {children}
      </View>
    </Panel>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    panel: {paddingTop: 0},
    rows: {gap: spacing.sm},
    error: {marginTop: spacing.xs},
  });

export default SidePanel;
