// Package smtp sends mail through an SMTP server.
package smtp

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/wneessen/go-mail"
)

const (
	// sendTimeout is below the app's 15 s request timeout.
	sendTimeout = 10 * time.Second
)

type Config struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     int    `env:"SMTP_PORT" envDefault:"587"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	// Security is starttls, tls or none.
	Security string `env:"SMTP_SECURITY" envDefault:"starttls"`
	Sender   string `env:"SMTP_SENDER,notEmpty"`
}

type Mailer struct {
	client *mail.Client
	sender string
}

func NewMailer(config Config) (*Mailer, error) {
	securityOption, isKnown := map[string]mail.Option{
		"starttls": mail.WithTLSPolicy(mail.TLSMandatory),
		"tls":      mail.WithSSL(),
		"none":     mail.WithTLSPolicy(mail.NoTLS),
	}[config.Security]
	if !isKnown {
		return nil, fmt.Errorf("SMTP_SECURITY is %q, expected starttls, tls or none", config.Security)
	}
	if err := mail.NewMsg().From(config.Sender); err != nil {
		return nil, fmt.Errorf("SMTP_SENDER: %w", err)
	}
	options := []mail.Option{securityOption, mail.WithPort(config.Port), mail.WithTimeout(sendTimeout)}
	if config.Username != "" {
		options = append(options, mail.WithSMTPAuth(mail.SMTPAuthAutoDiscover), mail.WithUsername(config.Username), mail.WithPassword(config.Password))
	}
	client, err := mail.NewClient(config.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP: %w", err)
	}
	return &Mailer{client: client, sender: config.Sender}, nil
}

// SendMail returns errors that are safe to log: they never name the recipient.
func (m *Mailer) SendMail(ctx context.Context, recipient, subject, body string) error {
	message := mail.NewMsg()
	if message.From(m.sender) != nil || message.To(recipient) != nil {
		return errors.New("send mail: invalid address")
	}
	message.Subject(subject)
	message.SetBodyString(mail.TypeTextPlain, body)

	err := m.client.DialAndSendWithContext(ctx, message)
	if sendErr, ok := errors.AsType[*mail.SendError](err); ok {
		return fmt.Errorf("send mail: %s (SMTP status %d)", sendErr.Reason, sendErr.ErrorCode())
	}
	return err
}
