package app

import (
	"context"

	"trocarta/server/internal/auth"
	"trocarta/server/internal/database"
	"trocarta/server/internal/provider/apple"
	"trocarta/server/internal/provider/google"
)

// SignInConfig is documented in docs/sign-in.md.
type SignInConfig struct {
	Apple  apple.Config
	Google google.Config
}

// BuildProviders omits a provider without settings, and fails for one with incomplete settings.
func (c SignInConfig) BuildProviders(ctx context.Context, clock database.Clock) (providers auth.IdentityProviders, err error) {
	if !c.Apple.IsEmpty() {
		if providers.Apple, err = apple.NewClient(ctx, c.Apple, clock); err != nil {
			return auth.IdentityProviders{}, err
		}
	}
	if !c.Google.IsEmpty() {
		providers.Google = google.NewVerifier(ctx, c.Google, clock)
	}
	return providers, nil
}
