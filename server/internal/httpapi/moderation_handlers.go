package httpapi

import (
	"context"

	"github.com/samber/lo"

	"trocarta/server/internal/account"
	"trocarta/server/internal/api"
	"trocarta/server/internal/database"
	"trocarta/server/internal/moderation"
)

type ModerationHandlers struct {
	Moderation *moderation.Service
	Clock      database.Clock
}

func (h ModerationHandlers) BlockUser(ctx context.Context, request api.BlockUserRequestObject) (api.BlockUserResponseObject, error) {
	return api.BlockUser204Response{}, h.Moderation.BlockUser(ctx, getUserID(ctx), request.ID)
}

func (h ModerationHandlers) UnblockUser(ctx context.Context, request api.UnblockUserRequestObject) (api.UnblockUserResponseObject, error) {
	return api.UnblockUser204Response{}, h.Moderation.UnblockUser(ctx, getUserID(ctx), request.ID)
}

func (h ModerationHandlers) ListBlockedUsers(ctx context.Context, request api.ListBlockedUsersRequestObject) (api.ListBlockedUsersResponseObject, error) {
	page, err := h.Moderation.ListBlockedUsers(ctx, getUserID(ctx), request.Params.Cursor)
	users := encodeList(page.Items, func(user *account.User) api.PublicUser { return encodePublicUser(user, h.Clock()) })
	return api.ListBlockedUsers200JSONResponse{Items: users, NextCursor: page.NextCursor}, err
}

func (h ModerationHandlers) CreateReport(ctx context.Context, request api.CreateReportRequestObject) (api.CreateReportResponseObject, error) {
	body := request.Body
	report, err := h.Moderation.CreateReport(ctx, getUserID(ctx), moderation.NewReport{
		ID:           body.ID,
		TargetUserID: body.TargetUserID,
		Reason:       string(body.Reason),
		Details:      lo.FromPtr(body.Details),
		ListingID:    body.ListingID,
		TradeID:      body.TradeID,
		MessageID:    body.MessageID,
		RatingID:     body.RatingID,
	})
	if err != nil {
		return nil, err
	}
	return api.CreateReport200JSONResponse(h.encodeReport(report)), nil
}

func (h ModerationHandlers) ListReports(ctx context.Context, request api.ListReportsRequestObject) (api.ListReportsResponseObject, error) {
	page, err := h.Moderation.ListReports(ctx, getUserID(ctx), request.Params.Cursor)
	return api.ListReports200JSONResponse{Items: encodeList(page.Items, h.encodeReport), NextCursor: page.NextCursor}, err
}

func (h ModerationHandlers) encodeReport(report *moderation.Report) api.Report {
	return api.Report{
		ID:         report.ID,
		TargetUser: encodePublicUser(report.TargetUser, h.Clock()),
		Reason:     api.ReportReason(report.Reason),
		Details:    report.Details,
		State:      api.ReportState(report.State),
		CreatedAt:  report.CreatedAt,
	}
}
