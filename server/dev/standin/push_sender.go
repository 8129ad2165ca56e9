package standin

import (
	"context"
	"log/slog"
	"sync"

	"trocarta/server/internal/notification"
)

// PushSender logs and records each push instead of sending it.
type PushSender struct {
	logger        *slog.Logger
	mutex         sync.Mutex
	pushesByToken map[string][]notification.Push
	sendError     error
	attemptCount  int
}

func NewPushSender(logger *slog.Logger) *PushSender {
	return &PushSender{logger: logger, pushesByToken: map[string][]notification.Push{}}
}

func (s *PushSender) SendPush(ctx context.Context, token string, push notification.Push) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.attemptCount++
	if s.sendError == nil {
		s.logger.InfoContext(ctx, "push", "kind", push.Target.Kind, "title", push.Title, "body", push.Body)
		s.pushesByToken[token] = append(s.pushesByToken[token], push)
	}
	return s.sendError
}

// SetSendError makes every later SendPush fail with err, until it is set to nil.
func (s *PushSender) SetSendError(err error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.sendError = err
}

// GetAttemptCount returns the number of SendPush calls, failed ones included.
func (s *PushSender) GetAttemptCount() int {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.attemptCount
}

// TakePushes returns and clears the pushes sent to token, oldest first. The result is never nil.
func (s *PushSender) TakePushes(token string) []notification.Push {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	pushes := append([]notification.Push{}, s.pushesByToken[token]...)
	delete(s.pushesByToken, token)
	return pushes
}
