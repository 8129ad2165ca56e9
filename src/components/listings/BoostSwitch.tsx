import {useTranslation} from 'react-i18next';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import SwitchRow from '../shared/SwitchRow';
import ProBadge from '../user/ProBadge';

interface BoostSwitchProps {
  value: boolean;
  onChange: (value: boolean) => void;
  subtitle?: string;
  isDisabled?: boolean;
}

function BoostSwitch(switchProps: BoostSwitchProps) {
  const {t} = useTranslation('listings');
  const {isPro} = useCurrentUser();

  return (
    <SwitchRow
      icon="rocket-launch-outline"
      title={t('boost.title')}
      titleBadge={!isPro && <ProBadge />}
      {...switchProps}
    />
  );
}

export default BoostSwitch;
