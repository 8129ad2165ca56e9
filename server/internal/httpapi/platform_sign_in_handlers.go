package httpapi

import (
	"context"

	"trocarta/server/internal/api"
	"trocarta/server/internal/auth"
)

type PlatformSignInHandlers struct {
	PlatformAuth *auth.PlatformService
}

func (h PlatformSignInHandlers) CreateAppleNonce(ctx context.Context, _ api.CreateAppleNonceRequestObject) (api.CreateAppleNonceResponseObject, error) {
	nonce, err := h.PlatformAuth.CreateAppleNonce(ctx)
	return api.CreateAppleNonce200JSONResponse{Nonce: nonce}, err
}

func (h PlatformSignInHandlers) SignInWithApple(ctx context.Context, request api.SignInWithAppleRequestObject) (api.SignInWithAppleResponseObject, error) {
	token, err := h.PlatformAuth.SignInWithApple(ctx, request.Body.IdentityToken, request.Body.AuthorizationCode, request.Body.Nonce)
	return api.SignInWithApple200JSONResponse{Token: token}, err
}

func (h PlatformSignInHandlers) SignInWithGoogle(ctx context.Context, request api.SignInWithGoogleRequestObject) (api.SignInWithGoogleResponseObject, error) {
	token, err := h.PlatformAuth.SignInWithGoogle(ctx, request.Body.IDToken)
	return api.SignInWithGoogle200JSONResponse{Token: token}, err
}
