package httpapi

import (
	"context"

	"github.com/samber/lo"

	"trocarta/server/internal/api"
	"trocarta/server/internal/catalog"
	"trocarta/server/internal/database"
	"trocarta/server/internal/geo"
	"trocarta/server/internal/rating"
	"trocarta/server/internal/trade"
)

type TradeHandlers struct {
	Trades  *trade.Service
	Ratings *rating.Service
	Catalog *catalog.Service
	Clock   database.Clock
}

func (h TradeHandlers) ListTrades(ctx context.Context, request api.ListTradesRequestObject) (api.ListTradesResponseObject, error) {
	page, err := h.Trades.ListTrades(ctx, getUserID(ctx), trade.Scope(lo.FromPtr(request.Params.Scope)), request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	trades, err := h.encodeTrades(ctx, page.Items)
	return api.ListTrades200JSONResponse{Items: trades, NextCursor: page.NextCursor}, err
}

func (h TradeHandlers) GetUnreadMessageCount(ctx context.Context, _ api.GetUnreadMessageCountRequestObject) (api.GetUnreadMessageCountResponseObject, error) {
	unreadCount, err := h.Trades.CountUnreadMessages(ctx, getUserID(ctx))
	return api.GetUnreadMessageCount200JSONResponse{UnreadCount: unreadCount}, err
}

func (h TradeHandlers) GetTrade(ctx context.Context, request api.GetTradeRequestObject) (api.GetTradeResponseObject, error) {
	view, err := h.Trades.GetTrade(ctx, getUserID(ctx), request.ID)
	return buildTradeResponse[api.GetTrade200JSONResponse](ctx, h, view, err)
}

func (h TradeHandlers) ProposeTrade(ctx context.Context, request api.ProposeTradeRequestObject) (api.ProposeTradeResponseObject, error) {
	body := request.Body
	terms := decodeTerms(api.TradeTerms{
		RequestedItems: body.RequestedItems, OfferedItems: body.OfferedItems, Cash: body.Cash, SafeZoneID: body.SafeZoneID, MeetAt: body.MeetAt,
	})
	proposal := trade.Proposal{ID: body.ID, ListingID: body.ListingID, PreviousTradeID: body.PreviousTradeID, Terms: terms}
	view, err := h.Trades.ProposeTrade(ctx, getUserID(ctx), proposal)
	return buildTradeResponse[api.ProposeTrade200JSONResponse](ctx, h, view, err)
}

func (h TradeHandlers) CounterTrade(ctx context.Context, request api.CounterTradeRequestObject) (api.CounterTradeResponseObject, error) {
	body := request.Body
	terms := decodeTerms(api.TradeTerms{
		RequestedItems: body.RequestedItems, OfferedItems: body.OfferedItems, Cash: body.Cash, SafeZoneID: body.SafeZoneID, MeetAt: body.MeetAt,
	})
	view, err := h.Trades.CounterTrade(ctx, getUserID(ctx), request.ID, body.Revision, terms)
	return buildTradeResponse[api.CounterTrade200JSONResponse](ctx, h, view, err)
}

func (h TradeHandlers) AcceptTrade(ctx context.Context, request api.AcceptTradeRequestObject) (api.AcceptTradeResponseObject, error) {
	view, err := h.Trades.AcceptTrade(ctx, getUserID(ctx), request.ID, request.Body.Revision)
	return buildTradeResponse[api.AcceptTrade200JSONResponse](ctx, h, view, err)
}

func (h TradeHandlers) DeclineTrade(ctx context.Context, request api.DeclineTradeRequestObject) (api.DeclineTradeResponseObject, error) {
	view, err := h.Trades.DeclineTrade(ctx, getUserID(ctx), request.ID)
	return buildTradeResponse[api.DeclineTrade200JSONResponse](ctx, h, view, err)
}

func (h TradeHandlers) CancelTrade(ctx context.Context, request api.CancelTradeRequestObject) (api.CancelTradeResponseObject, error) {
	view, err := h.Trades.CancelTrade(ctx, getUserID(ctx), request.ID)
	return buildTradeResponse[api.CancelTrade200JSONResponse](ctx, h, view, err)
}

func (h TradeHandlers) CheckInTrade(ctx context.Context, request api.CheckInTradeRequestObject) (api.CheckInTradeResponseObject, error) {
	body := request.Body
	fix := trade.LocationFix{Position: geo.Point{Lat: body.Lat, Lng: body.Lng}, AccuracyMeters: body.AccuracyMeters}
	view, err := h.Trades.CheckIn(ctx, getUserID(ctx), request.ID, fix)
	return buildTradeResponse[api.CheckInTrade200JSONResponse](ctx, h, view, err)
}

// tradeResponse matches the generated 200 response of every operation that returns one trade.
type tradeResponse interface {
	~struct{ api.TradeJSONResponse }
}

// buildTradeResponse encodes a service method's result, or passes its error on.
func buildTradeResponse[Response tradeResponse](ctx context.Context, h TradeHandlers, view *trade.View, err error) (Response, error) {
	if err != nil {
		return Response{}, err
	}
	trades, err := h.encodeTrades(ctx, []trade.View{*view})
	if err != nil {
		return Response{}, err
	}
	return Response{api.TradeJSONResponse(trades[0])}, nil
}
