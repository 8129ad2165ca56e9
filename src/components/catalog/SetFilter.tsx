import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {CatalogSet, GameId} from '../../services/generatedApi';
import CatalogSetSheet from '../card/CatalogSetSheet';
import Chip from '../shared/Chip';
import ChipRow from '../shared/ChipRow';
import IconButton from '../shared/IconButton';

interface SetFilterProps {
  gameId: GameId;
  value: CatalogSet | null;
  onChange: (set: CatalogSet | null) => void;
}

function SetFilter({gameId, value, onChange}: SetFilterProps) {
  const {t} = useTranslation('catalog');
  const [isOpen, setIsOpen] = useState(false);
  const label = value?.name ?? t('set.all');

  return (
    <>
      <ChipRow>
        <Chip
          icon="filter-variant"
          label={label}
          accessibilityLabel={t('set.label', {name: label})}
          isSelected={value !== null}
          hasMenu
          onPress={() => setIsOpen(true)}
        />
        {value !== null && (
          <IconButton
            icon="close"
            color="secondary"
            label={t('set.clear')}
            onPress={() => onChange(null)}
          />
        )}
      </ChipRow>
      <CatalogSetSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        gameId={gameId}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

export default SetFilter;
