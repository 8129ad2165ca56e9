package demo

import (
	"context"
	"errors"
	"time"

	"trocarta/server/internal/api"
)

// completedPairs names the proposer and the owner of each completed trade, oldest first.
var completedPairs = [][2]string{
	{"Andrés", "Lucía"}, {"Vale", "Carmen"}, {"Marta", "Diego"}, {"Nico", "Lucía"}, {"Javi", "Carmen"}, {"Sofía", "Vale"},
	{"Diego", "Andrés"}, {"Lucía", "Marta"}, {"Irene", "Nico"}, {"Carmen", "Andrés"}, {"Sofía", "Lucía"}, {"Javi", "Diego"},
	{"Marta", "Vale"}, {"Nico", "Sofía"}, {"Carmen", "Lucía"}, {"Javi", "Marta"}, {"Marta", "Carmen"},
}

var ratings = []api.NewRating{
	{Stars: 5, Comment: new("Muy puntual y la carta, tal como la describió. Repetiré.")},
	{Stars: 5, Comment: new("Todo fácil y con muy buen trato.")},
	{Stars: 5, Comment: new("Trajo la carta en funda y toploader. Da gusto.")},
	{Stars: 5, Comment: new("Responde rápido y negocia con sentido común.")},
	{Stars: 5},
	{Stars: 4, Comment: new("Llegó diez minutos tarde, pero avisó por el chat. La carta, perfecta.")},
}

func (s *seeder) createPastTrades(ctx context.Context) error {
	for index, pair := range completedPairs {
		s.setTimeAgo(historyLength - time.Duration(index+1)*day)
		meetAt := s.clock.Now().Add(5 * time.Hour).Truncate(time.Hour)
		n := s.proposeTrade(ctx, proposal{proposerName: pair[0], ownerName: pair[1], meetAt: meetAt})
		n.sendMessage(ctx, n.proposer, "¡Hola! ¿Te encaja el cambio?")
		n.sendMessage(ctx, n.owner, "Me encaja. Nos vemos allí.")
		n.acceptOffer(ctx)
		s.clock.SetTime(meetAt)
		n.checkIn(ctx, n.proposer)
		n.checkIn(ctx, n.owner)
		n.markRead(ctx)
		n.rateTrade(ctx, n.owner, pickOne(s.random, ratings...))
		// The last trade waits for its proposer's rating.
		if index < len(completedPairs)-1 {
			n.rateTrade(ctx, n.proposer, pickOne(s.random, ratings...))
		}
		if n.err != nil {
			return n.err
		}
	}
	return s.createFailedTrades(ctx)
}

func (s *seeder) createFailedTrades(ctx context.Context) error {
	s.setTimeAgo(8 * day)
	meetAt := s.clock.Now().Add(day).Truncate(time.Hour)

	declined := s.proposeTrade(ctx, proposal{proposerName: "Marta", ownerName: "Javi", meetAt: meetAt})
	declined.sendMessage(ctx, declined.owner, "Gracias, pero esa ya la tengo.")
	declined.postAction(ctx, declined.owner, "decline", nil)
	declined.markRead(ctx)

	cancelled := s.proposeTrade(ctx, proposal{proposerName: "Marta", ownerName: "Sofía", meetAt: meetAt})
	cancelled.acceptOffer(ctx)
	cancelled.sendMessage(ctx, cancelled.owner, "Me surgió un viaje, lo siento. ¿Lo dejamos para otra semana?")
	cancelled.postAction(ctx, cancelled.owner, "cancel", nil)
	cancelled.markRead(ctx)

	expired := s.proposeTrade(ctx, proposal{proposerName: "Marta", ownerName: "Irene", meetAt: meetAt})
	expired.acceptOffer(ctx)
	s.setTimeAgo(5 * day)
	return errors.Join(declined.err, cancelled.err, expired.err, s.server.Trades.Sweep(ctx))
}

// createOpenTrades leaves Marta one trade below the free limit, so that she can still propose.
func (s *seeder) createOpenTrades(ctx context.Context) error {
	nextHour := s.startTime.Add(time.Hour).Truncate(time.Hour)

	s.setTimeAgo(6 * time.Hour)
	accepted := s.proposeTrade(ctx, proposal{
		proposerName: "Marta", ownerName: "Lucía", requestedPrinting: "MEW 199/165", offeredPrinting: "FO 05/62", cashAmount: "200", meetAt: nextHour,
	})
	accepted.sendMessage(ctx, accepted.owner, "¿El Gengar tiene alguna marca por detrás?")
	accepted.sendMessage(ctx, accepted.proposer, "Ninguna, siempre en doble funda.")
	accepted.acceptOffer(ctx)
	accepted.sendMessage(ctx, accepted.owner, "Te paso mi número: 600 000 000")
	accepted.sendMessage(ctx, accepted.proposer, "Mejor por aquí. ¡Nos vemos luego!")

	s.setTimeAgo(3 * time.Hour)
	proposed := s.proposeTrade(ctx, proposal{
		proposerName: "Nico", ownerName: "Marta", requestedPrinting: "m11 165", offeredPrinting: "OP01 OP01-024", meetAt: nextHour.Add(2 * day),
	})
	proposed.sendMessage(ctx, proposed.proposer, "¡Hola! Me faltan las Aves para un mazo. ¿Te interesa el Luffy?")

	s.setTimeAgo(2 * time.Hour)
	checkingIn := s.proposeTrade(ctx, proposal{
		proposerName: "Vale", ownerName: "Diego", requestedPrinting: "1 42", offeredPrinting: "1 23", cashAmount: "15", meetAt: nextHour,
	})
	checkingIn.acceptOffer(ctx)

	s.setTimeAgo(25 * time.Minute)
	countered := s.proposeTrade(ctx, proposal{
		proposerName: "Marta", ownerName: "Andrés", requestedPrinting: "LOB LOB-005", offeredPrinting: "1 42", meetAt: nextHour.Add(3 * day),
	})
	countered.sendMessage(ctx, countered.proposer, "Llevo tiempo buscando ese Mago Oscuro. ¿Qué te parece?")
	countered.counterWithCash(ctx, "5")
	countered.sendMessage(ctx, countered.owner, "¿Y si añades 5 €?")

	s.setTimeAgo(5 * time.Minute)
	checkingIn.sendMessage(ctx, checkingIn.proposer, "Ya llegué")
	checkingIn.checkIn(ctx, checkingIn.proposer)
	return errors.Join(accepted.err, proposed.err, checkingIn.err, countered.err)
}
