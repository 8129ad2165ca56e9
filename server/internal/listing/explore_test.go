package listing

import (
	"cmp"
	"math"
	"math/rand/v2"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"trocarta/server/internal/account"
	"trocarta/server/internal/catalog"
	"trocarta/server/internal/collection"
	"trocarta/server/internal/database"
	"trocarta/server/internal/database/databasetest"
	"trocarta/server/internal/geo"
)

type exploreFixture struct {
	db      *gorm.DB
	service *Service
}

func newExploreFixture(t testing.TB) exploreFixture {
	t.Helper()
	db := databasetest.Open(t, database.GetSystemTime)
	catalogService := catalog.NewService(db, database.GetSystemTime)
	require.NoError(t, catalogService.EnsureStarterCatalog(t.Context()))
	require.NoError(t, catalogService.Refresh(t.Context()))
	return exploreFixture{db: db, service: NewService(db, catalogService, database.GetSystemTime, nil)}
}

// insertUser adds an onboarded Pro user with regions.
func (f exploreFixture) insertUser(t testing.TB, regions ...account.Region) uuid.UUID {
	t.Helper()
	now := database.GetSystemTime()
	user := account.User{ID: uuid.New(), GameIDs: []string{}, TermsAcceptedAt: &now, ProExpiresAt: new(now.Add(time.Hour))}
	user.EmailHash = user.ID[:]
	require.NoError(t, f.db.Create(&user).Error)
	for _, region := range regions {
		region.ID, region.UserID, region.Name = uuid.New(), user.ID, "Region"
		require.NoError(t, f.db.Create(&region).Error)
	}
	return user.ID
}

// insertListings adds a listing of a random starter card at each position. Many share a creation time.
func (f exploreFixture) insertListings(t testing.TB, random *rand.Rand, positions []geo.Point) []*Listing {
	t.Helper()
	var catalogCardIDs []string
	require.NoError(t, f.db.Raw("SELECT id FROM catalog_cards ORDER BY id").Scan(&catalogCardIDs).Error)
	ownerID := f.insertUser(t)
	cards := map[uuid.UUID]*collection.OwnedCard{}
	listings := lo.Map(positions, func(position geo.Point, _ int) *Listing {
		variant := collection.Variant{CatalogCardID: lo.SampleBy(catalogCardIDs, random.IntN), Condition: "NM", Finish: "normal", Language: "es"}
		card := &collection.OwnedCard{ID: uuid.New(), UserID: ownerID, Variant: variant, Quantity: 1}
		cards[card.ID] = card
		isBoosted := random.IntN(5) == 0
		return &Listing{
			ID: uuid.New(), UserID: ownerID, OwnedCardID: card.ID, Mode: ModeEither, Quantity: 1,
			BoostRequested: isBoosted, Boosted: isBoosted, Position: position, Cell: GetCell(position),
			CreatedAt: time.Unix(random.Int64N(int64(len(positions)/10)), 0),
		}
	})
	require.NoError(t, deriveColumns(f.db, listings, cards))
	require.NoError(t, f.db.CreateInBatches(lo.Values(cards), updateBatchSize).Error)
	require.NoError(t, f.db.CreateInBatches(listings, updateBatchSize).Error)
	return listings
}

func (f exploreFixture) exploreAllPages(t testing.TB, viewerID uuid.UUID, query ExploreQuery) []uuid.UUID {
	t.Helper()
	listingIDs := []uuid.UUID{}
	for {
		page, err := f.service.ExploreListings(t.Context(), viewerID, query)
		require.NoError(t, err)
		for _, detail := range page.Items {
			listingIDs = append(listingIDs, detail.ID)
		}
		if query.Cursor = page.NextCursor; query.Cursor == nil {
			return listingIDs
		}
	}
}

// generatePoint returns a valid rounded position within latSpan degrees of center, and a like distance east or west.
func generatePoint(random *rand.Rand, center geo.Point, latSpan float64) geo.Point {
	lat := center.Lat + latSpan*(2*random.Float64()-1)
	lng := center.Lng + latSpan*(2*random.Float64()-1)/math.Cos(center.Lat*math.Pi/180)
	return geo.Point{Lat: lo.Clamp(lat, -geo.MaxLatitude, geo.MaxLatitude), Lng: math.Remainder(lng, 360)}.Round()
}

func filterByBruteForce(listings []*Listing, regions []account.Region, gameID string) []uuid.UUID {
	matches := lo.Filter(listings, func(listing *Listing, _ int) bool {
		return (gameID == "" || listing.GameID == gameID) && slices.ContainsFunc(regions, func(region account.Region) bool {
			return geo.GetDistanceMeters(region.Center, listing.Position) <= float64(region.RadiusKm)*1000
		})
	})
	slices.SortFunc(matches, func(left, right *Listing) int {
		boostOrder := lo.Ternary(right.Boosted, 1, 0) - lo.Ternary(left.Boosted, 1, 0)
		return cmp.Or(boostOrder, right.CreatedAt.Compare(left.CreatedAt), slices.Compare(right.ID[:], left.ID[:]))
	})
	return lo.Map(matches, func(listing *Listing, _ int) uuid.UUID { return listing.ID })
}

func TestExploreEqualsBruteForceHaversineFilter(t *testing.T) {
	t.Parallel()
	centers := map[string]geo.Point{
		"Madrid":                     {Lat: 40.42, Lng: -3.70},
		"equator and prime meridian": {Lat: 0, Lng: 0},
		"antimeridian":               {Lat: -17, Lng: 180},
		"latitude limit":             {Lat: 79.5, Lng: -180},
	}
	for name, center := range centers {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			fixture, random := newExploreFixture(t), rand.New(rand.NewPCG(1, 2))
			positions := lo.Times(600, func(int) geo.Point { return generatePoint(random, center, 1.2) })
			listings := fixture.insertListings(t, random, append(positions, center))
			for range 8 {
				regions := lo.Times(1+random.IntN(3), func(int) account.Region {
					return account.Region{Center: generatePoint(random, center, 0.6), RadiusKm: 5 + random.IntN(96)}
				})
				gameID := lo.SampleBy([]string{"", catalog.GameMagic}, random.IntN)

				actual := fixture.exploreAllPages(t, fixture.insertUser(t, regions...), ExploreQuery{GameID: gameID})

				assert.Equal(t, filterByBruteForce(listings, regions, gameID), actual, "regions %v, game %q", regions, gameID)
			}
		})
	}
}
