// Package geo holds positions and distances on the Earth's surface.
package geo

import "math"

const (
	EarthRadiusMeters = 6_371_000.0
	// MaxLatitude keeps bounding boxes away from the poles.
	MaxLatitude = 80.0
)

// Point is a position in degrees.
type Point struct {
	Lat float64
	Lng float64
}

// Round moves the point to the nearest 0.01°, about 1 km. A user's position is never stored unrounded.
func (p Point) Round() Point {
	return Point{Lat: math.Round(p.Lat*100) / 100, Lng: math.Round(p.Lng*100) / 100}
}

// GetDistanceMeters returns the haversine distance between two points.
func GetDistanceMeters(from, to Point) float64 {
	latSine := math.Sin(toRadians(to.Lat-from.Lat) / 2)
	lngSine := math.Sin(toRadians(to.Lng-from.Lng) / 2)
	haversine := latSine*latSine + math.Cos(toRadians(from.Lat))*math.Cos(toRadians(to.Lat))*lngSine*lngSine
	return 2 * EarthRadiusMeters * math.Asin(math.Min(1, math.Sqrt(haversine)))
}

// Box is a range of coordinates. Across the antimeridian, West is below -180 or East is above 180.
type Box struct {
	South, North, West, East float64
}

// NewViewport returns the box of a map, whose west is greater than its east across the antimeridian.
func NewViewport(south, north, west, east float64) Box {
	if west > east {
		east += 360
	}
	return Box{South: south, North: north, West: west, East: east}
}

// GetBoundingBox returns the smallest box that holds every point within radiusMeters of center.
func GetBoundingBox(center Point, radiusMeters float64) Box {
	angle := radiusMeters / EarthRadiusMeters
	latSpan := toDegrees(angle)
	lngSpan := toDegrees(math.Asin(math.Sin(angle) / math.Cos(toRadians(center.Lat))))
	return Box{South: center.Lat - latSpan, North: center.Lat + latSpan, West: center.Lng - lngSpan, East: center.Lng + lngSpan}
}

// GetChord returns the points at the latitude lat that are within radiusMeters of center, as a box of no height,
// and whether there is one.
func GetChord(center Point, radiusMeters, lat float64) (Box, bool) {
	radiusSine := math.Sin(radiusMeters / EarthRadiusMeters / 2)
	latSine := math.Sin(toRadians(lat-center.Lat) / 2)
	lngHaversine := (radiusSine*radiusSine - latSine*latSine) / (math.Cos(toRadians(center.Lat)) * math.Cos(toRadians(lat)))
	if lngHaversine < 0 {
		return Box{}, false
	}
	lngSpan := toDegrees(2 * math.Asin(math.Sqrt(lngHaversine)))
	return Box{South: lat, North: lat, West: center.Lng - lngSpan, East: center.Lng + lngSpan}, true
}

// SplitAtAntimeridian returns one or two boxes whose longitudes are all within ±180.
func (b Box) SplitAtAntimeridian() []Box {
	switch {
	case b.West < -180:
		return []Box{{b.South, b.North, -180, b.East}, {b.South, b.North, b.West + 360, 180}}
	case b.East > 180:
		return []Box{{b.South, b.North, b.West, 180}, {b.South, b.North, -180, b.East - 360}}
	default:
		return []Box{b}
	}
}

// Intersect returns the overlap of two boxes whose longitudes are within ±180, and whether there is one.
func (b Box) Intersect(other Box) (Box, bool) {
	overlap := Box{max(b.South, other.South), min(b.North, other.North), max(b.West, other.West), min(b.East, other.East)}
	return overlap, overlap.South <= overlap.North && overlap.West <= overlap.East
}

func toRadians(degrees float64) float64 { return degrees * math.Pi / 180 }

func toDegrees(radians float64) float64 { return radians * 180 / math.Pi }
