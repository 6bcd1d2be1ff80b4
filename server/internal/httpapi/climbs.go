package httpapi

import (
	"context"
	"regexp"

	"halfrope/server/internal/openapi"
)

var etagPattern = regexp.MustCompile(`^"([0-9a-f]{64})"$`)

func (h *handlers) ListClimbs(
	ctx context.Context, _ openapi.ListClimbsRequestObject,
) (openapi.ListClimbsResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	climbs, err := h.service.ListClimbs(ctx, caller.accountID)
	if err != nil {
		return nil, err
	}
	summaries := make([]openapi.ClimbSummary, len(climbs))
	for index, climb := range climbs {
		summaries[index] = openapi.ClimbSummary{
			CloudID:   climb.ID,
			Name:      climb.Name,
			CreatedAt: climb.CreatedAt,
			Revision:  climb.Revision,
			SizeBytes: climb.SizeBytes,
			Etag:      formatETag(climb.ContentHash),
		}
	}
	return openapi.ListClimbs200JSONResponse{Climbs: summaries}, nil
}

func (h *handlers) GetClimb(
	ctx context.Context, request openapi.GetClimbRequestObject,
) (openapi.GetClimbResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	download, contentHash, err := h.service.OpenClimb(ctx, caller.key, request.CloudID)
	if err != nil {
		return nil, err
	}
	return openapi.GetClimb200ApplicationGzipResponse{
		Body:          download.Content,
		ContentLength: download.SizeBytes,
		Headers:       openapi.GetClimb200ResponseHeaders{ETag: formatETag(contentHash)},
	}, nil
}

func (h *handlers) PutClimb(
	ctx context.Context, request openapi.PutClimbRequestObject,
) (openapi.PutClimbResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	expectedHash, err := parseIfMatch(request.Params.IfMatch)
	if err != nil {
		return nil, err
	}
	climb, err := h.service.SaveClimb(ctx, caller.accountID, request.CloudID, expectedHash, request.Body)
	if err != nil {
		return nil, err
	}
	return openapi.PutClimb200JSONResponse{
		Body:    openapi.SavedClimb{CloudID: climb.ID, Revision: climb.Revision},
		Headers: openapi.PutClimb200ResponseHeaders{ETag: formatETag(climb.ContentHash)},
	}, nil
}

func (h *handlers) DeleteClimb(
	ctx context.Context, request openapi.DeleteClimbRequestObject,
) (openapi.DeleteClimbResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	expectedHash, err := parseIfMatch(request.Params.IfMatch)
	if err != nil {
		return nil, err
	}
	if err := h.service.DeleteClimb(ctx, caller.accountID, request.CloudID, expectedHash); err != nil {
		return nil, err
	}
	return openapi.DeleteClimb204Response{}, nil
}

func formatETag(contentHash string) string {
	return `"` + contentHash + `"`
}

// parseIfMatch returns the content hash in the header, or "" if the header is absent.
func parseIfMatch(header *string) (string, error) {
	if header == nil {
		return "", nil
	}
	match := etagPattern.FindStringSubmatch(*header)
	if match == nil {
		return "", errMalformedParameter
	}
	return match[1], nil
}
