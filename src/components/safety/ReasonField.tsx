import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ReportReason} from '../../services/generatedApi';
import FormField from '../shared/FormField';
import type {IconName} from '../shared/Icon';
import ListRow from '../shared/ListRow';
import Panel from '../shared/Panel';

const REASON_ICONS: Record<ReportReason, IconName> = {
  no_show: 'calendar-remove-outline',
  counterfeit: 'cards-outline',
  not_as_described: 'not-equal-variant',
  scam: 'cash-remove',
  harassment: 'account-alert-outline',
  spam: 'bullhorn-outline',
  inappropriate: 'eye-off-outline',
  other: 'dots-horizontal',
};

interface ReasonFieldProps {
  reasons: ReportReason[];
  value: ReportReason | null;
  onChange: (reason: ReportReason) => void;
}

function ReasonField({reasons, value, onChange}: ReasonFieldProps) {
  const {t} = useTranslation('safety');

  return (
    <FormField label={t('report.reason')}>
      <Panel padding="none">
        <View role="radiogroup" aria-label={t('report.reason')}>
          {reasons.map((reason, index) => (
            <ListRow
              key={reason}
              title={t(`reasons.${reason}`)}
              icon={REASON_ICONS[reason]}
              isSelected={reason === value}
              hasDivider={index < reasons.length - 1}
              onPress={() => onChange(reason)}
            />
          ))}
        </View>
      </Panel>
    </FormField>
  );
}

export default ReasonField;
