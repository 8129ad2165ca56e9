package httpapi

import (
	"context"

	"github.com/oapi-codegen/runtime/types"

	"trocarta/server/internal/api"
	"trocarta/server/internal/stats"
)

type StatsHandlers struct {
	Stats *stats.Service
}

func (h StatsHandlers) GetStats(ctx context.Context, _ api.GetStatsRequestObject) (api.GetStatsResponseObject, error) {
	result, err := h.Stats.GetStats(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return api.GetStats200JSONResponse{
		TotalValue:    *encodeMoney(&result.TotalValue),
		CardCount:     result.CardCount,
		UnpricedCount: result.UnpricedCount,
		History:       encodeList(result.History, encodeDailyValue),
		Sets:          encodeList(result.Sets, encodeSetCompletion),
		TopCards:      encodeList(result.TopCards, encodeTopCard),
	}, nil
}

func (h StatsHandlers) ListMissingCards(ctx context.Context, request api.ListMissingCardsRequestObject) (api.ListMissingCardsResponseObject, error) {
	params := request.Params
	page, err := h.Stats.ListMissingCards(ctx, getUserID(ctx), string(params.Game), params.Set, params.Cursor)
	if err != nil {
		return nil, err
	}
	return api.ListMissingCards200JSONResponse(encodeCatalogCardPage(page)), nil
}

func encodeDailyValue(value stats.DailyValue) api.ValueSnapshot {
	return api.ValueSnapshot{Date: types.Date{Time: value.Date}, Amount: encodeAmount(value.Amount)}
}

func encodeSetCompletion(set stats.SetCompletion) api.SetCompletion {
	return api.SetCompletion{
		GameID: api.GameID(set.GameID), SetCode: set.Code, SetName: set.Name,
		OwnedCount: set.OwnedCount, CardCount: set.CardCount, IsPartial: set.IsPartial,
	}
}

func encodeTopCard(card stats.TopCard) api.TopCard {
	return api.TopCard{
		OwnedCardID: card.OwnedCardID,
		Card:        encodeCatalogCard(card.Card),
		Finish:      api.Finish(card.Finish),
		Quantity:    card.Quantity,
		Value:       *encodeMoney(&card.Value),
	}
}
