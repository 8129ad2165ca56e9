package realtime

const (
	MaxUserSocketCount   = maxUserSocketCount
	MaxPendingEventCount = maxPendingEventCount
)

// CountConnections includes those without a session.
func (s *Server) CountConnections() int { return int(s.io.Engine().ClientsCount()) }
