package httpapi

import (
	"context"

	"trocarta/server/internal/api"
	"trocarta/server/internal/billing"
)

type BillingHandlers struct {
	Billing *billing.Service
	// Account encodes the updated user.
	Account AccountHandlers
}

func (h BillingHandlers) SubmitPurchase(ctx context.Context, request api.SubmitPurchaseRequestObject) (api.SubmitPurchaseResponseObject, error) {
	if err := h.Billing.SubmitPurchase(ctx, getUserID(ctx), billing.Store(request.Body.Store), request.Body.Receipt); err != nil {
		return nil, err
	}
	user, err := h.Account.getSignedInUser(ctx)
	return api.SubmitPurchase200JSONResponse(user), err
}

func encodeSubscription(purchase *billing.Purchase) *api.Subscription {
	if purchase == nil {
		return nil
	}
	return &api.Subscription{Store: api.Store(purchase.Store), ProductID: purchase.ProductID, IsTrial: purchase.IsTrial, WillRenew: purchase.WillRenew}
}
