package database

import (
	"errors"

	"gorm.io/gorm"

	"trocarta/server/internal/apperror"
)

// TakeRow returns the row that query selects, or a not-found error that names resource.
func TakeRow[Row any](query *gorm.DB, resource string) (*Row, error) {
	var row Row
	err := query.Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, apperror.NotFound(resource)
	}
	if err != nil {
		return nil, err
	}
	return &row, nil
}

// CountRows returns the number of rows that query selects.
func CountRows(query *gorm.DB) (int, error) {
	var rowCount int64
	err := query.Count(&rowCount).Error
	return int(rowCount), err
}
