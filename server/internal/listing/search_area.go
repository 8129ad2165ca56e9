package listing

import (
	"github.com/samber/lo"

	"trocarta/server/internal/account"
	"trocarta/server/internal/geo"
)

var worldViewport = geo.NewViewport(-90, 90, -180, 180)

// searchArea is the part of one region that lies in the viewport and in one grid cell.
type searchArea struct {
	Cell         int     `json:"cell"`
	South        float64 `json:"south"`
	North        float64 `json:"north"`
	West         float64 `json:"west"`
	East         float64 `json:"east"`
	CenterLat    float64 `json:"center_lat"`
	CenterLng    float64 `json:"center_lng"`
	RadiusMeters float64 `json:"radius_meters"`
}

// listSearchAreas never returns nil, because jsonb_to_recordset refuses a JSON null.
func listSearchAreas(regions []account.Region, viewport geo.Box) []searchArea {
	areas := []searchArea{}
	for _, region := range regions {
		radiusMeters := float64(region.RadiusKm) * 1000
		for _, box := range listOverlaps(geo.GetBoundingBox(region.Center, radiusMeters), viewport) {
			for _, cell := range listCells(box) {
				areas = append(areas, searchArea{
					Cell: cell, South: box.South, North: box.North, West: box.West, East: box.East,
					CenterLat: region.Center.Lat, CenterLng: region.Center.Lng, RadiusMeters: radiusMeters,
				})
			}
		}
	}
	return areas
}

// listOverlaps intersects two boxes, either of which can cross the antimeridian.
func listOverlaps(first, second geo.Box) []geo.Box {
	return lo.FlatMap(first.SplitAtAntimeridian(), func(firstPart geo.Box, _ int) []geo.Box {
		return lo.FilterMap(second.SplitAtAntimeridian(), func(secondPart geo.Box, _ int) (geo.Box, bool) {
			return firstPart.Intersect(secondPart)
		})
	})
}
