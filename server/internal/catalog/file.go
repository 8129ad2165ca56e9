package catalog

import (
	"compress/gzip"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"io"
	"os"
	"strings"
)

func isGzipPath(path string) bool {
	return strings.HasSuffix(strings.ToLower(path), ".gz")
}

// ImportFile calls Import with the file at path, decompressed if its name ends in .gz.
func (service *Service) ImportFile(ctx context.Context, path string, options WriteOptions) (WriteSummary, error) {
	file, err := os.Open(path)
	if err != nil {
		return WriteSummary{}, err
	}
	defer func() { _ = file.Close() }()

	var reader io.Reader = file
	if isGzipPath(path) {
		if reader, err = gzip.NewReader(file); err != nil {
			return WriteSummary{}, fmt.Errorf("decompress %s: %w", path, err)
		}
	}
	summary, err := service.Import(ctx, reader, options)
	if err != nil {
		return summary, fmt.Errorf("import %s: %w", path, err)
	}
	return summary, nil
}

// ExportFile calls Export with the file at path, compressed if its name ends in .gz. It replaces an
// existing file only when the export is complete.
func (service *Service) ExportFile(ctx context.Context, path string) (int, error) {
	file, err := os.Create(path + "." + rand.Text() + ".tmp")
	if err != nil {
		return 0, err
	}
	defer func() { _ = os.Remove(file.Name()) }()

	export := service.Export
	if isGzipPath(path) {
		export = service.exportCompressed
	}
	cardCount, err := export(ctx, file)
	if err := errors.Join(err, file.Close()); err != nil {
		return 0, fmt.Errorf("export %s: %w", path, err)
	}
	return cardCount, os.Rename(file.Name(), path)
}

func (service *Service) exportCompressed(ctx context.Context, writer io.Writer) (int, error) {
	compressor := gzip.NewWriter(writer)
	cardCount, err := service.Export(ctx, compressor)
	return cardCount, errors.Join(err, compressor.Close())
}
