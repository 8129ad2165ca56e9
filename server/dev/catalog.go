package main

import (
	"context"
	"fmt"
	"path/filepath"

	"trocarta/server/dev/demo"
	"trocarta/server/internal/app"
	"trocarta/server/internal/catalog"
	"trocarta/server/internal/database"
)

// loadReferenceCatalog imports each catalog/*.jsonl.gz of directory, once for each database.
func loadReferenceCatalog(ctx context.Context, server *app.App, directory string) error {
	paths, err := filepath.Glob(filepath.Join(directory, "catalog", "*.jsonl.gz"))
	if err != nil {
		return err
	}
	if len(paths) == 0 {
		return fmt.Errorf("REFERENCE_DATA_DIRECTORY %s has no catalog/*.jsonl.gz file", directory)
	}
	if err := server.DB.WithContext(ctx).Exec("CREATE TABLE IF NOT EXISTS dev_imported_files (name text PRIMARY KEY)").Error; err != nil {
		return err
	}
	for _, path := range paths {
		if err := importCatalogFileOnce(ctx, server, path); err != nil {
			return fmt.Errorf("import %s: %w", path, err)
		}
	}
	return nil
}

func importCatalogFileOnce(ctx context.Context, server *app.App, path string) error {
	db, name := server.DB.WithContext(ctx), filepath.Base(path)
	importCount, err := database.CountRows(db.Table("dev_imported_files").Where("name = ?", name))
	if err != nil || importCount > 0 {
		return err
	}
	fmt.Println("Loading", name)
	if _, err := server.Catalog.ImportFile(ctx, path, catalog.WriteOptions{PriceSource: demo.PriceSource}); err != nil {
		return err
	}
	return db.Exec("INSERT INTO dev_imported_files VALUES (?)", name).Error
}
