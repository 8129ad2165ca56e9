package apitest

import (
	"errors"
	"net/http"
	"sync/atomic"

	"gorm.io/gorm"
)

// registerQueryCounter counts the statements that run in a request's context, so not those of jobs and workers.
func registerQueryCounter(db *gorm.DB, queryCount *atomic.Int64) error {
	countQuery := func(tx *gorm.DB) {
		// GORM builds a subquery with a dry run.
		if !tx.DryRun && tx.Statement.Context.Value(http.ServerContextKey) != nil {
			queryCount.Add(1)
		}
	}
	const name = "apitest:count_query"
	callbacks := db.Callback()
	return errors.Join(
		callbacks.Create().Register(name, countQuery), callbacks.Query().Register(name, countQuery),
		callbacks.Update().Register(name, countQuery), callbacks.Delete().Register(name, countQuery),
		callbacks.Row().Register(name, countQuery), callbacks.Raw().Register(name, countQuery),
	)
}

// CountQueries returns the number of SQL statements, without BEGIN and COMMIT, that requests run during action.
func (s *Server) CountQueries(action func()) int {
	initialCount := s.queryCount.Load()
	action()
	return int(s.queryCount.Load() - initialCount)
}
