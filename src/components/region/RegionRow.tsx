import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Region} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import {joinDetails} from '../../utils/text';
import ActionMenu from '../shared/ActionMenu';
import ConfirmDialog from '../shared/ConfirmDialog';
import IconButton from '../shared/IconButton';
import IconTile from '../shared/IconTile';
import ListRow from '../shared/ListRow';

interface RegionRowProps {
  region: Region;
  isHome: boolean;
  isSelected?: boolean;
  isDisabled: boolean;
  onPress: () => void;
  onEdit: () => void;
  onSetHome: () => void;
  onDelete: () => void;
}

function RegionRow({
  region,
  isHome,
  isSelected,
  isDisabled,
  onPress,
  onEdit,
  onSetHome,
  onDelete,
}: RegionRowProps) {
  const {t} = useTranslation(['map', 'common']);
  const styles = useThemedStyles(createStyles);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [isDeletionVisible, setIsDeletionVisible] = useState(false);
  const {name, radiusKm} = region;

  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <ListRow
          leading={
            <IconTile
              icon={isHome ? 'home-map-marker' : 'map-marker-radius-outline'}
              tone="accent"
            />
          }
          title={name}
          subtitle={joinDetails([
            t('regions.radius', {radiusKm}),
            ...(isHome ? [t('regions.home')] : []),
          ])}
          trailing={null}
          isSelected={isSelected}
          isDisabled={isDisabled}
          onPress={onPress}
        />
      </View>
      <IconButton
        icon={isHome ? 'pencil-outline' : 'dots-horizontal'}
        color="secondary"
        label={t(isHome ? 'regions.edit' : 'regions.options', {name})}
        isDisabled={isDisabled}
        onPress={isHome ? onEdit : () => setIsMenuVisible(true)}
      />
      <ActionMenu
        title={name}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        actions={[
          {
            label: t('common:actions.edit'),
            icon: 'pencil-outline',
            onPress: onEdit,
          },
          {
            label: t('regions.setHome'),
            icon: 'home-map-marker',
            onPress: onSetHome,
          },
          {
            label: t('common:actions.delete'),
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: () => setIsDeletionVisible(true),
          },
        ]}
      />
      <ConfirmDialog
        isDestructive
        isVisible={isDeletionVisible}
        title={t('regions.deleteTitle', {name})}
        message={t('regions.deleteMessage')}
        confirmLabel={t('regions.deleteConfirm')}
        onCancel={() => setIsDeletionVisible(false)}
        onConfirm={() => {
          setIsDeletionVisible(false);
          onDelete();
        }}
      />
    </View>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm},
    summary: {flex: 1},
  });

export default RegionRow;
