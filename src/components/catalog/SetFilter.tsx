import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorCode} from '../../services/apiError';
import {
  useListCatalogSetsQuery,
  type CatalogSet,
  type GameId,
} from '../../services/generatedApi';
import {joinDetails} from '../../utils/text';
import BottomSheet from '../shared/BottomSheet';
import Chip from '../shared/Chip';
import ChipRow from '../shared/ChipRow';
import ErrorState from '../shared/ErrorState';
import IconButton from '../shared/IconButton';
import PickerSheet from '../shared/PickerSheet';
import SkeletonList from '../shared/SkeletonList';

interface SetFilterProps {
  gameId: GameId;
  value: CatalogSet | null;
  onChange: (set: CatalogSet | null) => void;
}

function SetFilter({gameId, value, onChange}: SetFilterProps) {
  const {t} = useTranslation(['catalog', 'card']);
  const [isOpen, setIsOpen] = useState(false);
  const {currentData, error, isFetching, refetch} = useListCatalogSetsQuery({
    game: gameId,
  });
  const sets = currentData?.items;
  const label = value?.name ?? t('set.all');
  const closeSheet = () => setIsOpen(false);

  const options = useMemo(
    () => [
      {value: null, label: t('set.all')},
      ...(sets ?? []).map(({code, name, cardCount}) => ({
        value: code,
        label: name,
        description: joinDetails([
          code.toUpperCase(),
          t('card:count', {count: cardCount}),
        ]),
      })),
    ],
    [sets, t],
  );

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
      {sets === undefined ? (
        <BottomSheet
          isVisible={isOpen}
          onClose={closeSheet}
          title={t('set.title')}
          layout="fill">
          {isFetching ? (
            <SkeletonList />
          ) : (
            <ErrorState code={getErrorCode(error)} onRetry={refetch} />
          )}
        </BottomSheet>
      ) : (
        <PickerSheet
          isVisible={isOpen}
          onClose={closeSheet}
          title={t('set.title')}
          searchPlaceholder={t('set.search')}
          options={options}
          value={value?.code ?? null}
          onSelect={code =>
            onChange(sets.find(set => set.code === code) ?? null)
          }
        />
      )}
    </>
  );
}

export default SetFilter;
