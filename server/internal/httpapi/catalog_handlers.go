package httpapi

import (
	"context"
	"strings"

	"github.com/samber/lo"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apperror"
	"trocarta/server/internal/catalog"
	"trocarta/server/internal/database"
)

const maxCatalogCardIDCount = 200

type CatalogHandlers struct {
	Catalog *catalog.Service
}

func (h CatalogHandlers) SearchCatalog(_ context.Context, request api.SearchCatalogRequestObject) (api.SearchCatalogResponseObject, error) {
	page, err := h.Catalog.SearchCards(catalog.SearchQuery{
		GameID:  string(request.Params.Game),
		Text:    request.Params.Q,
		SetCode: lo.FromPtr(request.Params.Set),
		Cursor:  request.Params.Cursor,
	})
	if err != nil {
		return nil, err
	}
	return api.SearchCatalog200JSONResponse(encodeCatalogCardPage(page)), nil
}

func (h CatalogHandlers) ListCatalogSets(_ context.Context, request api.ListCatalogSetsRequestObject) (api.ListCatalogSetsResponseObject, error) {
	sets := h.Catalog.ListSets(string(request.Params.Game))
	return api.ListCatalogSets200JSONResponse{Items: encodeList(sets, encodeCatalogSet)}, nil
}

func (h CatalogHandlers) ListCardPrintings(ctx context.Context, request api.ListCardPrintingsRequestObject) (api.ListCardPrintingsResponseObject, error) {
	page, err := h.Catalog.ListPrintings(ctx, request.ID, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	return api.ListCardPrintings200JSONResponse(encodeCatalogCardPage(page)), nil
}

func (h CatalogHandlers) ListPrices(ctx context.Context, request api.ListPricesRequestObject) (api.ListPricesResponseObject, error) {
	ids, err := splitCatalogCardIDs(request.Params.Ids)
	if err != nil {
		return nil, err
	}
	prices, err := h.Catalog.ListPrices(ctx, ids)
	if err != nil {
		return nil, err
	}
	return api.ListPrices200JSONResponse{Items: encodeList(prices, encodeReferencePrice)}, nil
}

func splitCatalogCardIDs(parameter string) ([]string, error) {
	ids := strings.Split(parameter, ",")
	if len(ids) > maxCatalogCardIDCount {
		return nil, apperror.Invalid("ids", "ids has %d elements; the maximum is %d", len(ids), maxCatalogCardIDCount)
	}
	return ids, nil
}

func encodeCatalogCardPage(page database.Page[*catalog.Card]) api.CatalogCardPage {
	return api.CatalogCardPage{Items: encodeList(page.Items, encodeCatalogCard), NextCursor: page.NextCursor}
}

func encodeCatalogCard(card *catalog.Card) api.CatalogCard {
	encoded := api.CatalogCard{
		ID:      card.ID,
		GameID:  api.GameID(card.GameID),
		SetCode: card.SetCode,
		SetName: card.SetName,
		Number:  card.Number,
		Name:    card.Name,
		Rarity:  card.Rarity,
		Prices:  encodeList(card.Prices, encodeReferencePrice),
	}
	if card.NameEs != "" {
		encoded.NameEs = &card.NameEs
	}
	if card.ImageURL != "" {
		encoded.ImageURL = &card.ImageURL
	}
	return encoded
}

func encodeCatalogSet(set catalog.Set) api.CatalogSet {
	return api.CatalogSet{Code: set.Code, Name: set.Name, CardCount: set.CardCount}
}

func encodeReferencePrice(price catalog.ReferencePrice) api.ReferencePrice {
	return api.ReferencePrice{
		CatalogCardID: price.CatalogCardID,
		Finish:        api.Finish(price.Finish),
		PriceUsd:      price.PriceUSD.String(),
		Source:        price.Source,
		FetchedAt:     price.FetchedAt,
	}
}

func encodeExchangeRate(rate catalog.ExchangeRate) api.ExchangeRate {
	return api.ExchangeRate{Currency: api.Currency(rate.Currency), UnitsPerUsd: rate.UnitsPerUSD.String(), FetchedAt: rate.FetchedAt.UTC()}
}
