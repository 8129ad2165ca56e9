import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {SetCompletion} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import {getSetKey} from '../../utils/setCompletion';
import BottomSheet from '../shared/BottomSheet';
import Panel from '../shared/Panel';
import SectionLabel from '../shared/SectionLabel';
import SetProgress from './SetProgress';

/** A collection can span hundreds of sets, so the rest are in a virtualized list. */
const INLINE_SET_COUNT = 4;

interface SetsSectionProps {
  sets: SetCompletion[];
}

function SetsSection({sets}: SetsSectionProps) {
  const {t} = useTranslation('stats');
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openSet(set: SetCompletion) {
    setIsSheetVisible(false);
    navigation.navigate('MissingCards', {set});
  }

  return (
    <>
      <SectionLabel
        label={t('sets.title')}
        action={
          sets.length > INLINE_SET_COUNT
            ? {
                label: t('sets.showAll', {count: sets.length}),
                onPress: () => setIsSheetVisible(true),
              }
            : undefined
        }
      />
      <Panel style={styles.panel}>
        {sets.slice(0, INLINE_SET_COUNT).map(set => (
          <SetProgress
            key={getSetKey(set)}
            set={set}
            onPress={() => openSet(set)}
          />
        ))}
      </Panel>
      <BottomSheet
        layout="fill"
        title={t('sets.title')}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}>
        <FlashList
          data={sets}
          keyExtractor={getSetKey}
          renderItem={({item}) => (
            <SetProgress set={item} onPress={() => openSet(item)} />
          )}
          contentContainerStyle={styles.list}
        />
      </BottomSheet>
    </>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    panel: {paddingVertical: spacing.sm},
    list: {paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
  });

export default SetsSection;
