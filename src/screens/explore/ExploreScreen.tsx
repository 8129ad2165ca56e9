import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import ExploreEmptyState from '../../components/explore/ExploreEmptyState';
import ExploreHeader from '../../components/explore/ExploreHeader';
import ExploreList from '../../components/explore/ExploreList';
import ExploreMap from '../../components/explore/ExploreMap';
import ProFilterChips from '../../components/explore/ProFilterChips';
import RegionChip from '../../components/explore/RegionChip';
import Screen from '../../components/shared/Screen';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useExploreFilters} from '../../hooks/useExploreFilters';
import {useHomeRegion} from '../../hooks/useHomeRegion';

function ExploreScreen() {
  const navigation = useNavigation();
  const {isPro, regions} = useCurrentUser();
  const {region: homeRegion} = useHomeRegion();
  const {
    query,
    hasFilters,
    searchText,
    setSearchText,
    gameId,
    selectGame,
    proFilters,
    setProFilters,
    clearFilters,
  } = useExploreFilters();
  const [regionId, setRegionId] = useState<string | null>(null);
  const [isMapVisible, setIsMapVisible] = useState(false);
  // A deleted region is not found, which selects all of them again.
  const selectedRegion = regions.find(region => region.id === regionId);
  const focusedRegion = selectedRegion ?? homeRegion;
  const visibleRegions = selectedRegion ? [selectedRegion] : regions;
  const filters = {...query, regionId: selectedRegion?.id};
  const openPublish = () => navigation.navigate('PublishListing', {});

  return (
    <Screen>
      <ExploreHeader
        regionChip={
          <RegionChip
            region={visibleRegions.length === 1 ? focusedRegion : undefined}
            onSelect={setRegionId}
          />
        }
        searchText={searchText}
        onChangeSearchText={setSearchText}
        gameId={gameId}
        onChangeGameId={selectGame}
        extraFilters={
          isPro && (
            <ProFilterChips
              value={proFilters}
              onChange={setProFilters}
              gameId={gameId}
              onSelectGame={selectGame}
            />
          )
        }
        isMapVisible={isMapVisible}
        onToggleMap={() => setIsMapVisible(!isMapVisible)}
        onOpenMyListings={() => navigation.navigate('MyListings')}
      />
      {isMapVisible ? (
        <ExploreMap
          // Another or an edited region resets the viewport.
          key={JSON.stringify(focusedRegion)}
          filters={filters}
          focusedRegion={focusedRegion}
          regions={visibleRegions}
          onClearFilters={hasFilters ? clearFilters : undefined}
        />
      ) : (
        <ExploreList
          filters={filters}
          emptyState={
            <ExploreEmptyState
              region={focusedRegion}
              hasFilters={hasFilters}
              onClearFilters={clearFilters}
              onPublish={openPublish}
            />
          }
          onPublish={openPublish}
        />
      )}
    </Screen>
  );
}

export default ExploreScreen;
