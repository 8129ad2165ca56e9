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

func TestMapCountsAtMostMaxListingCount(t *testing.T) {
	t.Parallel()
	fixture, random := newExploreFixture(t), rand.New(rand.NewPCG(1, 2))
	center := geo.Point{Lat: 40.5, Lng: -3.5}
	fixture.insertListings(t, random, lo.Times(maxMapListingCount+10, func(int) geo.Point { return generatePoint(random, center, 0.05) }))
	viewerID := fixture.insertUser(t, account.Region{Center: center, RadiusKm: 25})

	pins, err := fixture.service.ListMapPins(t.Context(), viewerID, ExploreQuery{})

	require.NoError(t, err)
	assert.Equal(t, maxMapListingCount, lo.SumBy(pins, func(pin MapPin) int { return pin.ListingCount }))
}
