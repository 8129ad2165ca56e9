import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorCode} from '../../services/apiError';
import {
  useListCatalogSetsQuery,
  type CatalogSet,
  type GameId,
} from '../../services/generatedApi';
import {joinDetails} from '../../utils/text';
import BottomSheet from '../shared/BottomSheet';
import ErrorState from '../shared/ErrorState';
import PickerSheet from '../shared/PickerSheet';
import SkeletonList from '../shared/SkeletonList';

interface CatalogSetSheetProps {
  isVisible: boolean;
  onClose: () => void;
  gameId: GameId;
  value: CatalogSet | null;
  onChange: (set: CatalogSet | null) => void;
}

function CatalogSetSheet({
  isVisible,
  onClose,
  gameId,
  value,
  onChange,
}: CatalogSetSheetProps) {
  const {t} = useTranslation(['catalog', 'card']);
  const {currentData, error, isFetching, refetch} = useListCatalogSetsQuery({
    game: gameId,
  });
  const sets = currentData?.items;
  const sheetProps = {isVisible, onClose, title: t('set.title')};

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

  if (sets === undefined) {
    return (
      <BottomSheet {...sheetProps} layout="fill">
        {isFetching ? (
          <SkeletonList />
        ) : (
          <ErrorState code={getErrorCode(error)} onRetry={refetch} />
        )}
      </BottomSheet>
    );
  }
  return (
    <PickerSheet
      {...sheetProps}
      searchPlaceholder={t('set.search')}
      options={options}
      value={value?.code ?? null}
      onSelect={code => onChange(sets.find(set => set.code === code) ?? null)}
    />
  );
}

export default CatalogSetSheet;
