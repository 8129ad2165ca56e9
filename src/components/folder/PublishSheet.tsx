import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useBatchPublish} from '../../hooks/useBatchPublish';
import type {CollectionItem} from '../../services/collection/types';
import type {BatchTerms} from '../../store/listings/publishCards';
import Footnote from '../explore/Footnote';
import ListingModeField from '../explore/ListingModeField';
import AppText from '../shared/AppText';
import BottomSheet from '../shared/BottomSheet';
import Button from '../shared/Button';
import FormField from '../shared/FormField';
import ProgressBar from '../shared/ProgressBar';
import SegmentedControl from '../shared/SegmentedControl';
import PublishSummary from './PublishSummary';

interface PublishSheetProps {
  isVisible: boolean;
  items: CollectionItem[];
  /** Receives the cards that were neither published nor skipped. */
  onClose: (remainingItems: CollectionItem[]) => void;
}

function PublishSheet({isVisible, items, onClose}: PublishSheetProps) {
  const {t} = useTranslation(['market', 'common']);
  const isFocused = useIsFocused();
  const {state, startBatch, stopBatch, resetBatch} = useBatchPublish();
  const [terms, setTerms] = useState<BatchTerms>({
    mode: 'either',
    priceSource: 'reference',
  });
  const title = t('batch.title', {count: items.length});
  // The sheet is a native modal, which would cover Go Pro.
  const sheetProps = {title, isVisible: isVisible && isFocused};

  if (state.status === 'running') {
    const {processedCount, totalCount} = state;
    const label = t('batch.progress', {processedCount, totalCount});
    return (
      <BottomSheet
        {...sheetProps}
        onClose={stopBatch}
        footer={
          <Button
            key="stop"
            variant="secondary"
            label={t('batch.stop')}
            onPress={stopBatch}
          />
        }>
        <AppText aria-live="polite">{label}</AppText>
        <ProgressBar label={label} progress={processedCount / totalCount} />
      </BottomSheet>
    );
  }

  if (state.status === 'finished') {
    const closeReport = () => {
      resetBatch();
      onClose(state.report.remainingItems);
    };
    return (
      <BottomSheet
        {...sheetProps}
        onClose={closeReport}
        footer={
          <Button label={t('common:actions.done')} onPress={closeReport} />
        }>
        <PublishSummary report={state.report} />
      </BottomSheet>
    );
  }

  return (
    <BottomSheet
      {...sheetProps}
      onClose={() => onClose(items)}
      footer={
        <Button
          key="submit"
          label={title}
          onPress={() => startBatch(items, terms)}
        />
      }>
      <ListingModeField
        mode={terms.mode}
        onChange={mode => setTerms({...terms, mode})}
      />
      <FormField
        label={t('publish.askPrice')}
        hint={
          terms.priceSource === 'reference'
            ? t('batch.referenceHint')
            : undefined
        }>
        <SegmentedControl
          label={t('publish.askPrice')}
          options={[
            {value: 'reference', label: t('batch.referencePrice')},
            {value: 'none', label: t('openToOffers')},
          ]}
          value={terms.priceSource}
          onChange={priceSource => setTerms({...terms, priceSource})}
        />
      </FormField>
      <AppText variant="secondary" color="secondary">
        {t('batch.explanation')}
      </AppText>
      <Footnote icon="shield-lock" text={t('publish.privacy')} />
    </BottomSheet>
  );
}

export default PublishSheet;
