import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useZoneSuggestionForm} from '../../hooks/useZoneSuggestionForm';
import PositionPicker from '../map/PositionPicker';
import AppText from '../shared/AppText';
import Banner from '../shared/Banner';
import BottomSheet from '../shared/BottomSheet';
import Button from '../shared/Button';
import EmptyState from '../shared/EmptyState';
import ZoneSuggestionFields from './ZoneSuggestionFields';

interface ZoneSuggestionSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

/** The map and the fields are separate steps, so that the keyboard covers neither. Closing keeps unsent input. */
function ZoneSuggestionSheet({isVisible, onClose}: ZoneSuggestionSheetProps) {
  const {t} = useTranslation(['zones', 'common']);
  const [step, setStep] = useState<'position' | 'details' | 'sent'>('position');
  const form = useZoneSuggestionForm(() => setStep('sent'));

  function closeConfirmation() {
    onClose();
    setStep('position');
  }

  return (
    <>
      <BottomSheet
        isVisible={isVisible && step === 'position'}
        onClose={onClose}
        title={t('suggestion.open')}
        layout="fill"
        footer={
          <>
            <AppText variant="secondary" color="secondary" align="center">
              {form.isPositionPrecise
                ? t('suggestion.positionHint')
                : t('suggestion.zoomHint')}
            </AppText>
            <Button
              label={t('suggestion.confirmPosition')}
              isDisabled={!form.isPositionPrecise}
              onPress={() => setStep('details')}
            />
          </>
        }>
        <PositionPicker
          viewport={form.values.viewport}
          onViewportChange={viewport => form.updateValues({viewport})}
        />
      </BottomSheet>
      <BottomSheet
        isVisible={isVisible && step === 'details'}
        onClose={onClose}
        title={t('suggestion.open')}
        footer={
          <>
            {form.requestError !== null && (
              <Banner tone="error" message={form.requestError} />
            )}
            <Button label={t('suggestion.submit')} onPress={form.submitForm} />
            <Button
              label={t('suggestion.changePosition')}
              variant="text"
              onPress={() => setStep('position')}
            />
          </>
        }>
        <ZoneSuggestionFields form={form} />
      </BottomSheet>
      <BottomSheet
        isVisible={isVisible && step === 'sent'}
        onClose={closeConfirmation}
        footer={
          <Button
            label={t('common:actions.done')}
            onPress={closeConfirmation}
          />
        }>
        <EmptyState
          icon="map-marker-check-outline"
          tone="success"
          title={t('suggestion.sentTitle')}
          message={t('suggestion.sentMessage')}
        />
      </BottomSheet>
    </>
  );
}

export default ZoneSuggestionSheet;
