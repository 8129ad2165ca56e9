import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useCardText} from '../../hooks/useCardText';
import type {CardFields} from '../../services/collection/types';
import type {CardLanguage} from '../../services/generatedApi';
import {CARD_LANGUAGES, CONDITIONS} from '../../utils/cardAttributes';
import Chip from '../shared/Chip';
import ChipRow from '../shared/ChipRow';
import FormField from '../shared/FormField';
import PickerSheet from '../shared/PickerSheet';
import SegmentedControl from '../shared/SegmentedControl';

const COMMON_LANGUAGES: CardLanguage[] = ['es', 'en', 'ja'];

type Grading = Pick<CardFields, 'condition' | 'finish' | 'language'>;

interface GradingFieldsProps {
  values: Grading;
  onChange: (changes: Partial<Grading>) => void;
}

function GradingFields({values, onChange}: GradingFieldsProps) {
  const {t} = useTranslation(['card', 'collection']);
  const {describeCondition} = useCardText();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const isOtherLanguage = !COMMON_LANGUAGES.includes(values.language);

  return (
    <>
      <FormField
        label={t('fields.condition')}
        hint={describeCondition(values.condition)}>
        <SegmentedControl
          label={t('fields.condition')}
          options={CONDITIONS.map(value => ({value, label: value}))}
          value={values.condition}
          onChange={condition => onChange({condition})}
        />
      </FormField>
      <FormField label={t('fields.finish')}>
        <SegmentedControl
          label={t('fields.finish')}
          options={[
            {value: 'normal', label: t('finishes.normal')},
            {value: 'foil', label: t('finishes.foil'), icon: 'shimmer'},
          ]}
          value={values.finish}
          onChange={finish => onChange({finish})}
        />
      </FormField>
      <FormField label={t('fields.language')}>
        <ChipRow layout="wrap">
          {COMMON_LANGUAGES.map(language => (
            <Chip
              key={language}
              label={t(`languages.${language}`)}
              isSelected={language === values.language}
              onPress={() => onChange({language})}
            />
          ))}
          <Chip
            label={
              isOtherLanguage
                ? t(`languages.${values.language}`)
                : t('collection:form.otherLanguage')
            }
            isSelected={isOtherLanguage}
            hasMenu
            onPress={() => setIsPickerVisible(true)}
          />
        </ChipRow>
      </FormField>
      <PickerSheet
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        title={t('fields.language')}
        options={CARD_LANGUAGES.map(value => ({
          value,
          label: t(`languages.${value}`),
        }))}
        value={values.language}
        onSelect={language => onChange({language})}
      />
    </>
  );
}

export default memo(GradingFields);
