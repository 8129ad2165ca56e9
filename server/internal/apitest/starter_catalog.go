package apitest

import (
	"context"
	"path/filepath"
	"runtime"

	"gorm.io/gorm"

	"trocarta/server/internal/catalog"
	"trocarta/server/internal/database"
	"trocarta/server/internal/database/databasetest"
)

// buildStarterCatalogSeed saves each server the write of the starter catalog.
func buildStarterCatalogSeed() databasetest.Seed {
	_, thisFilePath, _, _ := runtime.Caller(0)
	return databasetest.Seed{
		SourceDirectory: filepath.Join(filepath.Dir(thisFilePath), "..", "catalog"),
		Insert: func(ctx context.Context, db *gorm.DB) error {
			return catalog.NewService(db, database.GetSystemTime).EnsureStarterCatalog(ctx)
		},
	}
}
