import {StackActions, useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useCardText} from '../../hooks/useCardText';
import {useFolderName} from '../../hooks/useFolderName';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import {getFolderKey} from '../../services/collection/browsing';
import type {CollectionItem} from '../../services/collection/types';
import {selectItems} from '../../store/collection/selectors';
import type {Theme} from '../../theme/theme';
import {getPrintingCode} from '../../utils/cardAttributes';
import {filterByCard} from '../../utils/printings';
import {joinDetails} from '../../utils/text';
import CardLine from '../card/CardLine';
import Badge from '../shared/Badge';
import Icon from '../shared/Icon';
import Panel from '../shared/Panel';
import SectionLabel from '../shared/SectionLabel';

interface OwnedCopiesProps {
  item: CollectionItem;
}

/** Every owned row of the same card, in any folder and printing. Hidden when `item` is the only one. */
function OwnedCopies({item}: OwnedCopiesProps) {
  const {t} = useTranslation(['cardDetail', 'collection']);
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);
  const {describeCopy} = useCardText();
  const getFolderName = useFolderName();
  const items = useAppSelector(selectItems);
  const copies = useMemo(
    () => filterByCard(items, item.card),
    [items, item.card],
  );

  if (copies.length <= 1) {
    return null;
  }
  const total = copies.reduce((sum, {quantity}) => sum + quantity, 0);
  const openCopy = (ownedCardId: string) =>
    navigation.dispatch(StackActions.replace('CardDetail', {ownedCardId}));

  return (
    <>
      <SectionLabel label={t('copies.title', {total})} />
      <Panel style={styles.list}>
        {copies.map(copy => (
          <CardLine
            key={copy.id}
            card={copy.card}
            finish={copy.finish}
            subtitle={[
              joinDetails([getPrintingCode(copy.card), describeCopy(copy)]),
              joinDetails([
                getFolderName(getFolderKey(copy.folderId)),
                copy.reservedQty > 0 && t('collection:reserved'),
              ]),
            ].join('\n')}
            onPress={copy.id === item.id ? undefined : () => openCopy(copy.id)}
            trailing={
              copy.id === item.id ? (
                <Badge tone="accent" label={t('copies.current')} />
              ) : (
                <Icon name="chevron-right" size="md" color="secondary" />
              )
            }
          />
        ))}
      </Panel>
    </>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({list: {gap: spacing.md}});

export default OwnedCopies;
