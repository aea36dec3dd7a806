package httpapi

import (
	"context"

	"countersign/internal/httpapi/api"
)

// Version is the platform version that the app compares with its minimum.
const Version = "1.0.0"

func (h *handlers) GetVersion(context.Context, api.GetVersionRequestObject) (api.GetVersionResponseObject, error) {
	return api.GetVersion200JSONResponse{Version: Version, Name: h.Config.OrganizationName}, nil
}
