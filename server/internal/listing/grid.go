package listing

import (
	"math"

	"trocarta/server/internal/geo"
)

const (
	cellsPerDegree = 2
	// gridColumnCount has a column for the longitude 180 itself.
	gridColumnCount = 360*cellsPerDegree + 1
)

// GetCell returns the number of the 0.5° grid cell that holds position.
func GetCell(position geo.Point) int {
	return getGridRow(position.Lat)*gridColumnCount + getGridColumn(position.Lng)
}

// listCells returns the cells that overlap box, whose longitudes are within ±180.
func listCells(box geo.Box) []int {
	var cells []int
	for row := getGridRow(box.South); row <= getGridRow(box.North); row++ {
		for column := getGridColumn(box.West); column <= getGridColumn(box.East); column++ {
			cells = append(cells, row*gridColumnCount+column)
		}
	}
	return cells
}

func getGridRow(lat float64) int { return int(math.Floor((lat + 90) * cellsPerDegree)) }

func getGridColumn(lng float64) int { return int(math.Floor((lng + 180) * cellsPerDegree)) }
