package httpapi

import (
	"context"

	"github.com/samber/lo"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apperror"
	"trocarta/server/internal/geo"
	"trocarta/server/internal/listing"
)

func (h ListingHandlers) ExploreListings(ctx context.Context, request api.ExploreListingsRequestObject) (api.ExploreListingsResponseObject, error) {
	params := request.Params
	if (params.Lat == nil) != (params.Lng == nil) {
		return nil, apperror.Invalid("lat", "lat and lng must be sent together")
	}
	query := decodeExploreFilters(params)
	if params.Lat != nil {
		position := geo.Point{Lat: *params.Lat, Lng: *params.Lng}.Round()
		query.Viewport = new(geo.NewViewport(position.Lat, position.Lat, position.Lng, position.Lng))
	}
	page, err := h.Listings.ExploreListings(ctx, getUserID(ctx), query)
	return api.ExploreListings200JSONResponse(encodeListingPage(page, h.Clock())), err
}

func (h ListingHandlers) GetExploreMap(ctx context.Context, request api.GetExploreMapRequestObject) (api.GetExploreMapResponseObject, error) {
	params := request.Params
	if params.South > params.North {
		return nil, apperror.Invalid("south", "south is greater than north")
	}
	query := decodeExploreFilters(api.ExploreListingsParams{
		Game: params.Game, Q: params.Q, Condition: params.Condition, Finish: params.Finish, Set: params.Set, RegionID: params.RegionID,
	})
	query.Viewport = new(geo.NewViewport(params.South, params.North, params.West, params.East))
	pins, err := h.Listings.ListMapPins(ctx, getUserID(ctx), query)
	return api.GetExploreMap200JSONResponse{Items: encodeList(pins, encodeMapPin)}, err
}

func decodeExploreFilters(params api.ExploreListingsParams) listing.ExploreQuery {
	return listing.ExploreQuery{
		GameID:    string(lo.FromPtr(params.Game)),
		NameQuery: lo.FromPtr(params.Q),
		Condition: string(lo.FromPtr(params.Condition)),
		Finish:    string(lo.FromPtr(params.Finish)),
		SetCode:   lo.FromPtr(params.Set),
		RegionID:  params.RegionID,
		Cursor:    params.Cursor,
	}
}

func encodeMapPin(pin listing.MapPin) api.MapPin {
	position := pin.PositionID.GetPoint()
	return api.MapPin{Lat: position.Lat, Lng: position.Lng, Count: pin.ListingCount}
}
