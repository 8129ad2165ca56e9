package resolver

import (
	"trocarta/server/internal/importer/parser"
)

const (
	maxSampleRowCount = 500
	// A card found in the row's own set outweighs a name, which several games can share.
	setMatchScore  = 3
	nameMatchScore = 1
	// minScoreRatio is the factor by which the best game must exceed the second best.
	minScoreRatio = 2
)

// inferGame returns the game that clearly matches a sample of the rows that name none, or "" when
// every row has a game or a known id.
func (r *resolution) inferGame(rows []parser.Row) (string, error) {
	var rowsWithoutGame []*parser.Row
	isGameNeeded := false
	for index := range rows {
		row := &rows[index]
		if row.GameID == "" && !row.Cause.IsSkip() && (row.Name != "" || row.Number != "") {
			rowsWithoutGame = append(rowsWithoutGame, row)
			isGameNeeded = isGameNeeded || r.findCardByID(row) == nil
		}
	}
	if !isGameNeeded {
		return "", nil
	}

	bestGameID, bestScore, secondScore := "", 0, 0
	for gameID := range r.matchersByGameID {
		score := r.scoreGame(rowsWithoutGame, gameID)
		secondScore = max(secondScore, min(score, bestScore))
		if score > bestScore {
			bestGameID, bestScore = gameID, score
		}
	}
	if bestScore <= secondScore*minScoreRatio {
		return "", ErrGameRequired
	}
	return bestGameID, nil
}

func (r *resolution) scoreGame(rows []*parser.Row, gameID string) int {
	score := 0
	for index := 0; index < len(rows); index += len(rows)/maxSampleRowCount + 1 {
		result := r.resolveRow(rows[index], gameID)
		switch {
		case result.GameID != gameID || result.Cause == CauseCardNotFound:
		case result.IsConfirmed || result.evidence != evidenceName:
			score += setMatchScore
		default:
			score += nameMatchScore
		}
	}
	return score
}
