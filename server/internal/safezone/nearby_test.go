package safezone

import (
	"fmt"
	"math"
	"math/rand/v2"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/database"
	"trocarta/server/internal/database/databasetest"
	"trocarta/server/internal/geo"
)

func TestBoundedSearchEqualsRankingOfAllZones(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t, database.GetSystemTime)
	random := rand.New(rand.NewPCG(1, 2))
	// A city, one at a high latitude and one on the antimeridian.
	cities := []geo.Point{{Lat: 19.43, Lng: -99.13}, {Lat: 75, Lng: 20}, {Lat: -17, Lng: 180}}
	drawPosition := func(city geo.Point, deviation float64) geo.Point {
		return geo.Point{Lat: city.Lat + random.NormFloat64()*deviation, Lng: math.Remainder(city.Lng+random.NormFloat64()*deviation, 360)}
	}
	_, err := NewService(db).SaveZones(t.Context(), lo.Times(600, func(index int) ZoneInput {
		return ZoneInput{Name: "Zone", PlaceRef: fmt.Sprint(index), Position: drawPosition(cities[index%len(cities)], 0.2), Category: CategoryStore}
	}))
	require.NoError(t, err)

	for index := range 90 {
		city := cities[index%len(cities)]
		counterpartyCenters := []*geo.Point{nil, new(drawPosition(city, 0.3)), new(lo.SampleBy(cities, random.IntN))}
		search := zoneSearch{center: drawPosition(city, 0.4), counterpartyCenter: lo.SampleBy(counterpartyCenters, random.IntN)}
		expected, err := search.rankZones(selectApprovedZones(db))
		require.NoError(t, err)

		actual, err := search.findBestZones(db)

		require.NoError(t, err)
		require.Equal(t, expected, actual, "search %d", index)
	}
}
