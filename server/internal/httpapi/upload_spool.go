package httpapi

import (
	"crypto/aes"
	"crypto/cipher"
	"crypto/rand"
	"errors"
	"fmt"
	"io"
	"os"
)

const spoolKeySize = 32

// createSpoolFile unlinks the file at once, so that a killed process leaves nothing behind. Windows
// refuses that, so removeSpoolFile tries again.
func createSpoolFile() (*os.File, error) {
	file, err := os.CreateTemp("", "trocarta-upload-*")
	if err != nil {
		return nil, fmt.Errorf("create the upload's temporary file: %w", err)
	}
	_ = os.Remove(file.Name())
	return file, nil
}

func removeSpoolFile(file *os.File) {
	_ = file.Close()
	_ = os.Remove(file.Name())
}

// spoolBody copies body to file and returns a reader of the copy. The file is encrypted under a key that
// stays in memory, because an uploaded photo still has its metadata, such as a GPS position.
func spoolBody(body io.Reader, file *os.File) (io.Reader, error) {
	key := make([]byte, spoolKeySize)
	_, _ = rand.Read(key) // It never returns an error.
	block, err := aes.NewCipher(key)
	if err != nil {
		return nil, err
	}
	// The key encrypts one stream, so its counter can start at zero.
	initialCounter := make([]byte, aes.BlockSize)

	byteCount, err := io.Copy(file, cipher.StreamReader{S: cipher.NewCTR(block, initialCounter), R: body})
	if _, isWriteError := errors.AsType[*os.PathError](err); isWriteError {
		return nil, fmt.Errorf("write the upload's temporary file: %w", err)
	}
	if err != nil {
		return nil, describeMultipartError(err)
	}
	return cipher.StreamReader{S: cipher.NewCTR(block, initialCounter), R: io.NewSectionReader(file, 0, byteCount)}, nil
}
