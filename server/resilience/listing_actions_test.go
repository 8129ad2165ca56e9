package resilience

import (
	"context"
	"fmt"
	"net/http"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
)

// pickListing returns an open listing of the page at path.
func (a *actor) pickListing(ctx context.Context, path string) (api.Listing, error) {
	var page api.ListingPage
	if err := a.sendRequest(ctx, http.MethodGet, path, nil, &page); err != nil {
		return api.Listing{}, err
	}
	return pickItem(a, page.Items, func(listing api.Listing) bool { return listing.State != api.ListingStateClosed })
}

func (a *actor) publishListing(ctx context.Context) error {
	card, _, err := a.pickCard(ctx, hasAvailableCopies)
	if err != nil {
		return err
	}
	request := apitest.NewListingRequest(card.ID, card.Quantity-card.ReservedQty)
	err = a.sendRequest(ctx, http.MethodPost, "/listings", request, nil)
	a.expectRecord("listing", request.ID, err == nil)
	return err
}

func (a *actor) updateListing(ctx context.Context) error {
	listing, err := a.pickListing(ctx, "/listings")
	if err != nil {
		return err
	}
	// A higher quantity undoes a withdrawal. A rejected retry leaves unknown whether an earlier attempt wrote.
	a.workload.ledger.forgetRecord(record{a.user.ID, "withdrawal", listing.ID})
	note := fmt.Sprint("note ", a.stepCount)
	terms := api.ListingTerms{Mode: api.ListingModeEither, Quantity: 1 + a.random.IntN(maxCopyCount), Note: &note}
	a.workload.ledger.forgetRecord(record{a.user.ID, listing.Note, listing.ID})
	if err := a.sendRequest(ctx, http.MethodPut, "/listings/"+listing.ID.String(), terms, nil); err != nil {
		return err
	}
	a.expectRecord(note, listing.ID, true)
	return nil
}

func (a *actor) closeListing(ctx context.Context) error {
	listing, err := a.pickListing(ctx, "/listings")
	if err != nil {
		return err
	}
	if err := a.sendRequest(ctx, http.MethodPost, "/listings/"+listing.ID.String()+"/close", nil, nil); err != nil {
		return err
	}
	a.expectRecord("withdrawal", listing.ID, true)
	return nil
}
