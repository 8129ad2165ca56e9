package httpapi

import (
	"context"

	"trocarta/server/internal/account"
	"trocarta/server/internal/accountdata"
	"trocarta/server/internal/api"
	"trocarta/server/internal/database"
)

type AccountHandlers struct {
	Accounts    *account.Service
	AccountData *accountdata.Service
	Exporter    *accountdata.Exporter
	Clock       database.Clock
}

func (h AccountHandlers) GetMe(ctx context.Context, _ api.GetMeRequestObject) (api.GetMeResponseObject, error) {
	user, err := h.getSignedInUser(ctx)
	return api.GetMe200JSONResponse(user), err
}

func (h AccountHandlers) UpdateMe(ctx context.Context, request api.UpdateMeRequestObject) (api.UpdateMeResponseObject, error) {
	changes := account.ProfileChanges{
		DisplayName:            request.Body.DisplayName,
		Currency:               (*string)(request.Body.Currency),
		SharesWatchlistOverlap: request.Body.SharesWatchlistOverlap,
	}
	if request.Body.GameIds != nil {
		changes.GameIDs = convertStrings[string](*request.Body.GameIds)
	}
	if request.Body.MutedTopics != nil {
		changes.MutedTopics = convertStrings[string](*request.Body.MutedTopics)
	}
	if err := h.AccountData.UpdateProfile(ctx, getUserID(ctx), changes, request.Body.HomeRegionID); err != nil {
		return nil, err
	}
	user, err := h.getSignedInUser(ctx)
	return api.UpdateMe200JSONResponse(user), err
}

func (h AccountHandlers) CompleteOnboarding(ctx context.Context, request api.CompleteOnboardingRequestObject) (api.CompleteOnboardingResponseObject, error) {
	body := request.Body
	profile := account.ProfileChanges{DisplayName: &body.DisplayName, GameIDs: convertStrings[string](body.GameIds), Currency: new(string(body.Currency))}
	if err := h.Accounts.CompleteOnboarding(ctx, getUserID(ctx), profile, decodeRegion(body.Region), body.HasAcceptedTerms); err != nil {
		return nil, err
	}
	user, err := h.getSignedInUser(ctx)
	return api.CompleteOnboarding200JSONResponse(user), err
}

func (h AccountHandlers) SaveRegion(ctx context.Context, request api.SaveRegionRequestObject) (api.SaveRegionResponseObject, error) {
	if err := h.AccountData.SaveRegion(ctx, getUserID(ctx), request.ID, decodeRegion(*request.Body)); err != nil {
		return nil, err
	}
	user, err := h.getSignedInUser(ctx)
	return api.SaveRegion200JSONResponse(user), err
}

func (h AccountHandlers) DeleteRegion(ctx context.Context, request api.DeleteRegionRequestObject) (api.DeleteRegionResponseObject, error) {
	if err := h.AccountData.DeleteRegion(ctx, getUserID(ctx), request.ID); err != nil {
		return nil, err
	}
	user, err := h.getSignedInUser(ctx)
	return api.DeleteRegion200JSONResponse(user), err
}

func (h AccountHandlers) GetUser(ctx context.Context, request api.GetUserRequestObject) (api.GetUserResponseObject, error) {
	user, err := h.Accounts.GetPublicUser(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetUser200JSONResponse(encodePublicUser(user, h.Clock())), nil
}

func (h AccountHandlers) getSignedInUser(ctx context.Context) (api.User, error) {
	overview, err := h.AccountData.GetOverview(ctx, getUserID(ctx))
	if err != nil {
		return api.User{}, err
	}
	return encodeUser(overview, h.Clock()), nil
}

func (h AccountHandlers) ExportAccountData(ctx context.Context, _ api.ExportAccountDataRequestObject) (api.ExportAccountDataResponseObject, error) {
	document, err := h.Exporter.ExportAccountData(ctx, getUserID(ctx))
	return api.ExportAccountData200JSONResponse(document), err
}
