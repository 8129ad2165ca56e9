package apitest

import (
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/api"
	"trocarta/server/internal/geo"
	"trocarta/server/internal/safezone"
)

// MeetingDelay is how far ahead NewProposal sets the meeting. It is inside the check-in window.
const MeetingDelay = time.Hour

// ZonePosition is the position of the safe zone that NewProposal uses.
var ZonePosition = geo.Point{Lat: 40.4169, Lng: -3.7035}

// SaveSafeZone returns the id of an approved zone. The same name gives the same zone.
func (s *Server) SaveSafeZone(name string, position geo.Point) uuid.UUID {
	s.t.Helper()
	zones, err := s.App.SafeZones.SaveZones(s.t.Context(), []safezone.ZoneInput{
		{Name: name, PlaceRef: "test:" + name, Position: position, Category: safezone.CategoryStore},
	})
	require.NoError(s.t, err)
	return zones[0].ID
}

func NewListingLine(listingID uuid.UUID, quantity int) api.TradeLine {
	return api.TradeLine{ListingID: &listingID, Quantity: quantity}
}

func NewCardLine(ownedCardID uuid.UUID, quantity int) api.TradeLine {
	return api.TradeLine{OwnedCardID: &ownedCardID, Quantity: quantity}
}

func NewCash(payerID uuid.UUID, amount string) *api.Cash {
	return &api.Cash{Amount: amount, Currency: api.CurrencyEUR, PayerID: payerID}
}

// NewProposal requests one copy of the listing for offeredItems, or for 10 EUR when there are none.
func (u *User) NewProposal(listingID uuid.UUID, offeredItems ...api.TradeLine) api.NewTrade {
	proposal := api.NewTrade{
		ID:             uuid.New(),
		ListingID:      &listingID,
		RequestedItems: []api.TradeLine{NewListingLine(listingID, 1)},
		OfferedItems:   append([]api.TradeLine{}, offeredItems...),
		SafeZoneID:     u.Server.SaveSafeZone("Tienda Sol", ZonePosition),
		MeetAt:         u.Server.Clock.Now().Add(MeetingDelay),
	}
	if len(offeredItems) == 0 {
		proposal.Cash = NewCash(u.ID, "10.00")
	}
	return proposal
}

// NewCounteroffer repeats the trade's current terms, naming each item by its owned card.
func (u *User) NewCounteroffer(trade api.Trade) api.Counteroffer {
	counteroffer := api.Counteroffer{
		Revision: trade.Revision, Cash: trade.Cash, SafeZoneID: trade.SafeZoneID, MeetAt: trade.MeetAt,
		RequestedItems: []api.TradeLine{}, OfferedItems: []api.TradeLine{},
	}
	for _, item := range trade.Items {
		if line := NewCardLine(item.OwnedCardID, item.Quantity); item.FromUserID == u.ID {
			counteroffer.OfferedItems = append(counteroffer.OfferedItems, line)
		} else {
			counteroffer.RequestedItems = append(counteroffer.RequestedItems, line)
		}
	}
	return counteroffer
}

// NewRepeatedProposal repeats the terms of a closed trade.
func (u *User) NewRepeatedProposal(trade api.Trade) api.NewTrade {
	terms := u.NewCounteroffer(trade)
	return api.NewTrade{
		ID: uuid.New(), PreviousTradeID: &trade.ID, RequestedItems: terms.RequestedItems, OfferedItems: terms.OfferedItems,
		Cash: terms.Cash, SafeZoneID: terms.SafeZoneID, MeetAt: terms.MeetAt,
	}
}

func (u *User) ProposeTrade(proposal api.NewTrade) api.Trade {
	u.T.Helper()
	return DecodeBody[api.Trade](u.Post("/trades", proposal))
}

func (u *User) GetTrade(tradeID uuid.UUID) api.Trade {
	u.T.Helper()
	return DecodeBody[api.Trade](u.Get("/trades/" + tradeID.String()))
}

// PostTradeAction posts body to /trades/{id}/{action}.
func (u *User) PostTradeAction(trade api.Trade, action string, body any) Response {
	return u.Post("/trades/"+trade.ID.String()+"/"+action, body)
}

// PostAcceptance answers the revision that trade holds.
func (u *User) PostAcceptance(trade api.Trade) Response {
	return u.PostTradeAction(trade, "accept", api.Acceptance{Revision: trade.Revision})
}

// PostCheckIn sends an accurate fix at the trade's safe zone.
func (u *User) PostCheckIn(trade api.Trade) Response {
	return u.PostTradeAction(trade, "check-in", api.CheckInRequest{Lat: trade.SafeZone.Lat, Lng: trade.SafeZone.Lng, AccuracyMeters: 10})
}

func (u *User) CounterTrade(trade api.Trade, counteroffer api.Counteroffer) api.Trade {
	u.T.Helper()
	return DecodeBody[api.Trade](u.PostTradeAction(trade, "counter", counteroffer))
}

func (u *User) AcceptTrade(trade api.Trade) api.Trade {
	u.T.Helper()
	return DecodeBody[api.Trade](u.PostAcceptance(trade))
}

func (u *User) CancelTrade(trade api.Trade) api.Trade {
	u.T.Helper()
	return DecodeBody[api.Trade](u.PostTradeAction(trade, "cancel", nil))
}

func (u *User) CheckIn(trade api.Trade) api.Trade {
	u.T.Helper()
	return DecodeBody[api.Trade](u.PostCheckIn(trade))
}

// ListMessages returns a page of the trade's chat. query is empty or starts with "?".
func (u *User) ListMessages(trade api.Trade, query string) api.MessagePage {
	u.T.Helper()
	return DecodeBody[api.MessagePage](u.Get("/chats/" + trade.ChatChannelID.String() + query))
}
