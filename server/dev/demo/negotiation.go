package demo

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"trocarta/server/internal/api"
	"trocarta/server/internal/chat"
)

// negotiation drives one trade. After a step fails, the later ones do nothing and err holds the cause.
type negotiation struct {
	*seeder
	proposer, owner *collector
	terms           api.TradeTerms
	trade           api.Trade
	err             error
}

type proposal struct {
	proposerName, ownerName string
	// The printings are set codes with numbers. When one is empty, any card of the collection serves.
	requestedPrinting, offeredPrinting string
	cashAmount                         string
	meetAt                             time.Time
}

func (s *seeder) proposeTrade(ctx context.Context, input proposal) *negotiation {
	n := &negotiation{seeder: s, proposer: s.collectorByName[input.proposerName], owner: s.collectorByName[input.ownerName]}
	requestedCard := n.getCard(ctx, n.owner, input.requestedPrinting)
	offeredCard := n.getCard(ctx, n.proposer, input.offeredPrinting)
	if n.err != nil {
		return n
	}
	var listing api.Listing
	if listing, n.err = s.publishCard(ctx, n.owner, requestedCard, api.ListingModeEither); n.err != nil {
		return n
	}
	n.terms = api.TradeTerms{
		RequestedItems: []api.TradeLine{{ListingID: &listing.ID, Quantity: 1}},
		OfferedItems:   []api.TradeLine{{OwnedCardID: &offeredCard.id, Quantity: 1}},
		Cash:           n.buildCash(input.cashAmount),
		SafeZoneID:     pickOne(s.random, s.zones[:4]...).ID,
		MeetAt:         input.meetAt,
	}
	n.trade, n.err = postJSON[api.Trade](ctx, n.proposer.client, "/trades", api.NewTrade{
		ID: uuid.New(), ListingID: &listing.ID, RequestedItems: n.terms.RequestedItems, OfferedItems: n.terms.OfferedItems,
		Cash: n.terms.Cash, SafeZoneID: n.terms.SafeZoneID, MeetAt: n.terms.MeetAt,
	})
	return n
}

func (n *negotiation) getCard(ctx context.Context, user *collector, printingKey string) (card ownedCard) {
	if printingKey == "" {
		return user.takeUnusedCard()
	}
	if n.err == nil {
		card, n.err = n.addCard(ctx, user, printingKey)
	}
	return card
}

func (n *negotiation) buildCash(amount string) *api.Cash {
	if amount == "" {
		return nil
	}
	return &api.Cash{Amount: amount, Currency: api.CurrencyEUR, PayerID: n.proposer.id}
}

func (n *negotiation) postAction(ctx context.Context, actor *collector, action string, body any) {
	if n.err == nil {
		n.clock.Advance(time.Minute)
		n.trade, n.err = postJSON[api.Trade](ctx, actor.client, "/trades/"+n.trade.ID.String()+"/"+action, body)
	}
}

func (n *negotiation) sendMessage(ctx context.Context, sender *collector, text string) {
	if n.err != nil {
		return
	}
	n.clock.Advance(2 * time.Minute)
	message, err := n.server.Chat.SendMessage(ctx, sender.id, chat.NewMessage{ID: uuid.New(), ChannelID: n.trade.ChatChannelID, Text: text})
	if n.err = err; err == nil {
		n.err = n.server.Chat.MarkRead(ctx, sender.id, message.ChannelID, message.Sequence)
	}
}

// markRead leaves neither party with unread messages.
func (n *negotiation) markRead(ctx context.Context) {
	if n.err == nil {
		channelID, sequence := n.trade.ChatChannelID, n.trade.LastMessage.Sequence
		n.err = errors.Join(n.server.Chat.MarkRead(ctx, n.proposer.id, channelID, sequence), n.server.Chat.MarkRead(ctx, n.owner.id, channelID, sequence))
	}
}

func (n *negotiation) counterWithCash(ctx context.Context, amount string) {
	n.postAction(ctx, n.owner, "counter", api.Counteroffer{
		Revision: n.trade.Revision, RequestedItems: n.terms.OfferedItems, OfferedItems: n.terms.RequestedItems,
		Cash: n.buildCash(amount), SafeZoneID: n.terms.SafeZoneID, MeetAt: n.terms.MeetAt,
	})
}

func (n *negotiation) acceptOffer(ctx context.Context) {
	n.postAction(ctx, n.owner, "accept", api.Acceptance{Revision: n.trade.Revision})
}

func (n *negotiation) checkIn(ctx context.Context, actor *collector) {
	n.postAction(ctx, actor, "check-in", api.CheckInRequest{Lat: n.trade.SafeZone.Lat, Lng: n.trade.SafeZone.Lng, AccuracyMeters: 10})
}

func (n *negotiation) rateTrade(ctx context.Context, rater *collector, rating api.NewRating) {
	if n.err == nil {
		_, n.err = postJSON[api.Rating](ctx, rater.client, "/trades/"+n.trade.ID.String()+"/rating", rating)
	}
}
