package database

import (
	"context"

	"gorm.io/gorm"
)

// Tx is the open transaction of one use case. Code that holds one must query through it alone:
// waiting for a second connection can exhaust the pool and deadlock.
type Tx struct {
	*gorm.DB
	commitCallbacks []func(context.Context)
}

// AfterCommit schedules callback to run once the transaction has committed, and never if it rolls back.
func (tx *Tx) AfterCommit(callback func(context.Context)) {
	tx.commitCallbacks = append(tx.commitCallbacks, callback)
}

// Transact runs useCase in a transaction, then its AfterCommit callbacks, even if the client has gone.
func Transact(ctx context.Context, db *gorm.DB, useCase func(tx *Tx) error) error {
	tx := &Tx{}
	err := db.WithContext(ctx).Transaction(func(gormTx *gorm.DB) error {
		tx.DB = gormTx
		return useCase(tx)
	})
	if err != nil {
		return err
	}
	for _, callback := range tx.commitCallbacks {
		callback(context.WithoutCancel(ctx))
	}
	return nil
}
