import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useImportText} from '../../hooks/useImportText';
import {useProAction} from '../../hooks/useProAction';
import type {ImportFolder} from '../../services/generatedApi';
import {joinDetails} from '../../utils/text';
import Badge from '../shared/Badge';
import Banner from '../shared/Banner';
import Button from '../shared/Button';
import ListRow from '../shared/ListRow';
import Panel from '../shared/Panel';
import ImportSection from './ImportSection';

const COLLAPSED_FOLDER_COUNT = 8;
const DESTINATION_TONES = {
  existing: 'neutral',
  created: 'accent',
  unfiled: 'warning',
} as const;

interface FoldersSectionProps {
  folders: ImportFolder[];
  /** Called after the user buys Pro, which changes the destinations. */
  onUpgraded: () => void;
}

function FoldersSection({folders, onUpgraded}: FoldersSectionProps) {
  const {t} = useTranslation('importing');
  const {formatCardCount} = useImportText();
  const {openGoPro} = useProAction(onUpgraded, 'folders');
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleFolders = isExpanded
    ? folders
    : folders.slice(0, COLLAPSED_FOLDER_COUNT);
  const unfiledCount = folders.filter(
    ({destination}) => destination === 'unfiled',
  ).length;

  if (folders.length === 0) {
    return null;
  }
  return (
    <ImportSection label={t('folders.title')}>
      {unfiledCount > 0 && (
        <Banner
          message={t('folders.overLimit', {count: unfiledCount})}
          action={{label: t('folders.openPro'), onPress: () => openGoPro()}}
        />
      )}
      <Panel padding="none">
        {visibleFolders.map(
          ({sourceName, name, quantity, destination}, index) => (
            <ListRow
              key={sourceName}
              icon="folder-outline"
              title={name}
              subtitle={joinDetails([
                formatCardCount(quantity),
                name !== sourceName &&
                  t('folders.shortened', {name: sourceName}),
              ])}
              trailing={
                <View>
                  <Badge
                    label={t(`folders.${destination}`)}
                    tone={DESTINATION_TONES[destination]}
                  />
                </View>
              }
              hasDivider={index < visibleFolders.length - 1}
            />
          ),
        )}
      </Panel>
      {visibleFolders.length < folders.length && (
        <Button
          label={t('folders.showAll', {count: folders.length})}
          variant="text"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ImportSection>
  );
}

export default FoldersSection;
