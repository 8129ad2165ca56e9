package apitest

import (
	"trocarta/server/internal/api"
	"trocarta/server/internal/app"
	"trocarta/server/internal/billing"
)

// WithStoreVerifier makes store the only configured one.
func WithStoreVerifier(store billing.Store, verifier billing.Verifier) Option {
	return func(_ *app.Config, dependencies *app.Dependencies) {
		dependencies.StoreVerifiers = billing.Verifiers{store: verifier}
	}
}

func (u *User) SubmitPurchase(store billing.Store, receipt string) Response {
	return u.Post("/billing/purchases", api.PurchaseReceipt{Store: api.Store(store), Receipt: receipt})
}
