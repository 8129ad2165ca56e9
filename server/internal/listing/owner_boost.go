package listing

import (
	"github.com/google/uuid"

	"trocarta/server/internal/database"
)

// UpdateOwnerBoosts makes Boosted match the Pro status of one locked user.
func UpdateOwnerBoosts(tx *database.Tx, userID uuid.UUID, isPro bool) error {
	return tx.Exec(`UPDATE listings SET boosted = NOT boosted
		WHERE user_id = ? AND boost_requested AND state <> 'closed' AND boosted <> ?`, userID, isPro).Error
}
