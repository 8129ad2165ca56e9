package resilience

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
)

// startSplitTrade returns a fixture whose owner calls the first replica and whose proposer calls the second.
func startSplitTrade(t *testing.T) (*apitest.TradeFixture, *cluster) {
	fixture := apitest.NewTradeFixture(t)
	cluster := startCluster(t, fixture.Server)
	fixture.Owner = fixture.Owner.SwitchReplica(cluster.replicas[0].Server)
	fixture.Proposer = fixture.Proposer.SwitchReplica(cluster.replicas[1].Server)
	return fixture, cluster
}

func listOwnedCatalogCardIDs(user *apitest.User) []string {
	return lo.Map(user.GetCollection().Cards, func(card api.OwnedCard, _ int) string { return card.CatalogCardID })
}

// waitForMessage skips other messages, such as trade events.
func waitForMessage(socket *apitest.Socket, messageID uuid.UUID) api.Message {
	for {
		if message := apitest.WaitForPayload[api.Message](socket, "message:new"); message.ID == messageID {
			return message
		}
	}
}

func assertChatWorks(t *testing.T, fixture *apitest.TradeFixture, trade api.Trade) {
	t.Helper()
	ownerSocket, proposerSocket := fixture.Owner.ReconnectSocket(), fixture.Proposer.ReconnectSocket()
	question := proposerSocket.SendMessage(trade.ChatChannelID, "¿A las seis?")
	assert.Equal(t, question, waitForMessage(ownerSocket, question.ID))
	answer := ownerSocket.SendMessage(trade.ChatChannelID, "Vale")
	assert.Equal(t, answer, waitForMessage(proposerSocket, answer.ID))
}

func TestChatWorksAcrossReplicas(t *testing.T) {
	fixture, _ := startSplitTrade(t)

	assertChatWorks(t, fixture, fixture.CreateProposedTrade())
}

func TestTradeCompletesAcrossReplicas(t *testing.T) {
	fixture, _ := startSplitTrade(t)
	ownerSocket := fixture.Owner.ReconnectSocket()
	proposal := fixture.CreateProposedTrade()
	counteroffer := fixture.Owner.CounterTrade(proposal, fixture.Owner.NewCounteroffer(proposal))

	fixture.CompleteTrade(fixture.Proposer.AcceptTrade(counteroffer))

	for state := proposal.State; state != api.TradeStateCompleted; {
		state = apitest.WaitForPayload[api.TradeStateEvent](ownerSocket, "trade:state").State
	}
	assert.Equal(t, []string{apitest.PikachuID}, listOwnedCatalogCardIDs(fixture.Owner))
	assert.Equal(t, []string{apitest.CharizardID}, listOwnedCatalogCardIDs(fixture.Proposer))
}

func TestChatResumesAfterReplicaIsKilled(t *testing.T) {
	fixture, cluster := startSplitTrade(t)
	trade := fixture.CreateProposedTrade()
	ownerSocket := fixture.Owner.ReconnectSocket()

	cluster.replicas[0].Kill()
	cluster.replicas[0].Start()

	ownerSocket.WaitForEvent(apitest.EventTransportClose)
	assertChatWorks(t, fixture, trade)
}

func TestChatResumesAfterBackendsAreTerminated(t *testing.T) {
	fixture, cluster := startSplitTrade(t)
	trade := fixture.CreateProposedTrade()
	ownerSocket, proposerSocket := fixture.Owner.ReconnectSocket(), fixture.Proposer.ReconnectSocket()

	cluster.terminateBackends()

	ownerSocket.WaitForEvent(apitest.EventTransportClose)
	proposerSocket.WaitForEvent(apitest.EventTransportClose)
	assertChatWorks(t, fixture, trade)
}

func TestRequestDuringOutageAnswersUnavailable(t *testing.T) {
	fixture, cluster := startSplitTrade(t)

	cluster.proxy.startOutage()

	fixture.Owner.Get("/me").AssertError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
}

func TestSignOutWithLostCommitReplyClosesSocket(t *testing.T) {
	fixture, cluster := startSplitTrade(t)
	socket := fixture.Owner.ReconnectSocket()
	cluster.proxy.dropsNextCommitReply.Store(true)

	fixture.Owner.Post("/auth/sign-out", nil)

	socket.WaitForEvent(apitest.EventDisconnect)
}

func TestDeletionWithLostCommitReplyClosesSocket(t *testing.T) {
	fixture, cluster := startSplitTrade(t)
	socket := fixture.Owner.ReconnectSocket()
	cluster.proxy.dropsNextCommitReply.Store(true)

	fixture.Owner.Delete("/me")

	socket.WaitForEvent(apitest.EventDisconnect)
}
