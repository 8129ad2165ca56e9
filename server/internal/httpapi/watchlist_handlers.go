package httpapi

import (
	"context"

	"github.com/samber/lo"

	"trocarta/server/internal/api"
	"trocarta/server/internal/database"
	"trocarta/server/internal/listing"
	"trocarta/server/internal/match"
	"trocarta/server/internal/watchlist"
)

type WatchlistHandlers struct {
	Watchlist *watchlist.Service
	Matches   *match.Service
	Clock     database.Clock
}

func (h WatchlistHandlers) ListWatchItems(ctx context.Context, request api.ListWatchItemsRequestObject) (api.ListWatchItemsResponseObject, error) {
	page, err := h.Watchlist.ListItems(ctx, getUserID(ctx), request.Params.Cursor)
	return api.ListWatchItems200JSONResponse{Items: encodeList(page.Items, encodeWatchItem), NextCursor: page.NextCursor}, err
}

func (h WatchlistHandlers) GetWatchStatus(ctx context.Context, request api.GetWatchStatusRequestObject) (api.GetWatchStatusResponseObject, error) {
	detail, err := h.Watchlist.FindItem(ctx, getUserID(ctx), request.ID)
	if detail == nil {
		return api.GetWatchStatus200JSONResponse{}, err
	}
	return api.GetWatchStatus200JSONResponse{Item: new(encodeWatchItem(*detail))}, nil
}

func (h WatchlistHandlers) ListWatchedPrintings(ctx context.Context, request api.ListWatchedPrintingsRequestObject) (api.ListWatchedPrintingsResponseObject, error) {
	ids, err := splitCatalogCardIDs(request.Params.Ids)
	if err != nil {
		return nil, err
	}
	statuses, err := h.Watchlist.ListStatuses(ctx, getUserID(ctx), ids)
	return api.ListWatchedPrintings200JSONResponse{Items: encodeList(statuses, func(status watchlist.Status) api.WatchedPrinting {
		return api.WatchedPrinting{CatalogCardID: status.PrintingID, Item: encodeWatchItem(status.Detail)}
	})}, err
}

func (h WatchlistHandlers) SaveWatchItem(ctx context.Context, request api.SaveWatchItemRequestObject) (api.SaveWatchItemResponseObject, error) {
	options := watchlist.Options{AlertsOn: request.Body.AlertsOn, IsPrintingPinned: lo.FromPtr(request.Body.IsPrintingPinned)}
	detail, err := h.Watchlist.SaveItem(ctx, getUserID(ctx), request.ID, options)
	if err != nil {
		return nil, err
	}
	return api.SaveWatchItem200JSONResponse(encodeWatchItem(*detail)), nil
}

func (h WatchlistHandlers) DeleteWatchItem(ctx context.Context, request api.DeleteWatchItemRequestObject) (api.DeleteWatchItemResponseObject, error) {
	return api.DeleteWatchItem204Response{}, h.Watchlist.DeleteItem(ctx, getUserID(ctx), request.ID)
}

func (h WatchlistHandlers) ListWatchItemListings(ctx context.Context, request api.ListWatchItemListingsRequestObject) (api.ListWatchItemListingsResponseObject, error) {
	page, err := h.Watchlist.ListNearbyListings(ctx, getUserID(ctx), request.ID, request.Params.Cursor)
	return api.ListWatchItemListings200JSONResponse(encodeListingPage(page, h.Clock())), err
}

func (h WatchlistHandlers) ListMatches(ctx context.Context, _ api.ListMatchesRequestObject) (api.ListMatchesResponseObject, error) {
	matches, err := h.Matches.ListMatches(ctx, getUserID(ctx))
	return api.ListMatches200JSONResponse{Items: encodeList(matches, h.encodeMatch)}, err
}

func (h WatchlistHandlers) encodeMatch(collector match.Match) api.Match {
	encodeDetail := func(detail listing.Detail) api.Listing { return encodeListing(&detail, h.Clock()) }
	theirListings := encodeList(collector.TheirListings, encodeDetail)
	return api.Match{
		User:          theirListings[0].Owner,
		DistanceKm:    theirListings[0].DistanceKm,
		TheirListings: theirListings,
		MyListings:    encodeList(collector.MyListings, encodeDetail),
	}
}

func encodeWatchItem(detail watchlist.Detail) api.WatchItem {
	return api.WatchItem{
		CatalogCardID:      detail.CatalogCardID,
		Card:               encodeCatalogCard(detail.Card),
		AlertsOn:           detail.AlertsOn,
		IsPrintingPinned:   detail.IsPrintingPinned,
		NearbyListingCount: detail.NearbyListingCount,
	}
}
