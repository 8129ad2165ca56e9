package auth

import (
	"trocarta/server/internal/account"
	"trocarta/server/internal/database"
)

// DeleteUserCredentials deletes the sign-in codes, sessions and platform identities of the locked
// user, and queues the revocation of Apple's tokens. Call it before clearing users.email_hash.
// The caller closes the user's sockets.
func (s *Service) DeleteUserCredentials(tx *database.Tx, user *account.User) error {
	// Codes go first: the statement waits for a verification in progress, whose session is then visible.
	if err := tx.Exec("DELETE FROM sign_in_codes WHERE email_hash = (SELECT email_hash FROM users WHERE id = ?)", user.ID).Error; err != nil {
		return err
	}
	if err := tx.Exec("DELETE FROM sessions WHERE user_id = ?", user.ID).Error; err != nil {
		return err
	}
	return tx.Exec(`
		WITH deleted AS (DELETE FROM platform_identities WHERE user_id = ? RETURNING refresh_token_ciphertext)
		INSERT INTO apple_revocations (refresh_token_ciphertext, next_attempt_at)
		SELECT refresh_token_ciphertext, ? FROM deleted WHERE refresh_token_ciphertext IS NOT NULL`, user.ID, s.clock()).Error
}
