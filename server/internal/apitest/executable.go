package apitest

import (
	"context"
	"errors"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"testing"
)

// sharedExecutablePath is empty outside RunWithSharedExecutable.
var sharedExecutablePath string

// RunWithSharedExecutable is for TestMain. It builds the production binary once, instead of in each StartProcess.
func RunWithSharedExecutable(m *testing.M) error {
	directory, err := os.MkdirTemp("", "trocarta")
	if err != nil {
		return err
	}
	if sharedExecutablePath, err = buildExecutable(context.Background(), directory); err == nil {
		m.Run()
	}
	return errors.Join(err, os.RemoveAll(directory))
}

func buildExecutable(ctx context.Context, directory string) (string, error) {
	executablePath := filepath.Join(directory, "trocarta")
	output, err := exec.CommandContext(ctx, "go", "build", "-buildvcs=false", "-o", executablePath, "trocarta/server/cmd/trocarta").CombinedOutput()
	if err != nil {
		return "", fmt.Errorf("build the production binary: %w: %s", err, output)
	}
	return executablePath, nil
}
