import {useTranslation} from 'react-i18next';
import type {ZoneSuggestionForm} from '../../hooks/useZoneSuggestionForm';
import type {SafeZoneCategory} from '../../services/generatedApi';
import AppText from '../shared/AppText';
import Chip from '../shared/Chip';
import ChipRow from '../shared/ChipRow';
import FormField from '../shared/FormField';
import TextField from '../shared/TextField';
import {CATEGORY_ICONS} from './categoryIcons';

const CATEGORIES: SafeZoneCategory[] = ['store', 'mall', 'library', 'police'];

interface ZoneSuggestionFieldsProps {
  form: ZoneSuggestionForm;
}

function ZoneSuggestionFields({form}: ZoneSuggestionFieldsProps) {
  const {t} = useTranslation(['zones', 'offer']);

  return (
    <>
      <TextField
        label={t('suggestion.name')}
        placeholder={t('suggestion.namePlaceholder')}
        autoCapitalize="words"
        returnKeyType="done"
        value={form.values.name}
        error={form.nameError}
        onChangeText={name => form.updateValues({name})}
      />
      <FormField label={t('suggestion.category')}>
        <ChipRow layout="wrap">
          {CATEGORIES.map(category => (
            <Chip
              key={category}
              label={t(`offer:zone.categories.${category}`)}
              icon={CATEGORY_ICONS[category]}
              isSelected={category === form.values.category}
              onPress={() => form.updateValues({category})}
            />
          ))}
        </ChipRow>
      </FormField>
      <AppText variant="metadata" color="secondary">
        {t('suggestion.note')}
      </AppText>
    </>
  );
}

export default ZoneSuggestionFields;
