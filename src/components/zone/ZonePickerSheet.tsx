import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import AppText from '../shared/AppText';
import BottomSheet from '../shared/BottomSheet';
import SegmentedControl from '../shared/SegmentedControl';
import ZoneList, {type ZoneOptionsProps} from './ZoneList';
import ZoneMap from './ZoneMap';

interface ZonePickerSheetProps extends ZoneOptionsProps {
  isVisible: boolean;
  onSuggest: () => void;
  onClose: () => void;
}

function ZonePickerSheet({
  isVisible,
  onSuggest,
  onClose,
  ...optionsProps
}: ZonePickerSheetProps) {
  const {t} = useTranslation('zones');
  const styles = useThemedStyles(createStyles);
  const [viewMode, setViewMode] = useState<'list' | 'map'>('list');

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('picker.title')}
      layout="fill">
      <View style={styles.viewModes}>
        <SegmentedControl
          label={t('picker.viewMode')}
          options={[
            {
              value: 'list',
              label: t('picker.list'),
              icon: 'format-list-bulleted',
            },
            {value: 'map', label: t('picker.map'), icon: 'map-outline'},
          ]}
          value={viewMode}
          onChange={setViewMode}
        />
        {optionsProps.zones.some(zone => zone.placeRef.startsWith('osm:')) && (
          <AppText variant="metadata" color="secondary" align="right">
            {t('picker.openStreetMapCredit')}
          </AppText>
        )}
      </View>
      {viewMode === 'list' ? (
        <ZoneList {...optionsProps} onSuggest={onSuggest} />
      ) : (
        <ZoneMap {...optionsProps} />
      )}
    </BottomSheet>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    viewModes: {marginHorizontal: spacing.lg, gap: spacing.xs},
  });

export default ZonePickerSheet;
