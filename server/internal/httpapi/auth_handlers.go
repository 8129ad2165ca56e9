package httpapi

import (
	"context"

	"github.com/samber/lo"

	"trocarta/server/internal/api"
	"trocarta/server/internal/auth"
)

type AuthHandlers struct {
	Auth *auth.Service
}

func (h AuthHandlers) RequestSignInCode(ctx context.Context, request api.RequestSignInCodeRequestObject) (api.RequestSignInCodeResponseObject, error) {
	err := h.Auth.SendSignInCode(ctx, request.Body.Email, string(lo.FromPtr(request.Body.Language)))
	return api.RequestSignInCode204Response{}, err
}

func (h AuthHandlers) VerifySignInCode(ctx context.Context, request api.VerifySignInCodeRequestObject) (api.VerifySignInCodeResponseObject, error) {
	token, err := h.Auth.VerifySignInCode(ctx, request.Body.Email, request.Body.Code)
	return api.VerifySignInCode200JSONResponse{Token: token}, err
}

func (h AuthHandlers) RenewSession(ctx context.Context, _ api.RenewSessionRequestObject) (api.RenewSessionResponseObject, error) {
	token, err := h.Auth.RenewSession(ctx, getSession(ctx))
	return api.RenewSession200JSONResponse{Token: token}, err
}

func (h AuthHandlers) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	return api.SignOut204Response{}, h.Auth.RevokeSession(ctx, getSession(ctx))
}
