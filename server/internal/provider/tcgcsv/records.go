package tcgcsv

import (
	"context"
	"errors"
	"fmt"
	"iter"
	"slices"
	"strconv"
	"time"

	"trocarta/server/internal/catalog"
)

// FetchRecords yields the cards of gameID, priced at builtAt, with one set in memory at a time.
// A product that TCGplayer lists in several groups is yielded once, for the lowest group id.
func (client *Client) FetchRecords(ctx context.Context, gameID string, builtAt time.Time) iter.Seq2[catalog.Record, error] {
	return func(yield func(catalog.Record, error) bool) {
		game, sets, err := client.fetchSets(ctx, gameID)
		if err != nil {
			yield(catalog.Record{}, err)
			return
		}

		isYielded := map[string]bool{}
		for _, set := range sets {
			records, err := client.fetchSetRecords(ctx, game, set)
			if err != nil {
				yield(catalog.Record{}, err)
				return
			}
			for _, record := range records {
				if isYielded[record.ProviderID] {
					continue
				}
				isYielded[record.ProviderID] = true
				record.PricedAt = builtAt
				if !yield(record, nil) {
					return
				}
			}
		}
		if len(isYielded) == 0 {
			yield(catalog.Record{}, fmt.Errorf("category %d has no numbered product in %d groups", game.categoryID, len(sets)))
		}
	}
}

func (client *Client) fetchSets(ctx context.Context, gameID string) (game, []set, error) {
	index := slices.IndexFunc(games, func(game game) bool { return game.id == gameID })
	if index < 0 {
		return game{}, nil, fmt.Errorf("gameID %q has no TCGCSV category", gameID)
	}
	groups, err := fetchResults[group](ctx, client, fmt.Sprintf("/tcgplayer/%d/groups", games[index].categoryID))
	return games[index], buildSets(groups), err
}

func (client *Client) fetchSetRecords(ctx context.Context, game game, set set) ([]catalog.Record, error) {
	groupPath := fmt.Sprintf("/tcgplayer/%d/%d", game.categoryID, set.groupID)
	products, err := fetchOptionalResults[product](ctx, client, groupPath+"/products")
	if err != nil {
		return nil, err
	}
	// Sealed products have no number. A rarity would also match code cards and inserts.
	cards := slices.DeleteFunc(products, func(product product) bool { return product.getAttribute("Number") == "" })
	if len(cards) == 0 {
		return nil, nil
	}
	prices, err := fetchOptionalResults[price](ctx, client, groupPath+"/prices")
	if err != nil {
		return nil, err
	}
	if subtypes := game.listUnknownSubtypes(prices); len(subtypes) > 0 {
		client.logger.WarnContext(ctx, "skipped unknown TCGCSV price subtypes", "path", groupPath, "subtypes", subtypes)
	}

	table := buildPriceTable(prices)
	records := make([]catalog.Record, len(cards))
	for index := range cards {
		records[index] = buildRecord(game, set, &cards[index], table)
	}
	return records, nil
}

// fetchOptionalResults treats a missing file as empty, so that one group cannot fail its game.
func fetchOptionalResults[Result any](ctx context.Context, client *Client, path string) ([]Result, error) {
	results, err := fetchResults[Result](ctx, client, path)
	if errors.Is(err, errMissingFile) {
		client.logger.WarnContext(ctx, "skipped a missing TCGCSV file", "path", path)
		return nil, nil
	}
	return results, err
}

func buildRecord(game game, set set, card *product, prices priceTable) catalog.Record {
	number := card.getAttribute("Number")
	normalPrice, foilPrice := prices.findFirstPrice(card.ID, game.normalSubtypes), prices.findFirstPrice(card.ID, game.foilSubtypes)
	record := catalog.Record{
		GameID:            game.id,
		ProviderID:        strconv.Itoa(card.ID),
		SetCode:           set.code,
		SetName:           set.name,
		Number:            number,
		Name:              stripCardNumber(card.Name, number),
		Rarity:            card.getAttribute("Rarity"),
		PriceUSD:          normalPrice.Cents,
		FoilPriceUSD:      foilPrice.Cents,
		HasMalformedPrice: normalPrice.IsMalformed || foilPrice.IsMalformed,
	}
	if card.ImageCount > 0 {
		record.ImageURL = card.ImageURL
	}
	if game.id == catalog.GameLorcana {
		record.Name, record.Number = convertLorcanaPrinting(record.Name, record.Number)
	}
	return record
}
