package standin

import (
	"context"

	"github.com/google/uuid"

	"trocarta/server/internal/app"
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

// SetPro grants a year of Pro without a purchase, or ends it.
func SetPro(ctx context.Context, server *app.App, userID uuid.UUID, isPro bool) error {
	expiresAt := server.Clock()
	if isPro {
		expiresAt = expiresAt.AddDate(1, 0, 0)
	}
	return server.DB.WithContext(ctx).Exec("UPDATE users SET pro_expires_at = ? WHERE id = ?", expiresAt, userID).Error
}
