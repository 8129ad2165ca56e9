package geo_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"trocarta/server/internal/geo"
)

func TestDistanceFromMadridToBarcelona(t *testing.T) {
	actual := geo.GetDistanceMeters(geo.Point{Lat: 40.4168, Lng: -3.7038}, geo.Point{Lat: 41.3874, Lng: 2.1686})

	assert.InDelta(t, 505_000, actual, 1_000)
}

func TestRoundKeepsTwoDecimals(t *testing.T) {
	actual := geo.Point{Lat: 40.416775, Lng: -3.70379}.Round()

	assert.Equal(t, geo.Point{Lat: 40.42, Lng: -3.70}, actual)
}

func TestBoxAcrossAntimeridianSplitsInTwo(t *testing.T) {
	actual := geo.Box{South: -1, North: 1, West: 179, East: 181}.SplitAtAntimeridian()

	expected := []geo.Box{{South: -1, North: 1, West: 179, East: 180}, {South: -1, North: 1, West: -180, East: -179}}
	assert.Equal(t, expected, actual)
}
