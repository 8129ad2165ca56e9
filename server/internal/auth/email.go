package auth

import (
	"fmt"
	"net/mail"
	"strings"

	"trocarta/server/internal/apperror"
)

// NormalizeEmail trims and lower-cases a bare address. It refuses the `Name <address>` form.
func NormalizeEmail(input string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(input))
	address, err := mail.ParseAddress(email)
	if err != nil || address.Address != email || !strings.Contains(email[strings.LastIndex(email, "@"):], ".") {
		return "", apperror.Invalid("email", "email is not an address of the form name@example.com")
	}
	return email, nil
}

// formatCodeMail returns the sign-in message in English when language is "en", else in Spanish.
func formatCodeMail(language, code string) (subject, body string) {
	minutes := int(codeLifetime.Minutes())
	if language == "en" {
		return fmt.Sprintf("%s is your Trocarta code", code),
			fmt.Sprintf("Your code to sign in to Trocarta is:\n\n%s\n\nIt expires in %d minutes. Don't share it with anyone. If you didn't ask for it, ignore this message.\n", code, minutes)
	}
	return fmt.Sprintf("%s es tu código de Trocarta", code),
		fmt.Sprintf("Tu código para entrar en Trocarta es:\n\n%s\n\nCaduca en %d minutos. No lo compartas con nadie. Si no lo pediste, ignora este mensaje.\n", code, minutes)
}
