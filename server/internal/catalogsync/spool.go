package catalogsync

import (
	"bufio"
	"encoding/gob"
	"errors"
	"fmt"
	"io"
	"iter"
	"os"

	"trocarta/server/internal/catalog"
)

// spool keeps records in a temporary file, so that a slow download holds neither a database
// connection nor the whole game in memory.
type spool struct {
	file        *os.File
	buffer      *bufio.Writer
	encoder     *gob.Encoder
	recordCount int
}

func createSpool() (*spool, error) {
	file, err := os.CreateTemp("", "trocarta-sync-*")
	if err != nil {
		return nil, fmt.Errorf("create spool file: %w", err)
	}
	buffer := bufio.NewWriter(file)
	return &spool{file: file, buffer: buffer, encoder: gob.NewEncoder(buffer)}, nil
}

func (s *spool) removeFile() {
	_ = s.file.Close()
	_ = os.Remove(s.file.Name())
}

func (s *spool) appendRecord(record catalog.Record) error {
	s.recordCount++
	record.Position = s.recordCount
	return s.encoder.Encode(record)
}

// readRecords yields the appended records. No record can be appended afterwards.
func (s *spool) readRecords() iter.Seq2[catalog.Record, error] {
	return func(yield func(catalog.Record, error) bool) {
		flushErr := s.buffer.Flush()
		_, seekErr := s.file.Seek(0, io.SeekStart)
		if err := errors.Join(flushErr, seekErr); err != nil {
			yield(catalog.Record{}, err)
			return
		}
		decoder := gob.NewDecoder(s.file)
		for range s.recordCount {
			var record catalog.Record
			err := decoder.Decode(&record)
			if !yield(record, err) || err != nil {
				return
			}
		}
	}
}
