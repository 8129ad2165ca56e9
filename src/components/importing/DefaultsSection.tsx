import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useImportText} from '../../hooks/useImportText';
import type {Import, ImportDefaults} from '../../services/generatedApi';
import {CARD_LANGUAGES, CONDITIONS} from '../../utils/cardAttributes';
import ListRow from '../shared/ListRow';
import Panel from '../shared/Panel';
import PickerSheet from '../shared/PickerSheet';
import ImportSection from './ImportSection';

interface DefaultsSectionProps {
  summary: Import;
  defaults: Required<ImportDefaults>;
  onChange: (defaults: Required<ImportDefaults>) => void;
}

function DefaultsSection({summary, defaults, onChange}: DefaultsSectionProps) {
  const {t} = useTranslation(['importing', 'card']);
  const {formatCardCount} = useImportText();
  const [openField, setOpenField] = useState<keyof ImportDefaults | null>(null);
  const {
    defaultedConditionQuantity: conditionQuantity,
    defaultedLanguageQuantity: languageQuantity,
    defaultedFinishQuantity: finishQuantity,
  } = summary;

  if (conditionQuantity + languageQuantity + finishQuantity === 0) {
    return null;
  }
  return (
    <ImportSection label={t('defaults.title')}>
      <Panel padding="none">
        {conditionQuantity > 0 && (
          <ListRow
            title={t('card:fields.condition')}
            subtitle={formatCardCount(conditionQuantity)}
            value={t(`card:conditions.${defaults.condition}`)}
            hasDivider={languageQuantity + finishQuantity > 0}
            onPress={() => setOpenField('condition')}
          />
        )}
        {languageQuantity > 0 && (
          <ListRow
            title={t('card:fields.language')}
            subtitle={formatCardCount(languageQuantity)}
            value={t(`card:languages.${defaults.language}`)}
            hasDivider={finishQuantity > 0}
            onPress={() => setOpenField('language')}
          />
        )}
        {finishQuantity > 0 && (
          <ListRow
            title={t('card:fields.finish')}
            subtitle={t('defaults.finish', {
              cards: formatCardCount(finishQuantity),
            })}
            value={t('card:finishes.normal')}
          />
        )}
      </Panel>
      <PickerSheet
        isVisible={openField === 'condition'}
        title={t('card:fields.condition')}
        options={CONDITIONS.map(value => ({
          value,
          label: t(`card:conditions.${value}`),
          description: value,
        }))}
        value={defaults.condition}
        onSelect={condition => onChange({...defaults, condition})}
        onClose={() => setOpenField(null)}
      />
      <PickerSheet
        isVisible={openField === 'language'}
        title={t('card:fields.language')}
        options={CARD_LANGUAGES.map(value => ({
          value,
          label: t(`card:languages.${value}`),
        }))}
        value={defaults.language}
        onSelect={language => onChange({...defaults, language})}
        onClose={() => setOpenField(null)}
      />
    </ImportSection>
  );
}

export default DefaultsSection;
