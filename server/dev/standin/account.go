package standin

import (
	"context"

	"github.com/google/uuid"

	"trocarta/server/internal/account"
	"trocarta/server/internal/app"
	"trocarta/server/internal/billing"
	"trocarta/server/internal/database"
)

// CreateSession signs a normalized address in without a code, and creates its account if needed.
func CreateSession(ctx context.Context, server *app.App, email string) (token string, err error) {
	err = database.Transact(ctx, server.DB, func(tx *database.Tx) error {
		token, err = server.Auth.CreateSession(tx, email)
		return err
	})
	return token, err
}

// SetPro grants a year of Pro without a purchase, or ends it. Either ends the user's purchases, whose
// recheck would undo the change.
func SetPro(ctx context.Context, server *app.App, userID uuid.UUID, isPro bool) error {
	expiresAt := server.Clock()
	if isPro {
		expiresAt = expiresAt.AddDate(1, 0, 0)
	}
	return database.Transact(ctx, server.DB, func(tx *database.Tx) error {
		if _, err := account.LockUsers(tx, userID); err != nil {
			return err
		}
		err := tx.Exec(`UPDATE purchases SET status = ?, will_renew = false, expires_at = least(expires_at, ?), next_check_at = NULL
			WHERE user_id = ?`, billing.StatusEnded, server.Clock(), userID).Error
		if err != nil {
			return err
		}
		return server.Billing.SetProExpiry(tx, userID, &expiresAt)
	})
}
