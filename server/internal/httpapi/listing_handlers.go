package httpapi

import (
	"context"

	"github.com/samber/lo"

	"trocarta/server/internal/api"
	"trocarta/server/internal/database"
	"trocarta/server/internal/listing"
)

type ListingHandlers struct {
	Listings *listing.Service
	Clock    database.Clock
}

func (h ListingHandlers) CreateListing(ctx context.Context, request api.CreateListingRequestObject) (api.CreateListingResponseObject, error) {
	body := request.Body
	terms := decodeListingTerms(api.ListingTerms{
		Mode: body.Mode, Quantity: body.Quantity, AskPrice: body.AskPrice, Note: body.Note,
		PhotoKeys: body.PhotoKeys, BoostRequested: body.BoostRequested,
	})
	detail, err := h.Listings.CreateListing(ctx, getUserID(ctx), body.ID, body.OwnedCardID, terms)
	if err != nil {
		return nil, err
	}
	return api.CreateListing200JSONResponse(encodeListing(detail, h.Clock())), nil
}

func (h ListingHandlers) GetListing(ctx context.Context, request api.GetListingRequestObject) (api.GetListingResponseObject, error) {
	detail, err := h.Listings.GetListing(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetListing200JSONResponse(encodeListing(detail, h.Clock())), nil
}

func (h ListingHandlers) UpdateListing(ctx context.Context, request api.UpdateListingRequestObject) (api.UpdateListingResponseObject, error) {
	detail, err := h.Listings.UpdateListing(ctx, getUserID(ctx), request.ID, decodeListingTerms(*request.Body))
	if err != nil {
		return nil, err
	}
	return api.UpdateListing200JSONResponse(encodeListing(detail, h.Clock())), nil
}

func (h ListingHandlers) CloseListing(ctx context.Context, request api.CloseListingRequestObject) (api.CloseListingResponseObject, error) {
	detail, err := h.Listings.CloseListing(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.CloseListing200JSONResponse(encodeListing(detail, h.Clock())), nil
}

func (h ListingHandlers) SetListingBoost(ctx context.Context, request api.SetListingBoostRequestObject) (api.SetListingBoostResponseObject, error) {
	if err := h.Listings.SetBoost(ctx, getUserID(ctx), request.ID, request.Body.BoostRequested); err != nil {
		return nil, err
	}
	detail, err := h.Listings.GetListing(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.SetListingBoost200JSONResponse(encodeListing(detail, h.Clock())), nil
}

func (h ListingHandlers) ListMyListings(ctx context.Context, request api.ListMyListingsRequestObject) (api.ListMyListingsResponseObject, error) {
	page, err := h.Listings.ListOwnListings(ctx, getUserID(ctx), request.Params.OwnedCardID, request.Params.Cursor)
	return api.ListMyListings200JSONResponse(encodeListingPage(page, h.Clock())), err
}

func (h ListingHandlers) ListUserListings(ctx context.Context, request api.ListUserListingsRequestObject) (api.ListUserListingsResponseObject, error) {
	page, err := h.Listings.ListUserListings(ctx, getUserID(ctx), request.ID, lo.FromPtr(request.Params.Q), request.Params.Cursor)
	return api.ListUserListings200JSONResponse(encodeListingPage(page, h.Clock())), err
}
