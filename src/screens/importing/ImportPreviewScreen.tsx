import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ImportProgress from '../../components/importing/ImportProgress';
import ImportResult from '../../components/importing/ImportResult';
import ImportReview from '../../components/importing/ImportReview';
import ConfirmDialog from '../../components/shared/ConfirmDialog';
import ErrorState from '../../components/shared/ErrorState';
import Screen from '../../components/shared/Screen';
import ScreenHeader from '../../components/shared/ScreenHeader';
import SkeletonList from '../../components/shared/SkeletonList';
import {useImportOperation} from '../../hooks/useImportOperation';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {RootScreenProps} from '../../navigation/routes';
import {getErrorCode} from '../../services/apiError';
import {
  useGetImportQuery,
  type ImportDefaults,
} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';

const INITIAL_DEFAULTS: Required<ImportDefaults> = {
  condition: 'NM',
  language: 'en',
};
const STEP_PROGRESS = {flush: 0.1, commit: 0.4, undo: 0.4, sync: 0.8};

function ImportPreviewScreen({
  navigation,
  route,
}: RootScreenProps<'ImportPreview'>) {
  const {importId} = route.params;
  const {t} = useTranslation(['importing', 'common']);
  const styles = useThemedStyles(createStyles);
  const {
    currentData: summary,
    error,
    isFetching,
    refetch,
  } = useGetImportQuery({id: importId});
  const {step, runOperation} = useImportOperation(importId);
  const [defaults, setDefaults] = useState(INITIAL_DEFAULTS);
  const [isUndoDialogVisible, setIsUndoDialogVisible] = useState(false);

  function confirmUndo() {
    setIsUndoDialogVisible(false);
    runOperation({type: 'undo'});
  }

  function renderContent() {
    if (step !== null) {
      return (
        <View style={styles.progress}>
          <ImportProgress
            label={t(`steps.${step}`)}
            progress={STEP_PROGRESS[step]}
          />
        </View>
      );
    }
    if (summary === undefined) {
      return error && !isFetching ? (
        <ErrorState code={getErrorCode(error)} onRetry={refetch} />
      ) : (
        <SkeletonList />
      );
    }
    return summary.state === 'preview' ? (
      <ImportReview
        summary={summary}
        defaults={defaults}
        onDefaultsChange={setDefaults}
        onUpgraded={refetch}
        onCommit={() => runOperation({type: 'commit', defaults})}
      />
    ) : (
      <ImportResult
        summary={summary}
        onUndo={() => setIsUndoDialogVisible(true)}
        onOpenCollection={() =>
          navigation.popTo('Tabs', {screen: 'Collection'})
        }
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('preview.title')} />
      {renderContent()}
      <ConfirmDialog
        isDestructive
        isVisible={isUndoDialogVisible}
        title={t('result.undoTitle')}
        message={t('result.undoMessage')}
        confirmLabel={t('common:actions.undo')}
        onConfirm={confirmUndo}
        onCancel={() => setIsUndoDialogVisible(false)}
      />
    </Screen>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    progress: {flex: 1, justifyContent: 'center', padding: spacing.xxl},
  });

export default ImportPreviewScreen;
