import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCardText} from '../../hooks/useCardText';
import {useImportText} from '../../hooks/useImportText';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {CatalogCard, ImportRow} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import {joinDetails} from '../../utils/text';
import CardLine from '../card/CardLine';
import AppText from '../shared/AppText';
import Button from '../shared/Button';
import Panel from '../shared/Panel';

interface ImportRowPanelProps {
  row: ImportRow;
  isEditable: boolean;
  isPending: boolean;
  onSearch: () => void;
  /** Without `card`, skips the row. */
  onCorrect: (card?: CatalogCard) => void;
}

function ImportRowPanel({
  row,
  isEditable,
  isPending,
  onSearch,
  onCorrect,
}: ImportRowPanelProps) {
  const {t} = useTranslation('importing');
  const styles = useThemedStyles(createStyles);
  const {describePrinting} = useCardText();
  const {formatCardCount} = useImportText();
  const {card, cause, status} = row;
  const buttonProps = {size: 'compact', isDisabled: isPending} as const;

  return (
    <Panel style={styles.panel}>
      <View>
        <AppText variant="metadata" color="secondary" numberOfLines={2}>
          {joinDetails([
            t('rows.line', {line: row.line}),
            formatCardCount(row.quantity),
            row.printing,
          ])}
        </AppText>
        <AppText variant="rowTitle" numberOfLines={2}>
          {row.name || t('rows.unnamed')}
        </AppText>
        {cause !== null && (
          <AppText
            variant="secondary"
            color={status === 'unresolved' ? 'error' : 'secondary'}
            numberOfLines={3}>
            {t(`causes.${cause}`, {value: row.invalidValue})}
          </AppText>
        )}
      </View>
      {card !== null && (
        <CardLine card={card} subtitle={describePrinting(card)} />
      )}
      {isEditable && (
        <View style={styles.actions}>
          {card !== null && status !== 'matched' && (
            <Button
              {...buttonProps}
              label={t('rows.confirm')}
              variant="tinted"
              onPress={() => onCorrect(card)}
            />
          )}
          <Button
            {...buttonProps}
            label={t(card === null ? 'rows.search' : 'rows.change')}
            variant={card === null ? 'tinted' : 'text'}
            onPress={onSearch}
          />
          {status !== 'skipped' && (
            <Button
              {...buttonProps}
              label={t('rows.skip')}
              variant="text"
              onPress={() => onCorrect()}
            />
          )}
        </View>
      )}
    </Panel>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    panel: {gap: spacing.sm},
    actions: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl},
  });

export default ImportRowPanel;
