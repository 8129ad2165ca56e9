package resilience

import (
	"context"
	"errors"
	"fmt"
	"net/http"

	"trocarta/server/internal/api"
	"trocarta/server/internal/trade"
)

func (a *actor) blockUser(ctx context.Context) error {
	blockedID := a.pickOtherUserID()
	if err := a.sendRequest(ctx, http.MethodPut, "/blocks/"+blockedID.String(), nil, nil); err != nil {
		return err
	}
	a.expectRecord("block", blockedID, true)
	return nil
}

func (a *actor) unblockUser(ctx context.Context) error {
	var page struct{ Items []api.PublicUser }
	if err := a.sendRequest(ctx, http.MethodGet, "/blocks", nil, &page); err != nil {
		return err
	}
	blockedUser, err := pickItem(a, page.Items, isAny)
	if err != nil {
		return err
	}
	if err := a.sendRequest(ctx, http.MethodDelete, "/blocks/"+blockedUser.ID.String(), nil, nil); err != nil {
		return err
	}
	a.expectRecord("block", blockedUser.ID, false)
	return nil
}

// deleteAccount requires an open trade, so that the deletion competes with the counterparty.
func (a *actor) deleteAccount(ctx context.Context) error {
	if a.isPermanent() {
		return errRejected
	}
	if _, err := a.pickTrade(ctx, isAny); err != nil {
		return err
	}
	// errAccountDeleted answers the retry of a deletion that committed.
	if err := a.sendRequest(ctx, http.MethodDelete, "/me", nil, nil); err != nil && !errors.Is(err, errAccountDeleted) {
		return err
	}
	// By the end of the run, the counterparties would have cancelled what the deletion left open.
	counterpartyIDs, err := trade.ListOpenCounterpartyIDs(a.workload.App.DB, a.user.ID)
	if err != nil {
		return err
	}
	if len(counterpartyIDs) > 0 {
		return fmt.Errorf("deleted user %s has open trades with %v", a.user.ID, counterpartyIDs)
	}
	a.workload.ledger.recordDeletion(a.user.ID)
	a.createUser()
	return nil
}
