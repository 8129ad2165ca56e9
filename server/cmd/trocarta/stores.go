package main

import (
	"context"

	"trocarta/server/internal/billing"
	"trocarta/server/internal/database"
	"trocarta/server/internal/provider/appstore"
	"trocarta/server/internal/provider/googleplay"
)

type storeConfig struct {
	AppStore   appstore.Config
	GooglePlay googleplay.Config
}

// buildStoreVerifiers omits a store without settings, and fails for one with incomplete settings.
func buildStoreVerifiers(ctx context.Context, config storeConfig) (verifiers billing.Verifiers, err error) {
	verifiers = billing.Verifiers{}
	if !config.AppStore.IsEmpty() {
		if verifiers[billing.StoreAppStore], err = appstore.NewVerifier(config.AppStore, database.GetSystemTime); err != nil {
			return nil, err
		}
	}
	if !config.GooglePlay.IsEmpty() {
		if verifiers[billing.StoreGooglePlay], err = googleplay.NewVerifier(ctx, config.GooglePlay); err != nil {
			return nil, err
		}
	}
	return verifiers, nil
}
