package accountdata

import (
	"context"

	"trocarta/server/internal/apperror"
)

// DeleteAccountByCode deletes the account of the address that the mailed code proves. An address
// without an account gives the same result.
func (d *Deleter) DeleteAccountByCode(ctx context.Context, emailInput, code string) error {
	email, err := d.auth.VerifyDeletionCode(ctx, emailInput, code)
	if err != nil {
		return err
	}
	user, err := d.accounts.GetUserByEmail(d.db.WithContext(ctx), email)
	if apperror.GetCode(err) == "not_found" {
		return nil
	}
	if err != nil {
		return err
	}
	return d.DeleteAccount(ctx, user.ID)
}
