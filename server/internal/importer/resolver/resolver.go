// Package resolver finds the catalog printing of each parsed import row.
package resolver

import (
	"cmp"
	"context"
	"errors"
	"maps"
	"slices"
	"strings"

	"trocarta/server/internal/catalog"
	"trocarta/server/internal/importer/parser"
)

// The causes of a row without a card. They are values of ImportRowCause in openapi.yaml.
const (
	CauseCardNotFound  parser.Cause = "card_not_found"
	CauseAmbiguousCard parser.Cause = "ambiguous_card"
)

// ErrGameRequired means that some rows name no game and that no single game clearly matches them.
var ErrGameRequired = errors.New("defaultGameID is empty and the game cannot be inferred from the rows")

// tcgplayerGameIDs are the games whose provider id is a TCGplayer product id.
var tcgplayerGameIDs = []string{catalog.GamePokemon, catalog.GameYugioh, catalog.GameOnePiece, catalog.GameLorcana}

// Result is the resolution of one row. It has either a Card or a Cause.
type Result struct {
	Card *catalog.Card
	// IsConfirmed is false when the row identifies the card but not one printing of it.
	IsConfirmed bool
	// GameID is the game of Card, or else the game that was searched, if any.
	GameID string
	Cause  parser.Cause

	evidence evidence
}

// resolution holds the lookup tables of one call of Resolve, so an idle replica keeps none.
type resolution struct {
	catalog            *catalog.Service
	cardsByProviderKey map[catalog.ProviderKey]*catalog.Card
	matchersByGameID   map[string]*gameMatcher
}

// Resolve returns one result for each row, in order. defaultGameID applies to rows that name no
// game; when it is empty, the game is inferred, or the error is ErrGameRequired. A row with a
// parser cause is resolved too, and the caller decides which cause to report.
func Resolve(ctx context.Context, catalogService *catalog.Service, rows []parser.Row, defaultGameID string) ([]Result, error) {
	cardsByProviderKey, err := findCardsByProviderIDs(ctx, catalogService, rows)
	if err != nil {
		return nil, err
	}
	r := resolution{catalog: catalogService, cardsByProviderKey: cardsByProviderKey, matchersByGameID: map[string]*gameMatcher{}}
	for _, gameID := range catalog.ListGameIDs() {
		r.matchersByGameID[gameID] = newGameMatcher(catalogService, gameID)
	}
	if defaultGameID == "" {
		if defaultGameID, err = r.inferGame(rows); err != nil {
			return nil, err
		}
	}

	results := make([]Result, len(rows))
	for index := range rows {
		if err := ctx.Err(); err != nil {
			return nil, err
		}
		results[index] = r.resolveRow(&rows[index], defaultGameID)
	}
	return results, nil
}

// findCardsByProviderIDs searches each kind of id only in the games that use it.
func findCardsByProviderIDs(
	ctx context.Context, catalogService *catalog.Service, rows []parser.Row,
) (map[catalog.ProviderKey]*catalog.Card, error) {
	var scryfallIDs, tcgplayerIDs []string
	for index := range rows {
		row := &rows[index]
		if row.ScryfallID != "" {
			scryfallIDs = append(scryfallIDs, strings.ToLower(row.ScryfallID))
		}
		if row.TCGplayerID != "" && row.GameID != catalog.GameMagic {
			tcgplayerIDs = append(tcgplayerIDs, row.TCGplayerID)
		}
	}
	cardsByKey, err := catalogService.FindCardsByProviderIDs(ctx, []string{catalog.GameMagic}, scryfallIDs)
	if err != nil {
		return nil, err
	}
	tcgplayerCards, err := catalogService.FindCardsByProviderIDs(ctx, tcgplayerGameIDs, tcgplayerIDs)
	if err != nil {
		return nil, err
	}
	maps.Copy(cardsByKey, tcgplayerCards)
	return cardsByKey, nil
}

func (r *resolution) resolveRow(row *parser.Row, defaultGameID string) Result {
	if row.Cause == parser.CauseUnsupportedGame {
		return Result{Cause: row.Cause}
	}
	if card := r.findCardByID(row); card != nil {
		return Result{Card: card, IsConfirmed: true, GameID: card.GameID}
	}
	matcher, isSupported := r.matchersByGameID[cmp.Or(row.GameID, defaultGameID)]
	if !isSupported {
		return Result{Cause: CauseCardNotFound}
	}
	return matcher.matchRow(row)
}

func (r *resolution) findCardByID(row *parser.Row) *catalog.Card {
	scryfallKey := catalog.ProviderKey{GameID: catalog.GameMagic, ProviderID: strings.ToLower(row.ScryfallID)}
	return cmp.Or(r.catalog.FindIndexedCard(row.TrocartaID), r.cardsByProviderKey[scryfallKey], r.findCardByTCGplayerID(row))
}

// findCardByTCGplayerID also checks the row's game and name, because any small integer in a
// "Product ID" column is some product's id.
func (r *resolution) findCardByTCGplayerID(row *parser.Row) *catalog.Card {
	for _, gameID := range tcgplayerGameIDs {
		card := r.cardsByProviderKey[catalog.ProviderKey{GameID: gameID, ProviderID: row.TCGplayerID}]
		if card == nil || cmp.Or(row.GameID, gameID) != gameID {
			continue
		}
		if row.Name == "" || slices.Contains(r.matchersByGameID[gameID].listCardsByName(cleanName(row.Name)), card) {
			return card
		}
	}
	return nil
}
