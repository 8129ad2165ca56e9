import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatters} from '../../hooks/useFormatters';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import {useUserName} from '../../hooks/useUserName';
import type {Report} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import {joinDetails} from '../../utils/text';
import AppText from '../shared/AppText';
import Badge from '../shared/Badge';
import Panel from '../shared/Panel';
import Avatar from '../user/Avatar';
import ProBadge from '../user/ProBadge';

const STATE_TONES = {
  open: 'warning',
  upheld: 'success',
  dismissed: 'neutral',
} as const;

interface ReportRowProps {
  report: Report;
}

function ReportRow({report}: ReportRowProps) {
  const {targetUser, reason, details, state, createdAt} = report;
  const {t} = useTranslation('safety');
  const styles = useThemedStyles(createStyles);
  const {formatDate} = useFormatters();
  const getUserName = useUserName();

  return (
    <Panel style={styles.panel}>
      <View style={styles.row}>
        <Avatar user={targetUser} size="md" />
        <View style={styles.text}>
          <AppText variant="rowTitle">{t(`reasons.${reason}`)}</AppText>
          <AppText variant="metadata" color="secondary">
            {joinDetails([getUserName(targetUser), formatDate(createdAt)])}
          </AppText>
        </View>
        {targetUser.isPro && <ProBadge />}
      </View>
      {details !== '' && <AppText variant="secondary">{details}</AppText>}
      <View style={styles.row}>
        <View>
          <Badge
            label={t(`history.states.${state}`)}
            tone={STATE_TONES[state]}
          />
        </View>
        <AppText variant="metadata" color="secondary" style={styles.text}>
          {t(`history.outcomes.${state}`)}
        </AppText>
      </View>
    </Panel>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    panel: {gap: spacing.sm},
    row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
    text: {flex: 1},
  });

export default memo(ReportRow);
