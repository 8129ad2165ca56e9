package auth

import (
	"context"
	"fmt"

	"trocarta/server/internal/database"
)

// SendDeletionCode mails a code that only VerifyDeletionCode accepts. It replaces the address's
// earlier codes of either purpose and shares their limits.
func (s *Service) SendDeletionCode(ctx context.Context, emailInput, language string) error {
	return s.sendCode(ctx, purposeDeletion, emailInput, language, formatDeletionMail)
}

// VerifyDeletionCode consumes the code and returns the normalized address. It creates no account.
func (s *Service) VerifyDeletionCode(ctx context.Context, emailInput, code string) (verifiedEmail string, err error) {
	err = s.consumeCode(ctx, purposeDeletion, emailInput, code, func(_ *database.Tx, email string) error {
		verifiedEmail = email
		return nil
	})
	return verifiedEmail, err
}

func formatDeletionMail(language, code string) (subject, body string) {
	minutes := int(codeLifetime.Minutes())
	if language == "en" {
		return "Confirm the deletion of your Trocarta account",
			fmt.Sprintf("Your code to permanently delete your Trocarta account is:\n\n%s\n\nIt expires in %d minutes. Don't share it with anyone. If you didn't ask for it, ignore this message and nothing will be deleted.\n", code, minutes)
	}
	return "Confirma la eliminación de tu cuenta de Trocarta",
		fmt.Sprintf("Tu código para eliminar definitivamente tu cuenta de Trocarta es:\n\n%s\n\nCaduca en %d minutos. No lo compartas con nadie. Si no lo pediste, ignora este mensaje y no se eliminará nada.\n", code, minutes)
}
