import {useTranslation} from 'react-i18next';
import {RADIUS_OPTIONS_KM} from '../../utils/region';
import FormField from '../shared/FormField';
import SegmentedControl from '../shared/SegmentedControl';

interface RadiusFieldProps {
  radiusKm: number;
  onChange: (radiusKm: number) => void;
}

function RadiusField({radiusKm, onChange}: RadiusFieldProps) {
  const {t} = useTranslation('settings');
  const options = [...new Set([...RADIUS_OPTIONS_KM, radiusKm])]
    .sort((first, second) => first - second)
    .map(option => ({value: String(option), label: String(option)}));

  return (
    <FormField label={t('region.radius')} hint={t('region.radiusHint')}>
      <SegmentedControl
        label={t('region.radius')}
        options={options}
        value={String(radiusKm)}
        onChange={value => onChange(Number(value))}
      />
    </FormField>
  );
}

export default RadiusField;
