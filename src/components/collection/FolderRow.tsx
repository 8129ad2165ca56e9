import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useFolderName} from '../../hooks/useFolderName';
import {useSummaryText} from '../../hooks/useSummaryText';
import {useTheme} from '../../hooks/useTheme';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import {selectFolderSummary} from '../../store/collection/selectors';
import type {Theme} from '../../theme/theme';
import CardFan from '../card/CardFan';
import AppText from '../shared/AppText';
import Icon from '../shared/Icon';
import IconTile from '../shared/IconTile';
import Panel from '../shared/Panel';

interface FolderRowProps {
  folderKey: string;
}

function FolderRow({folderKey}: FolderRowProps) {
  const navigation = useNavigation();
  const {sizes} = useTheme();
  const styles = useThemedStyles(createStyles);
  const isCompact = useWindowDimensions().width < sizes.compactWidth;
  const name = useFolderName()(folderKey);
  const summary = useAppSelector(state =>
    selectFolderSummary(state, folderKey),
  );
  const {cardCountText, valueText, isValueStale} = useSummaryText(summary);
  const cards = summary.coverItems.map(item => item.card);

  return (
    <Panel
      accessibilityLabel={[name, cardCountText, valueText].join(', ')}
      onPress={() => navigation.navigate('Folder', {folderKey})}
      style={styles.row}>
      <View>
        <CardFan
          cards={cards}
          cardWidth={isCompact ? sizes.card.xs : sizes.card.sm}
        />
        {cards.length === 0 && (
          <View style={styles.placeholder}>
            <IconTile icon="folder-outline" tone="neutral" />
          </View>
        )}
      </View>
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {name}
        </AppText>
        <View style={styles.details}>
          <AppText variant="secondary" color="secondary">
            {cardCountText}
          </AppText>
          <AppText
            variant="secondaryStrong"
            color={isValueStale ? 'secondary' : 'text'}>
            {valueText}
          </AppText>
        </View>
      </View>
      <Icon name="chevron-right" size="md" color="secondary" />
    </Panel>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      marginHorizontal: spacing.lg,
      marginBottom: spacing.md,
      paddingVertical: spacing.sm,
      paddingHorizontal: spacing.sm,
    },
    placeholder: {
      ...StyleSheet.absoluteFill,
      alignItems: 'center',
      justifyContent: 'center',
    },
    text: {flex: 1, gap: spacing.xxs},
    details: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      columnGap: spacing.sm,
    },
  });

export default memo(FolderRow);
