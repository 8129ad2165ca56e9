import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useIsOnline} from '../../hooks/useIsOnline';
import type {OfferForm} from '../../hooks/useOfferForm';
import {
  type OfferSender,
  useOfferSubmission,
} from '../../hooks/useOfferSubmission';
import type {PublicUser, Trade} from '../../services/generatedApi';
import ActionBar from '../shared/ActionBar';
import Banner from '../shared/Banner';
import Button from '../shared/Button';
import ConfirmDialog from '../shared/ConfirmDialog';
import ScreenScroll from '../shared/ScreenScroll';
import OfferBalance from '../trade/OfferBalance';
import MeetupPanel from './MeetupPanel';
import OfferSides from './OfferSides';

interface OfferEditorProps {
  form: OfferForm;
  partner: PublicUser;
  /** Scrolls with the terms, above them. */
  header?: ReactNode;
  submitLabel: string;
  /** Explains why the offer cannot be sent, and disables sending. */
  blockingNotice?: ReactNode;
  sendOffer: OfferSender;
  onSent: (trade: Trade) => void;
}

function OfferEditor({
  form,
  partner,
  header,
  submitLabel,
  blockingNotice,
  sendOffer,
  onSent,
}: OfferEditorProps) {
  const {t} = useTranslation('offer');
  const isOnline = useIsOnline();
  const {dialogProps, allowLeaving} = useDiscardGuard(form.isDirty);
  const {submitOffer, isSending, errorMessage} = useOfferSubmission(
    form,
    sendOffer,
    trade => {
      allowLeaving();
      onSent(trade);
    },
  );
  const {balancingCash, draft, safeZones} = form;
  const isZoneLoading =
    draft.safeZone === null && !safeZones.zones && safeZones.errorCode === null;

  return (
    <>
      <ScreenScroll style={isSending && styles.locked}>
        {header}
        <OfferSides form={form} partner={partner} />
        <MeetupPanel form={form} partner={partner} />
      </ScreenScroll>
      <ActionBar>
        {blockingNotice ??
          (errorMessage !== null && (
            <Banner tone="error" message={errorMessage} />
          ))}
        <OfferBalance value={form.value}>
          {balancingCash !== undefined && !isSending && (
            <Button
              variant="text"
              size="compact"
              label={t('cash.balance')}
              onPress={() => form.setCash(balancingCash)}
            />
          )}
        </OfferBalance>
        <Button
          label={submitLabel}
          isDisabled={
            blockingNotice !== undefined || !isOnline || isZoneLoading
          }
          onPress={submitOffer}
        />
      </ActionBar>
      <ConfirmDialog {...dialogProps} />
    </>
  );
}

// An edit made during the request would not be part of the offer.
const styles = StyleSheet.create({locked: {pointerEvents: 'none'}});

export default OfferEditor;
