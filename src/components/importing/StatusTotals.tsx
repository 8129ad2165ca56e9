import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../hooks/useFormatters';
import type {Import, ImportRowStatus} from '../../services/generatedApi';
import type {Tone} from '../../theme/tones';
import {getStatusQuantity} from '../../utils/imports';
import type {IconName} from '../shared/Icon';
import IconTile from '../shared/IconTile';
import ListRow from '../shared/ListRow';
import Panel from '../shared/Panel';

const STATUS_TILES: Record<ImportRowStatus, {icon: IconName; tone: Tone}> = {
  matched: {icon: 'check', tone: 'success'},
  unconfirmed: {icon: 'help', tone: 'warning'},
  unresolved: {icon: 'alert-circle-outline', tone: 'error'},
  skipped: {icon: 'minus', tone: 'neutral'},
  kept: {icon: 'pencil-outline', tone: 'accent'},
};

interface StatusTotalsProps {
  summary: Import;
  /** A status without copies is omitted. */
  statuses: ImportRowStatus[];
}

function StatusTotals({summary, statuses}: StatusTotalsProps) {
  const {t} = useTranslation('importing');
  const navigation = useNavigation();
  const {formatNumber} = useFormatters();
  const isPreview = summary.state === 'preview';
  const visibleStatuses = statuses.filter(
    status => getStatusQuantity(summary, status) > 0,
  );

  if (visibleStatuses.length === 0) {
    return null;
  }
  return (
    <Panel padding="none">
      {visibleStatuses.map((status, index) => (
        <ListRow
          key={status}
          leading={<IconTile {...STATUS_TILES[status]} />}
          title={t(`statuses.${status}`)}
          subtitle={t(
            status === 'unresolved' && !isPreview
              ? 'statusHints.notImported'
              : `statusHints.${status}`,
          )}
          value={formatNumber(getStatusQuantity(summary, status))}
          hasDivider={index < visibleStatuses.length - 1}
          onPress={() =>
            navigation.navigate('ImportRows', {importId: summary.id, status})
          }
        />
      ))}
    </Panel>
  );
}

export default StatusTotals;
