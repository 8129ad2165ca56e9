import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useImportUpload} from '../../hooks/useImportUpload';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import {GAME_ICONS, GAME_IDS} from '../../utils/cardAttributes';
import {MAX_IMPORT_MEGABYTES} from '../../utils/imports';
import AppText from '../shared/AppText';
import Banner from '../shared/Banner';
import Button from '../shared/Button';
import ConfirmDialog from '../shared/ConfirmDialog';
import ListRow from '../shared/ListRow';
import Panel from '../shared/Panel';
import SegmentedControl from '../shared/SegmentedControl';
import TextField from '../shared/TextField';
import ImportProgress from './ImportProgress';

const TEXT_LINE_COUNT = 6;

function SourcePanel() {
  const {t} = useTranslation(['importing', 'card', 'common']);
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);
  const [sourceType, setSourceType] = useState<'file' | 'text'>('file');
  const [text, setText] = useState('');
  const [uploadedText, setUploadedText] = useState('');
  const hasText = text.trim() !== '';
  const {dialogProps} = useDiscardGuard(hasText && text !== uploadedText);
  const {state, uploadSource, pickDocument, cancelUpload} = useImportUpload(
    (importId, source) => {
      setUploadedText(source.text ?? '');
      navigation.navigate('ImportPreview', {importId});
    },
  );

  function submitText() {
    Keyboard.dismiss();
    return uploadSource({text});
  }

  function renderContent() {
    const cancelButton = (
      <Button
        label={t('common:actions.cancel')}
        variant="text"
        onPress={cancelUpload}
      />
    );
    if (state.status === 'uploading') {
      return (
        <>
          <ImportProgress
            label={t(
              state.progress < 1 ? 'source.uploading' : 'source.reading',
            )}
            progress={state.progress}
          />
          {cancelButton}
        </>
      );
    }
    if (state.status === 'gameRequired') {
      return (
        <View>
          <AppText role="heading" variant="bodyStrong" align="center">
            {t('source.gameTitle')}
          </AppText>
          {GAME_IDS.map(game => (
            <ListRow
              key={game}
              hasDivider
              icon={GAME_ICONS[game]}
              title={t(`card:games.${game}`)}
              onPress={() => uploadSource({...state.source, game})}
            />
          ))}
          {cancelButton}
        </View>
      );
    }
    return (
      <>
        <SegmentedControl
          label={t('source.label')}
          options={[
            {value: 'file', label: t('source.file')},
            {value: 'text', label: t('source.text')},
          ]}
          value={sourceType}
          onChange={setSourceType}
        />
        {state.status === 'failed' && (
          <Banner tone="error" message={state.message} />
        )}
        {sourceType === 'file' ? (
          <>
            <Button
              label={t('source.pickFile')}
              icon="file-upload-outline"
              onPress={pickDocument}
            />
            <AppText variant="metadata" color="secondary" align="center">
              {t('source.fileHint', {megabytes: MAX_IMPORT_MEGABYTES})}
            </AppText>
          </>
        ) : (
          <>
            <TextField
              multiline
              numberOfLines={TEXT_LINE_COUNT}
              autoCorrect={false}
              autoCapitalize="none"
              label={t('source.textLabel')}
              hint={t('source.textHint')}
              placeholder={t('source.textPlaceholder')}
              value={text}
              onChangeText={setText}
            />
            <Button
              label={t('source.submitText')}
              isDisabled={!hasText}
              onPress={submitText}
            />
          </>
        )}
      </>
    );
  }

  return (
    <Panel style={styles.panel}>
      {renderContent()}
      <ConfirmDialog {...dialogProps} />
    </Panel>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({panel: {gap: spacing.md}});

export default SourcePanel;
