package listing

import (
	"math/rand/v2"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/account"
	"trocarta/server/internal/geo"
)

var (
	denseCenter = geo.Point{Lat: 40.40, Lng: -3.60}
	// sparseRegion shares the cell of denseCenter, 40 km from it.
	sparseRegion = account.Region{Center: geo.Point{Lat: 40.10, Lng: -3.90}, RadiusKm: 5}
)

// insertSparseListings adds 60 listings in and around sparseRegion, and 400 at denseCenter that precede them all.
func (f exploreFixture) insertSparseListings(t *testing.T) []*Listing {
	t.Helper()
	random := rand.New(rand.NewPCG(1, 2))
	denseListings := f.insertListings(t, random, lo.Times(400, func(int) geo.Point { return denseCenter }))
	require.NoError(t, f.db.Exec("UPDATE listings SET boost_requested = true, boosted = true, created_at = now() WHERE user_id = ?", denseListings[0].UserID).Error)
	return f.insertListings(t, random, lo.Times(60, func(int) geo.Point { return generatePoint(random, sparseRegion.Center, 0.05) }))
}

func TestExploreOfSparseAreaEqualsBruteForceFilter(t *testing.T) {
	t.Parallel()
	fixture := newExploreFixture(t)
	expected := filterByBruteForce(fixture.insertSparseListings(t), []account.Region{sparseRegion}, "")
	require.Greater(t, len(expected), PageSize)

	actual := fixture.exploreAllPages(t, fixture.insertUser(t, sparseRegion), ExploreQuery{})

	assert.Equal(t, expected, actual)
}

func TestMapOfSparseAreaHidesBlockedOwner(t *testing.T) {
	t.Parallel()
	fixture := newExploreFixture(t)
	ownerID, viewerID := fixture.insertSparseListings(t)[0].UserID, fixture.insertUser(t, sparseRegion)
	require.NoError(t, fixture.db.Create(&account.Block{BlockerID: ownerID, BlockedID: viewerID}).Error)

	pins, err := fixture.service.ListMapPins(t.Context(), viewerID, ExploreQuery{})

	require.NoError(t, err)
	assert.Empty(t, pins)
}

func TestMapOfViewportEqualsBruteForceCounts(t *testing.T) {
	t.Parallel()
	fixture, random := newExploreFixture(t), rand.New(rand.NewPCG(1, 2))
	region := account.Region{Center: geo.Point{Lat: -17, Lng: 180}, RadiusKm: 25}
	positions := lo.Times(400, func(int) geo.Point { return generatePoint(random, region.Center, 0.08) })
	fixture.insertListings(t, random, positions)
	expected := lo.CountValues(lo.Filter(positions, func(position geo.Point, _ int) bool {
		return position.Lat >= -17.03 && position.Lat <= -16.956 && (position.Lng >= 179.954 || position.Lng <= -179.97)
	}))

	pins, err := fixture.service.ListMapPins(t.Context(), fixture.insertUser(t, region),
		ExploreQuery{Viewport: new(geo.NewViewport(-17.03, -16.956, 179.954, -179.97))})

	require.NoError(t, err)
	actual := lo.SliceToMap(pins, func(pin MapPin) (geo.Point, int) { return pin.PositionID.GetPoint(), pin.ListingCount })
	assert.Equal(t, expected, actual)
}

func TestExploreByNameEqualsBruteForceFilter(t *testing.T) {
	t.Parallel()
	for name, addedNameCount := range map[string]int{"probed names": 0, "scanned names": maxProbedNameCount} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			fixture, random := newExploreFixture(t), rand.New(rand.NewPCG(1, 2))
			fixture.insertCatalogCards(t, "Chosen", addedNameCount)
			region := account.Region{Center: geo.Point{Lat: 40.5, Lng: -3.5}, RadiusKm: 25}
			listings := fixture.insertListings(t, random, lo.Times(300, func(int) geo.Point { return generatePoint(random, region.Center, 0.25) }))
			nameKeys := fixture.service.catalog.FindNameKeys("", "ch")
			require.Equal(t, addedNameCount > 0, len(nameKeys) > maxProbedNameCount)
			namedListings := lo.Filter(listings, func(listing *Listing, _ int) bool { return lo.Contains(nameKeys, listing.NameKey) })
			expected := filterByBruteForce(namedListings, []account.Region{region}, "")
			require.NotEmpty(t, expected)

			actual := fixture.exploreAllPages(t, fixture.insertUser(t, region), ExploreQuery{NameQuery: "ch"})

			assert.Equal(t, expected, actual)
		})
	}
}

// insertCatalogCards adds cardCount cards, each named namePrefix and its own number.
func (f exploreFixture) insertCatalogCards(t *testing.T, namePrefix string, cardCount int) {
	t.Helper()
	require.NoError(t, f.db.Exec(`INSERT INTO catalog_cards (id, game_id, set_code, set_name, number, name, rarity, name_key, printing_key)
		SELECT name, 'magic', 'test', 'Test', '1', name, 'common', lower(name), name
		FROM (SELECT ?::text || generate_series(1, ?::integer)) AS names (name)`, namePrefix, cardCount).Error)
	require.NoError(t, f.db.Exec("UPDATE catalog_versions SET version = version + 1").Error)
	require.NoError(t, f.service.catalog.Refresh(t.Context()))
}
