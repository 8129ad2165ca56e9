package listing

import (
	"fmt"
	"strings"

	"github.com/samber/lo"

	"trocarta/server/internal/account"
	"trocarta/server/internal/geo"
)

var worldViewport = geo.NewViewport(-90, 90, -180, 180)

// searchArea is the rounded positions of one cell that lie in a region and in the viewport.
type searchArea struct {
	Cell int `json:"cell"`
	// PositionIDs is an int4multirange literal. PostgreSQL merges the ranges of overlapping regions.
	PositionIDs string `json:"position_ids"`
}

// listSearchAreas returns at most one area for each cell. It never returns nil, because
// jsonb_to_recordset refuses a JSON null.
func listSearchAreas(regions []account.Region, viewport geo.Box) []searchArea {
	rangesByCell := map[int][]string{}
	for _, region := range regions {
		for _, segment := range listRowSegments(region, viewport) {
			row := getNearestRow(segment.South)
			firstColumn, lastColumn := getColumnRange(segment.West, segment.East)
			for column := firstColumn; column <= lastColumn; {
				endColumn := min(lastColumn+1, (column/positionsPerCell+1)*positionsPerCell)
				cell := getCellAt(row, column)
				rangesByCell[cell] = append(rangesByCell[cell], fmt.Sprintf("[%d,%d)", getPositionID(row, column), getPositionID(row, endColumn)))
				column = endColumn
			}
		}
	}
	return lo.MapToSlice(rangesByCell, func(cell int, ranges []string) searchArea {
		return searchArea{Cell: cell, PositionIDs: "{" + strings.Join(ranges, ",") + "}"}
	})
}

// listRowSegments returns the part of each row of positions that lies in region and in viewport, as boxes of no height.
func listRowSegments(region account.Region, viewport geo.Box) []geo.Box {
	radiusMeters := float64(region.RadiusKm) * 1000
	bounds := geo.GetBoundingBox(region.Center, radiusMeters)
	var segments []geo.Box
	for row := getNearestRow(bounds.South); row <= getNearestRow(bounds.North); row++ {
		if chord, isCrossed := geo.GetChord(region.Center, radiusMeters, getRowLat(row)); isCrossed {
			segments = append(segments, listOverlaps(chord, viewport)...)
		}
	}
	return segments
}

// listOverlaps intersects two boxes, either of which can cross the antimeridian.
func listOverlaps(first, second geo.Box) []geo.Box {
	return lo.FlatMap(first.SplitAtAntimeridian(), func(firstPart geo.Box, _ int) []geo.Box {
		return lo.FilterMap(second.SplitAtAntimeridian(), func(secondPart geo.Box, _ int) (geo.Box, bool) {
			return firstPart.Intersect(secondPart)
		})
	})
}
