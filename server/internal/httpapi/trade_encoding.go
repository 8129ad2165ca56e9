package httpapi

import (
	"context"
	"slices"
	"time"

	"github.com/samber/lo"

	"trocarta/server/internal/api"
	"trocarta/server/internal/catalog"
	"trocarta/server/internal/rating"
	"trocarta/server/internal/trade"
)

// decodeTerms joins the two lists, since a line's direction follows from who owns its card.
func decodeTerms(terms api.TradeTerms) trade.Terms {
	decodedTerms := trade.Terms{SafeZoneID: terms.SafeZoneID, MeetAt: terms.MeetAt}
	for _, line := range slices.Concat(terms.RequestedItems, terms.OfferedItems) {
		decodedTerms.Lines = append(decodedTerms.Lines, trade.Line{ListingID: line.ListingID, OwnedCardID: line.OwnedCardID, Quantity: line.Quantity})
	}
	if cash := terms.Cash; cash != nil {
		decodedTerms.Cash = &trade.Cash{Money: *decodeMoney(&api.Money{Amount: cash.Amount, Currency: cash.Currency}), PayerID: cash.PayerID}
	}
	return decodedTerms
}

// encodeTrades adds the catalog cards and the signed-in user's rating status.
func (h TradeHandlers) encodeTrades(ctx context.Context, views []trade.View) ([]api.Trade, error) {
	var catalogCardIDs []string
	for _, view := range views {
		for _, item := range slices.Concat(view.Offer.Items, lo.FromPtr(view.PreviousOffer).Items) {
			catalogCardIDs = append(catalogCardIDs, item.Variant.CatalogCardID)
		}
	}
	cards, err := h.Catalog.GetCards(ctx, catalogCardIDs)
	if err != nil {
		return nil, err
	}
	statuses, err := h.Ratings.GetStatuses(ctx, getUserID(ctx), views)
	if err != nil {
		return nil, err
	}
	return encodeList(views, func(view trade.View) api.Trade { return encodeTrade(view, statuses[view.ID], cards, h.Clock()) }), nil
}

func encodeTrade(view trade.View, ratingStatus rating.Status, cards map[string]*catalog.Card, now time.Time) api.Trade {
	offer := encodeOffer(view.Offer, cards)
	encodedTrade := api.Trade{
		ID:                view.ID,
		ListingID:         view.ListingID,
		ProposerID:        view.ProposerID,
		OwnerID:           view.OwnerID,
		Counterparty:      encodePublicUser(view.Counterparty, now),
		State:             api.TradeState(view.State),
		Revision:          offer.Revision,
		OfferAuthorID:     offer.OfferAuthorID,
		Items:             offer.Items,
		Cash:              offer.Cash,
		SafeZoneID:        offer.SafeZoneID,
		SafeZone:          offer.SafeZone,
		MeetAt:            offer.MeetAt,
		ProposerCheckInAt: view.ProposerCheckInAt,
		OwnerCheckInAt:    view.OwnerCheckInAt,
		CompletedAt:       view.CompletedAt,
		MyRatingStars:     ratingStatus.GivenStars,
		CanRate:           ratingStatus.CanRate,
		ChatChannelID:     view.ChatChannelID,
		UnreadCount:       view.Chat.UnreadCount,
		CreatedAt:         view.CreatedAt,
		UpdatedAt:         view.UpdatedAt,
	}
	if view.PreviousOffer != nil {
		encodedTrade.PreviousOffer = new(encodeOffer(view.PreviousOffer, cards))
	}
	if view.Chat.LastMessage != nil {
		encodedTrade.LastMessage = new(EncodeMessage(view.Chat.LastMessage))
	}
	return encodedTrade
}

func encodeOffer(offer *trade.Offer, cards map[string]*catalog.Card) api.Offer {
	encodedOffer := api.Offer{
		Revision:      offer.Revision,
		OfferAuthorID: offer.AuthorID,
		Items:         encodeList(offer.Items, func(item trade.Item) api.TradeItem { return encodeTradeItem(item, cards) }),
		SafeZoneID:    offer.SafeZoneID,
		SafeZone:      encodeSafeZone(offer.SafeZone),
		MeetAt:        offer.MeetAt,
	}
	if cash := encodeMoney(offer.Cash.GetMoney()); cash != nil {
		encodedOffer.Cash = &api.Cash{Amount: cash.Amount, Currency: cash.Currency, PayerID: *offer.CashPayerID}
	}
	return encodedOffer
}

func encodeTradeItem(item trade.Item, cards map[string]*catalog.Card) api.TradeItem {
	return api.TradeItem{
		OwnedCardID: item.OwnedCardID,
		ListingID:   item.ListingID,
		FromUserID:  item.FromUserID,
		Quantity:    item.Quantity,
		Card:        encodeCatalogCard(cards[item.Variant.CatalogCardID]),
		Condition:   api.Condition(item.Variant.Condition),
		Finish:      api.Finish(item.Variant.Finish),
		Language:    api.CardLanguage(item.Variant.Language),
		AskPrice:    encodeMoney(item.AskPrice.GetMoney()),
	}
}
