import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useImportText} from '../../hooks/useImportText';
import type {Import} from '../../services/generatedApi';
import ActionBar from '../shared/ActionBar';
import Button from '../shared/Button';
import ScreenScroll from '../shared/ScreenScroll';
import ImportHeading from './ImportHeading';
import StatusTotals from './StatusTotals';

interface ImportResultProps {
  summary: Import;
  onUndo: () => void;
  onOpenCollection: () => void;
}

function ImportResult({summary, onUndo, onOpenCollection}: ImportResultProps) {
  const {t} = useTranslation('importing');
  const {describeSource, getCountOptions} = useImportText();
  const isUndone = summary.state === 'undone';

  return (
    <>
      <ScreenScroll contentContainerStyle={styles.content}>
        {isUndone ? (
          <ImportHeading
            icon="undo"
            title={t('result.undone')}
            message={
              summary.keptQuantity > 0
                ? t('result.kept', getCountOptions(summary.keptQuantity))
                : t('result.allReverted')
            }
          />
        ) : (
          <ImportHeading
            icon="check"
            tone="success"
            title={t(
              'result.committed',
              getCountOptions(summary.matchedQuantity),
            )}
            message={describeSource(summary)}
          />
        )}
        <StatusTotals
          summary={summary}
          statuses={
            isUndone ? ['kept'] : ['unconfirmed', 'unresolved', 'skipped']
          }
        />
      </ScreenScroll>
      <ActionBar direction="column">
        <Button label={t('result.openCollection')} onPress={onOpenCollection} />
        {!isUndone && (
          <Button
            label={t('result.undo')}
            variant="destructiveText"
            onPress={onUndo}
          />
        )}
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, justifyContent: 'center'},
});

export default ImportResult;
