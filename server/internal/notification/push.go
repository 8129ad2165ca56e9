package notification

import (
	"context"
	"errors"
	"strings"

	"github.com/google/uuid"
)

// ErrPushUnavailable is a permanent failure: the push is dropped without a retry.
var ErrPushUnavailable = errors.New("push delivery is unavailable")

// PushSender hands a push to a vendor, and is called concurrently. Any error but ErrPushUnavailable is
// logged and retried, so it must not contain the token.
type PushSender interface {
	SendPush(ctx context.Context, token string, push Push) error
}

// UnavailablePushSender is the sender of a server that has no push vendor.
type UnavailablePushSender struct{}

func (UnavailablePushSender) SendPush(context.Context, string, Push) error { return ErrPushUnavailable }

// Push passes through a vendor and shows on a locked screen, so it holds no chat text or meeting place.
type Push struct {
	Title  string `json:"title"`
	Body   string `json:"body"`
	Target Target `json:"target"`
}

// Target is NotificationTarget of openapi.yaml.
type Target struct {
	ID        uuid.UUID  `json:"id"`
	Kind      Kind       `json:"kind"`
	TradeID   *uuid.UUID `json:"tradeId"`
	ListingID *uuid.UUID `json:"listingId"`
}

type pushText struct{ title, body string }

// pushTexts is keyed by language and kind. {name} is the actor's display name, and {card} the card's name.
var pushTexts = map[string]map[Kind]pushText{
	"es": {
		KindTradeProposed:   {"Nueva propuesta", "{name} te propone un intercambio."},
		KindTradeCountered:  {"Nueva contraoferta", "{name} cambió la oferta."},
		KindTradeAccepted:   {"Oferta aceptada", "{name} aceptó tu oferta."},
		KindTradeDeclined:   {"Propuesta rechazada", "{name} rechazó tu propuesta."},
		KindTradeCancelled:  {"Intercambio cancelado", "Uno de tus intercambios se canceló."},
		KindTradeExpired:    {"Intercambio vencido", "Tus cartas vuelven a estar disponibles."},
		KindTradeCheckedIn:  {"Te están esperando", "{name} confirmó su llegada."},
		KindTradeCompleted:  {"Intercambio completado", "Cuéntanos cómo te fue con {name}."},
		KindMeetingReminder: {"Tu encuentro se acerca", "Falta poco para verte con {name}. Lleva tus cartas."},
		KindMessage:         {"Nuevo mensaje", "{name} te escribió."},
		KindRatingReceived:  {"Nueva valoración", "{name} valoró el intercambio."},
		KindWatchAlert:      {"Una carta que buscas", "{name} publicó {card} cerca de ti."},
	},
	"en": {
		KindTradeProposed:   {"New proposal", "{name} wants to trade with you."},
		KindTradeCountered:  {"New counteroffer", "{name} changed the offer."},
		KindTradeAccepted:   {"Offer accepted", "{name} accepted your offer."},
		KindTradeDeclined:   {"Proposal declined", "{name} declined your proposal."},
		KindTradeCancelled:  {"Trade cancelled", "One of your trades was cancelled."},
		KindTradeExpired:    {"Trade expired", "Your cards are available again."},
		KindTradeCheckedIn:  {"Your partner is waiting", "{name} checked in."},
		KindTradeCompleted:  {"Trade completed", "Tell us how it went with {name}."},
		KindMeetingReminder: {"Your meetup is coming up", "You meet {name} soon. Bring your cards."},
		KindMessage:         {"New message", "{name} wrote to you."},
		KindRatingReceived:  {"New rating", "{name} rated your trade."},
		KindWatchAlert:      {"A card on your watchlist", "{name} listed {card} near you."},
	},
}

func buildPush(target Target, language, actorName, cardName string) Push {
	text := pushTexts[language][target.Kind]
	body := strings.NewReplacer("{name}", actorName, "{card}", cardName).Replace(text.body)
	return Push{Title: text.title, Body: body, Target: target}
}
