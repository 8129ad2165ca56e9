package httpapi

import (
	"context"
	"errors"

	"gorm.io/gorm"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apperror"
)

type HealthHandlers struct {
	DB *gorm.DB
}

func (h HealthHandlers) GetHealth(ctx context.Context, _ api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	if err := h.DB.WithContext(ctx).Exec("SELECT 1").Error; err != nil {
		return nil, errors.Join(apperror.Unavailable("the database does not answer"), err)
	}
	return api.GetHealth200Response{}, nil
}
