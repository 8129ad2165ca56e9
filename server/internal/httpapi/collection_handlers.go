package httpapi

import (
	"context"

	"github.com/samber/lo"

	"trocarta/server/internal/api"
	"trocarta/server/internal/collectionsync"
)

type CollectionHandlers struct {
	CollectionSync *collectionsync.Service
}

func (h CollectionHandlers) GetCollection(ctx context.Context, request api.GetCollectionRequestObject) (api.GetCollectionResponseObject, error) {
	delta, err := h.CollectionSync.GetDelta(ctx, getUserID(ctx), lo.FromPtr(request.Params.SinceVersion))
	if err != nil {
		return nil, err
	}
	return api.GetCollection200JSONResponse(encodeDelta(delta)), nil
}

func (h CollectionHandlers) GetCollectionPrices(ctx context.Context, _ api.GetCollectionPricesRequestObject) (api.GetCollectionPricesResponseObject, error) {
	prices, err := h.CollectionSync.GetPrices(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return api.GetCollectionPrices200JSONResponse{
		Prices:        encodeList(prices.ReferencePrices, encodeReferencePrice),
		ExchangeRates: encodeList(prices.ExchangeRates, encodeExchangeRate),
	}, nil
}

func (h CollectionHandlers) ApplyCollectionEdits(ctx context.Context, request api.ApplyCollectionEditsRequestObject) (api.ApplyCollectionEditsResponseObject, error) {
	results, err := h.CollectionSync.ApplyEdits(ctx, getUserID(ctx), encodeList(request.Body.Edits, decodeEdit))
	return api.ApplyCollectionEdits200JSONResponse{Results: encodeList(results, encodeEditResult)}, err
}
