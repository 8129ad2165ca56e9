package smtp_test

import (
	"io"
	"mime"
	"net"
	"net/mail"
	"testing"

	smtpserver "github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/provider/smtp"
)

const unknownRecipient = "unknown@example.com"

type recordingSession struct {
	messages chan *mail.Message
}

func (recordingSession) Reset()                                     {}
func (recordingSession) Logout() error                              { return nil }
func (recordingSession) Mail(string, *smtpserver.MailOptions) error { return nil }

func (recordingSession) Rcpt(recipient string, _ *smtpserver.RcptOptions) error {
	if recipient == unknownRecipient {
		return &smtpserver.SMTPError{Code: 550, Message: "no mailbox " + recipient}
	}
	return nil
}

func (s recordingSession) Data(reader io.Reader) error {
	message, err := mail.ReadMessage(reader)
	s.messages <- message
	return err
}

// startMailer returns a mailer whose loopback server offers no TLS, and the messages that arrive.
func startMailer(t *testing.T, security string) (*smtp.Mailer, chan *mail.Message) {
	session := recordingSession{messages: make(chan *mail.Message, 1)}
	server := smtpserver.NewServer(smtpserver.BackendFunc(func(*smtpserver.Conn) (smtpserver.Session, error) { return session, nil }))
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })

	mailer, err := smtp.NewMailer(smtp.Config{
		Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, Security: security, Sender: "Trocarta <hola@example.com>",
	})
	require.NoError(t, err)
	return mailer, session.messages
}

func TestSendMailDeliversAccentedSubject(t *testing.T) {
	mailer, messages := startMailer(t, "none")
	expected := "123456 es tu código de Trocarta"

	require.NoError(t, mailer.SendMail(t.Context(), "ana@example.com", expected, "123456"))

	actual, err := new(mime.WordDecoder).DecodeHeader((<-messages).Header.Get("Subject"))
	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestSendMailRefusesServerWithoutSTARTTLS(t *testing.T) {
	mailer, messages := startMailer(t, "starttls")

	err := mailer.SendMail(t.Context(), "ana@example.com", "Subject", "123456")

	require.Error(t, err)
	assert.Empty(t, messages)
}

func TestSendMailErrorOmitsRecipient(t *testing.T) {
	mailer, _ := startMailer(t, "none")

	err := mailer.SendMail(t.Context(), unknownRecipient, "Subject", "123456")

	require.ErrorContains(t, err, "550")
	assert.NotContains(t, err.Error(), unknownRecipient)
}
