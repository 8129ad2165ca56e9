package listing

import (
	"math"

	"trocarta/server/internal/geo"
)

// Rounded positions form rows from the south pole and columns from the longitude -180. A cell is a square of them.
const (
	positionsPerDegree = 100
	cellsPerDegree     = 2
	positionsPerCell   = positionsPerDegree / cellsPerDegree
	// Both counts have a column for the longitude 180 itself.
	positionColumnCount = 360*positionsPerDegree + 1
	cellColumnCount     = 360*cellsPerDegree + 1
)

// PositionID is the column listings.position_id. It rises from west to east, then from south to north.
type PositionID int

// GetPoint returns the rounded position that id numbers.
func (id PositionID) GetPoint() geo.Point {
	return geo.Point{Lat: getRowLat(int(id) / positionColumnCount), Lng: getColumnLng(int(id) % positionColumnCount)}
}

func getPositionID(row, column int) PositionID { return PositionID(row*positionColumnCount + column) }

// GetCell returns the number of the 0.5° cell that holds a rounded position.
func GetCell(position geo.Point) int {
	return getCellAt(getNearestRow(position.Lat), getNearestColumn(position.Lng))
}

func getCellAt(row, column int) int {
	return row/positionsPerCell*cellColumnCount + column/positionsPerCell
}

func getNearestRow(lat float64) int { return int(math.Round((lat + 90) * positionsPerDegree)) }

func getNearestColumn(lng float64) int { return int(math.Round((lng + 180) * positionsPerDegree)) }

func getRowLat(row int) float64 { return float64(row-90*positionsPerDegree) / positionsPerDegree }

func getColumnLng(column int) float64 {
	return float64(column-180*positionsPerDegree) / positionsPerDegree
}

// getColumnRange returns the columns from west to east. lastColumn is below firstColumn when there is none.
func getColumnRange(west, east float64) (firstColumn, lastColumn int) {
	firstColumn, lastColumn = getNearestColumn(west), getNearestColumn(east)
	if getColumnLng(firstColumn) < west {
		firstColumn++
	}
	if getColumnLng(lastColumn) > east {
		lastColumn--
	}
	return firstColumn, lastColumn
}
