package photo

import (
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"trocarta/server/internal/encryption"
)

const temporarySuffix = ".tmp"

// fileStore keeps one encrypted file for each photo, named by its id.
type fileStore struct {
	directory string
	cipher    *encryption.Cipher
}

func newFileStore(directory string, cipher *encryption.Cipher) (*fileStore, error) {
	if err := os.MkdirAll(directory, 0o700); err != nil {
		return nil, fmt.Errorf("create the photo directory %q: %w", directory, err)
	}
	return &fileStore{directory: directory, cipher: cipher}, nil
}

func (f *fileStore) getPath(photoID uuid.UUID) string {
	return filepath.Join(f.directory, photoID.String())
}

// writeFile is atomic: the file appears under its name only when it is complete and on disk.
func (f *fileStore) writeFile(photoID uuid.UUID, jpegData []byte) error {
	path := f.getPath(photoID)
	file, err := os.OpenFile(path+temporarySuffix, os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o600)
	if err != nil {
		return err
	}
	_, writeErr := file.Write(f.cipher.Encrypt(jpegData))
	if err := errors.Join(writeErr, file.Sync(), file.Close()); err != nil {
		return errors.Join(err, os.Remove(file.Name()))
	}
	return os.Rename(file.Name(), path)
}

func (f *fileStore) readFile(photoID uuid.UUID) ([]byte, error) {
	ciphertext, err := os.ReadFile(f.getPath(photoID))
	if err != nil {
		return nil, err
	}
	return f.cipher.Decrypt(ciphertext)
}

// deleteFiles also deletes the temporary file of an interrupted write. A missing file is no error.
func (f *fileStore) deleteFiles(photoIDs []uuid.UUID) error {
	var errs []error
	for _, photoID := range photoIDs {
		for _, path := range []string{f.getPath(photoID), f.getPath(photoID) + temporarySuffix} {
			if err := os.Remove(path); !errors.Is(err, fs.ErrNotExist) {
				errs = append(errs, err)
			}
		}
	}
	return errors.Join(errs...)
}

// listPhotoIDs ignores the entries that are not named by a photo id.
func (f *fileStore) listPhotoIDs() ([]uuid.UUID, error) {
	entries, err := os.ReadDir(f.directory)
	return lo.FilterMap(entries, func(entry fs.DirEntry, _ int) (uuid.UUID, bool) {
		photoID, parseErr := uuid.Parse(strings.TrimSuffix(entry.Name(), temporarySuffix))
		return photoID, parseErr == nil
	}), err
}
