package apitest

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/account"
	"trocarta/server/internal/api"
)

// TradeFixture is two free users on a new server. The owner has listed one Charizard, and the proposer
// has one unlisted Pikachu.
type TradeFixture struct {
	Server        *Server
	Owner         *User
	Proposer      *User
	Listing       api.Listing
	OfferedCardID uuid.UUID
}

func NewTradeFixture(t testing.TB) *TradeFixture {
	t.Helper()
	server := StartServer(t)
	owner, proposer := server.CreateUser(), server.CreateUser()
	return &TradeFixture{
		Server:        server,
		Owner:         owner,
		Proposer:      proposer,
		Listing:       owner.AddListedCard(CharizardID, 1),
		OfferedCardID: proposer.AddCard(PikachuID, 1),
	}
}

// NewProposal offers the Pikachu for the Charizard.
func (f *TradeFixture) NewProposal() api.NewTrade {
	return f.Proposer.NewProposal(f.Listing.ID, NewCardLine(f.OfferedCardID, 1))
}

func (f *TradeFixture) CreateProposedTrade() api.Trade {
	return f.Proposer.ProposeTrade(f.NewProposal())
}

func (f *TradeFixture) CreateAcceptedTrade() api.Trade {
	return f.Owner.AcceptTrade(f.CreateProposedTrade())
}

func (f *TradeFixture) CreateCompletedTrade() api.Trade {
	return f.CompleteTrade(f.CreateAcceptedTrade())
}

// CompleteTrade checks both parties in to an accepted trade.
func (f *TradeFixture) CompleteTrade(trade api.Trade) api.Trade {
	f.Owner.CheckIn(trade)
	return f.Proposer.CheckIn(trade)
}

// BlockProposer stores the owner's block of the proposer.
func (f *TradeFixture) BlockProposer() {
	require.NoError(f.Server.t, f.Server.App.DB.Create(&account.Block{BlockerID: f.Owner.ID, BlockedID: f.Proposer.ID}).Error)
}

// DumpTables returns every row of every table as text, with bytea values in hexadecimal.
func (s *Server) DumpTables() string {
	s.t.Helper()
	var tableNames []string
	require.NoError(s.t, s.App.DB.Raw("SELECT quote_ident(tablename) FROM pg_tables WHERE schemaname = 'public'").Scan(&tableNames).Error)
	var dump string
	for _, tableName := range tableNames {
		var rows string
		require.NoError(s.t, s.App.DB.Raw("SELECT coalesce(string_agg(stored::text, ' '), '') FROM "+tableName+" stored").Scan(&rows).Error)
		dump += rows
	}
	return dump
}
