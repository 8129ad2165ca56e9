import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {OfferForm} from '../../hooks/useOfferForm';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {PublicUser} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import Panel from '../shared/Panel';
import SectionLabel from '../shared/SectionLabel';
import TimeSlots from './TimeSlots';
import ZoneField from './ZoneField';

interface MeetupPanelProps {
  form: OfferForm;
  partner: PublicUser;
}

function MeetupPanel({form, partner}: MeetupPanelProps) {
  const {t} = useTranslation('trade');
  const styles = useThemedStyles(createStyles);

  return (
    <Panel style={styles.panel}>
      <SectionLabel label={t('offer.meetup')} />
      <ZoneField
        value={form.draft.safeZone}
        safeZones={form.safeZones}
        partnerName={partner.displayName}
        onChange={form.setSafeZone}
      />
      <TimeSlots
        value={form.draft.meetAt}
        serverTime={form.serverTime}
        onChange={form.setMeetAt}
      />
    </Panel>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({panel: {gap: spacing.sm, paddingBottom: spacing.sm}});

export default MeetupPanel;
