package stats

import (
	"cmp"
	"context"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"trocarta/server/internal/catalog"
	"trocarta/server/internal/database"
)

// SetCompletion counts distinct numbers, in any finish, condition or language.
type SetCompletion struct {
	catalog.Set
	GameID     string
	OwnedCount int
}

// listSetCompletions returns the sets of holdings, most complete first and partial sets last.
func (s *Service) listSetCompletions(holdings []*Holding) []SetCompletion {
	var completions []SetCompletion
	for gameID, gameHoldings := range lo.GroupBy(holdings, func(holding *Holding) string { return holding.Card.GameID }) {
		holdingsBySet := lo.GroupBy(gameHoldings, func(holding *Holding) string { return holding.Card.SetCode })
		for _, set := range s.catalog.ListSets(gameID) {
			if setHoldings, isOwned := holdingsBySet[set.Code]; isOwned {
				numbers := lo.UniqMap(setHoldings, func(holding *Holding, _ int) string { return holding.Card.Number })
				// An owned card can be up to a minute newer than this replica's catalog index.
				set.CardCount = max(set.CardCount, len(numbers))
				completions = append(completions, SetCompletion{Set: set, GameID: gameID, OwnedCount: len(numbers)})
			}
		}
	}
	slices.SortFunc(completions, compareCompletions)
	return completions
}

func compareCompletions(left, right SetCompletion) int {
	return cmp.Or(
		// Cross-multiplying compares the two fractions exactly.
		cmp.Compare(getNumerator(right)*left.CardCount, getNumerator(left)*right.CardCount),
		cmp.Compare(right.OwnedCount, left.OwnedCount),
		strings.Compare(left.Name, right.Name),
		strings.Compare(left.GameID, right.GameID),
		strings.Compare(left.Code, right.Code),
	)
}

// getNumerator returns 0 for a partial set, whose fraction is unknown.
func getNumerator(completion SetCompletion) int {
	return lo.Ternary(completion.IsPartial, 0, completion.OwnedCount)
}

// ListMissingCards returns one printing for each number of a set that the user lacks. The cursor is a
// number and not an offset, so adding a card between two pages skips none.
func (s *Service) ListMissingCards(ctx context.Context, userID uuid.UUID, gameID, setCode string, cursor *string) (database.Page[*catalog.Card], error) {
	var emptyPage database.Page[*catalog.Card]
	if _, err := s.getProUser(ctx, userID); err != nil {
		return emptyPage, err
	}
	lastNumber, err := database.DecodeCursor[string](cursor)
	if err != nil {
		return emptyPage, err
	}
	checklist, err := s.catalog.ListSetChecklist(gameID, setCode)
	if err != nil {
		return emptyPage, err
	}
	if lastNumber != nil {
		lastKey := catalog.BuildNumberSortKey(*lastNumber)
		checklist = lo.DropWhile(checklist, func(card *catalog.Card) bool { return catalog.BuildNumberSortKey(card.Number) <= lastKey })
	}
	ownedNumbers, err := s.listOwnedNumbers(ctx, userID, gameID, setCode)
	if err != nil {
		return emptyPage, err
	}
	ownedNumberSet := lo.Keyify(ownedNumbers)
	missingCards := lo.Reject(checklist, func(card *catalog.Card, _ int) bool { return lo.HasKey(ownedNumberSet, card.Number) })
	return database.NewPage(missingCards, catalog.PageSize, func(card *catalog.Card) string { return card.Number })
}

func (s *Service) listOwnedNumbers(ctx context.Context, userID uuid.UUID, gameID, setCode string) ([]string, error) {
	var numbers []string
	err := s.db.WithContext(ctx).Raw(`SELECT DISTINCT card.number
		FROM owned_cards AS owned JOIN catalog_cards AS card ON card.id = owned.catalog_card_id
		WHERE owned.user_id = ? AND owned.quantity > 0 AND card.game_id = ? AND card.set_code = ?`,
		userID, gameID, setCode).Scan(&numbers).Error
	return numbers, err
}
