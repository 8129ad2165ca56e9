import {useTranslation} from 'react-i18next';
import type {ListingMode} from '../../services/generatedApi';
import {LISTING_MODES} from '../../utils/listingForm';
import FormField from '../shared/FormField';
import SegmentedControl from '../shared/SegmentedControl';

interface ListingModeFieldProps {
  mode: ListingMode;
  onChange: (mode: ListingMode) => void;
}

function ListingModeField({mode, onChange}: ListingModeFieldProps) {
  const {t} = useTranslation('market');

  return (
    <FormField label={t('publish.mode')} hint={t(`publish.modeHints.${mode}`)}>
      <SegmentedControl
        label={t('publish.mode')}
        options={LISTING_MODES.map(value => ({
          value,
          label: t(`publish.modes.${value}`),
        }))}
        value={mode}
        onChange={onChange}
      />
    </FormField>
  );
}

export default ListingModeField;
