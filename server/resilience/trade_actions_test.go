package resilience

import (
	"context"
	"fmt"
	"net/http"
	"slices"

	"github.com/google/uuid"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
)

var (
	negotiatingStates = []api.TradeState{api.TradeStateProposed, api.TradeStateCountered}
	reservingStates   = []api.TradeState{api.TradeStateAccepted, api.TradeStateCheckingIn}
)

func isNegotiating(trade api.Trade) bool { return slices.Contains(negotiatingStates, trade.State) }

func isReserving(trade api.Trade) bool { return slices.Contains(reservingStates, trade.State) }

func (a *actor) pickTrade(ctx context.Context, isEligible func(api.Trade) bool) (api.Trade, error) {
	var page api.TradePage
	if err := a.sendRequest(ctx, http.MethodGet, "/trades?scope=open", nil, &page); err != nil {
		return api.Trade{}, err
	}
	return pickItem(a, page.Items, isEligible)
}

func (a *actor) postTradeAction(ctx context.Context, tradeID uuid.UUID, actionName string, body any) (trade api.Trade, err error) {
	err = a.sendRequest(ctx, http.MethodPost, "/trades/"+tradeID.String()+"/"+actionName, body, &trade)
	return trade, err
}

// newUniqueCash makes each offer of a user distinct, so that one that was stored twice shows.
func (a *actor) newUniqueCash() *api.Cash {
	return apitest.NewCash(a.user.ID, fmt.Sprintf("%d.00", a.stepCount))
}

func (a *actor) proposeTrade(ctx context.Context) error {
	listing, err := a.pickListing(ctx, "/users/"+a.pickOtherUserID().String()+"/listings")
	if err != nil {
		return err
	}
	card, _, err := a.pickCard(ctx, hasAvailableCopies)
	if err != nil {
		return err
	}
	proposal := api.NewTrade{
		ID: uuid.New(), ListingID: &listing.ID, Cash: a.newUniqueCash(),
		RequestedItems: []api.TradeLine{apitest.NewListingLine(listing.ID, 1+a.random.IntN(listing.Quantity))},
		OfferedItems:   []api.TradeLine{apitest.NewCardLine(card.ID, 1)},
		SafeZoneID:     a.workload.safeZoneID, MeetAt: a.workload.Clock.Now().Add(apitest.MeetingDelay),
	}
	if err := a.sendRequest(ctx, http.MethodPost, "/trades", proposal, nil); err != nil {
		return err
	}
	a.expectRecord("proposed", proposal.ID, true)
	return nil
}

func (a *actor) counterTrade(ctx context.Context) error {
	trade, err := a.pickTrade(ctx, isNegotiating)
	if err != nil {
		return err
	}
	counteroffer := a.user.NewCounteroffer(trade)
	counteroffer.Cash = a.newUniqueCash()
	if _, err := a.postTradeAction(ctx, trade.ID, "counter", counteroffer); err != nil {
		return err
	}
	a.expectRecord(fmt.Sprint("revision ", trade.Revision+1), trade.ID, true)
	return nil
}

func (a *actor) acceptTrade(ctx context.Context) error {
	trade, err := a.pickTrade(ctx, func(trade api.Trade) bool { return isNegotiating(trade) && trade.OfferAuthorID != a.user.ID })
	if err != nil {
		return err
	}
	if _, err := a.postTradeAction(ctx, trade.ID, "accept", api.Acceptance{Revision: trade.Revision}); err != nil {
		return err
	}
	a.expectRecord("accepted", trade.ID, true)
	return nil
}

func (a *actor) cancelTrade(ctx context.Context) error {
	trade, err := a.pickTrade(ctx, isAny)
	if err != nil {
		return err
	}
	if _, err := a.postTradeAction(ctx, trade.ID, "cancel", nil); err != nil {
		return err
	}
	// The request also succeeds when the other party or the server cancelled first.
	a.expectRecord("cancelled state", trade.ID, true)
	return nil
}

func (a *actor) checkIn(ctx context.Context) error {
	trade, err := a.pickTrade(ctx, isReserving)
	if err != nil {
		return err
	}
	fix := api.CheckInRequest{Lat: trade.SafeZone.Lat, Lng: trade.SafeZone.Lng, AccuracyMeters: 10}
	if trade, err = a.postTradeAction(ctx, trade.ID, "check-in", fix); err != nil {
		return err
	}
	a.expectRecord("checked_in", trade.ID, true)
	if trade.State == api.TradeStateCompleted {
		a.workload.ledger.recordCompletion(trade)
		if a.isPermanent() {
			a.workload.ledger.recordSuccess(completionName)
		}
	}
	return nil
}
