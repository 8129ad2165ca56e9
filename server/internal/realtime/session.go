package realtime

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/zishang520/socket.io/servers/socket/v3"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apperror"
	"trocarta/server/internal/auth"
	"trocarta/server/internal/httpapi"
)

func getUserRoom(userID uuid.UUID) socket.Room { return socket.Room("user:" + userID.String()) }

func getUserRooms(userIDs []uuid.UUID) []socket.Room {
	return lo.Map(userIDs, func(userID uuid.UUID, _ int) socket.Room { return getUserRoom(userID) })
}

func getSessionRoom(sessionID uuid.UUID) socket.Room {
	return socket.Room("session:" + sessionID.String())
}

// getMemberRoom names the sockets of userID that have joined channelID.
func getMemberRoom(channelID, userID uuid.UUID) socket.Room {
	return socket.Room("member:" + channelID.String() + ":" + userID.String())
}

// authenticateSocket refuses only a bad token. During an outage it drops the connection, so that the
// client keeps retrying.
func (s *Server) authenticateSocket(client *socket.Socket, next func(*socket.ExtendedError)) {
	session, err := s.getSession(client)
	if code := apperror.GetCode(err); code == string(api.ErrorCodeUnauthorized) {
		next(socket.NewExtendedError(code, httpapi.EncodeError(err)))
		return
	}
	if err != nil {
		dropConnection(client.Conn())
	}
	client.SetData(session)
	// For a dropped connection, next only releases the socket.
	next(nil)
}

func (s *Server) startSession(args ...any) {
	client := args[0].(*socket.Socket)
	session := client.Data().(auth.Session)
	client.Join(getUserRoom(session.UserID), getSessionRoom(session.ID))
	s.limitSession(client, session.UserID)
	if s.countUserSockets(session.UserID) > maxUserSocketCount {
		dropConnection(client.Conn())
	}

	// The client then reconnects with its current token, which it may have renewed.
	expiryTimer := time.AfterFunc(session.ExpiresAt.Sub(s.config.Clock()), func() { dropConnection(client.Conn()) })
	_ = client.On("disconnect", func(...any) { expiryTimer.Stop() })

	// A revocation or a loss of the listener since authenticateSocket did not find this socket in a room.
	if _, err := s.getSession(client); err != nil {
		dropConnection(client.Conn())
	}
	// A connection that closed during the handshake can leave its socket registered.
	if client.Conn().ReadyState() != "open" {
		expiryTimer.Stop()
		client.Disconnect(false)
		return
	}
	s.registerHandlers(client, session.UserID)
	// Emit fails only for a reserved event name.
	_ = client.Emit(eventReady)
}

func (s *Server) getSession(client *socket.Socket) (auth.Session, error) {
	if !s.IsListening() {
		return auth.Session{}, apperror.Unavailable("the event listener is not connected")
	}
	ctx, cancel := context.WithTimeout(context.Background(), operationTimeout)
	defer cancel()
	token, _ := client.Handshake().Auth["token"].(string)
	return s.config.Auth.Authenticate(ctx, token)
}
