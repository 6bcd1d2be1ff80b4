package httpapi

import (
	"context"

	"halfrope/server/internal/openapi"
)

func (h *handlers) CreateShare(
	ctx context.Context, request openapi.CreateShareRequestObject,
) (openapi.CreateShareResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	share, err := h.service.CreateShare(ctx, caller.accountID, request.Body)
	if err != nil {
		return nil, err
	}
	return openapi.CreateShare201JSONResponse{Code: share.Code, ExpiresAt: share.ExpiresAt}, nil
}

func (h *handlers) GetShare(
	ctx context.Context, request openapi.GetShareRequestObject,
) (openapi.GetShareResponseObject, error) {
	ctx, _ = unwrapContext(ctx)
	download, err := h.service.OpenShare(ctx, request.Code)
	if err != nil {
		return nil, err
	}
	return openapi.GetShare200ApplicationGzipResponse{Body: download.Content, ContentLength: download.SizeBytes}, nil
}

func (h *handlers) DeleteShare(
	ctx context.Context, request openapi.DeleteShareRequestObject,
) (openapi.DeleteShareResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	if err := h.service.RevokeShare(ctx, caller.accountID, request.Code); err != nil {
		return nil, err
	}
	return openapi.DeleteShare204Response{}, nil
}

func (h *handlers) DeleteAllShares(
	ctx context.Context, _ openapi.DeleteAllSharesRequestObject,
) (openapi.DeleteAllSharesResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	if err := h.service.RevokeAllShares(ctx, caller.accountID); err != nil {
		return nil, err
	}
	return openapi.DeleteAllShares204Response{}, nil
}
