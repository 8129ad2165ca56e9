package standin

import (
	"context"
	"regexp"
	"sync"
)

var signInCodePattern = regexp.MustCompile(`\b[0-9]{6}\b`)

// Mailer keeps the last message to each address instead of sending it.
type Mailer struct {
	mutex           sync.Mutex
	bodyByRecipient map[string]string
	sendError       error
}

func NewMailer() *Mailer { return &Mailer{bodyByRecipient: map[string]string{}} }

func (m *Mailer) SendMail(_ context.Context, recipient, _, body string) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	if m.sendError == nil {
		m.bodyByRecipient[recipient] = body
	}
	return m.sendError
}

// SetSendError makes every later SendMail fail with err, until it is set to nil.
func (m *Mailer) SetSendError(err error) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.sendError = err
}

// GetSignInCode returns the last code sent to a normalized address, or "".
func (m *Mailer) GetSignInCode(recipient string) string {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return signInCodePattern.FindString(m.bodyByRecipient[recipient])
}
