package apitest

import (
	"github.com/google/uuid"

	"trocarta/server/internal/api"
)

// NewListingRequest offers copies for cards or for cash.
func NewListingRequest(ownedCardID uuid.UUID, quantity int) api.NewListing {
	return api.NewListing{ID: uuid.New(), OwnedCardID: ownedCardID, Mode: api.ListingModeEither, Quantity: quantity}
}

func (u *User) PublishCard(ownedCardID uuid.UUID, quantity int) api.Listing {
	u.T.Helper()
	return DecodeBody[api.Listing](u.Post("/listings", NewListingRequest(ownedCardID, quantity)))
}

// AddListedCard adds a card and publishes all of its copies.
func (u *User) AddListedCard(catalogCardID string, quantity int) api.Listing {
	u.T.Helper()
	return u.PublishCard(u.AddCard(catalogCardID, quantity), quantity)
}

func (u *User) GetListing(listingID uuid.UUID) api.Listing {
	u.T.Helper()
	return DecodeBody[api.Listing](u.Get("/listings/" + listingID.String()))
}
