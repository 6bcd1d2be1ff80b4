package httpapi

import (
	"context"
	"fmt"

	"halfrope/server/internal/cloud"
	"halfrope/server/internal/openapi"
)

// handlers implements openapi.StrictServerInterface. Each method returns its success response
// or an error, which writeError maps to a status.
type handlers struct {
	service *cloud.Service
}

func (h *handlers) RegisterAccount(
	ctx context.Context, _ openapi.RegisterAccountRequestObject,
) (openapi.RegisterAccountResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	if err := h.service.RegisterAccount(ctx, caller.key); err != nil {
		return nil, err
	}
	return openapi.RegisterAccount204Response{}, nil
}

func (h *handlers) GetHealth(
	ctx context.Context, _ openapi.GetHealthRequestObject,
) (openapi.GetHealthResponseObject, error) {
	ctx, _ = unwrapContext(ctx)
	if err := h.service.CheckHealth(ctx); err != nil {
		return nil, fmt.Errorf("%w: %w", errUnhealthy, err)
	}
	return openapi.GetHealth200JSONResponse{Status: openapi.HealthStatusOk}, nil
}
