package httpapi

import (
	"context"

	"trocarta/server/internal/api"
)

type AboutHandlers struct {
	OperatorName string
	SupportEmail string
}

func (h AboutHandlers) GetAbout(context.Context, api.GetAboutRequestObject) (api.GetAboutResponseObject, error) {
	return api.GetAbout200JSONResponse{OperatorName: h.OperatorName, SupportEmail: h.SupportEmail}, nil
}
