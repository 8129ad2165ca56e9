package httpapi

import (
	"context"

	"github.com/samber/lo"

	"trocarta/server/internal/api"
	"trocarta/server/internal/database"
	"trocarta/server/internal/rating"
)

type RatingHandlers struct {
	Ratings *rating.Service
	Clock   database.Clock
}

func (h RatingHandlers) RateTrade(ctx context.Context, request api.RateTradeRequestObject) (api.RateTradeResponseObject, error) {
	givenRating, err := h.Ratings.RateTrade(ctx, getUserID(ctx), request.ID, request.Body.Stars, lo.FromPtr(request.Body.Comment))
	if err != nil {
		return nil, err
	}
	return api.RateTrade200JSONResponse(h.encodeRating(givenRating)), nil
}

func (h RatingHandlers) ListUserRatings(ctx context.Context, request api.ListUserRatingsRequestObject) (api.ListUserRatingsResponseObject, error) {
	page, err := h.Ratings.ListReceivedRatings(ctx, request.ID, request.Params.Cursor)
	return api.ListUserRatings200JSONResponse{Items: encodeList(page.Items, h.encodeRating), NextCursor: page.NextCursor}, err
}

func (h RatingHandlers) encodeRating(value *rating.Rating) api.Rating {
	encodedRating := api.Rating{ID: value.ID, RateeID: value.RateeID, Stars: value.Stars, Comment: value.Comment, CreatedAt: value.CreatedAt}
	if value.Rater != nil {
		encodedRating.Rater = new(encodePublicUser(value.Rater, h.Clock()))
	}
	return encodedRating
}
