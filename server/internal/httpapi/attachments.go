package httpapi

import (
	"context"
	"mime"
	"net/http"
	"os"
	"strconv"
	"time"

	"countersign/internal/attachment"
	"countersign/internal/httpapi/api"
	"countersign/internal/store"
)

func (h *handlers) UploadAttachment(ctx context.Context, request api.UploadAttachmentRequestObject) (api.UploadAttachmentResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	row, err := h.Attachments.Upload(ctx, caller, request.Body)
	if err != nil {
		return nil, err
	}
	// A repeat returns the first response, also after a submission has put the file in a field.
	row.FieldKey = ""
	return api.UploadAttachment201JSONResponse(renderAttachment(row)), nil
}

func (h *handlers) DownloadAttachment(ctx context.Context, request api.DownloadAttachmentRequestObject) (api.DownloadAttachmentResponseObject, error) {
	httpRequest := getGinContext(ctx).Request
	ctx, caller := unwrapContext(ctx)
	row, file, err := h.Attachments.Open(ctx, caller, request.ID)
	if err != nil {
		return nil, err
	}
	return attachmentResponse{request: httpRequest, row: row, file: file}, nil
}

// attachmentResponse replaces the generated responses, which do not support Range.
type attachmentResponse struct {
	request *http.Request
	row     store.Attachment
	file    *os.File
}

func (r attachmentResponse) VisitDownloadAttachmentResponse(writer http.ResponseWriter) error {
	header := writer.Header()
	// Each of these three headers keeps a browser from rendering the file as a page of this origin.
	header.Set("Content-Type", attachment.GetResponseType(r.row.MimeType))
	header.Set("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": r.row.FileName}))
	header.Set("Content-Security-Policy", "default-src 'none'; sandbox")
	header.Set("ETag", strconv.Quote(r.row.SHA256))
	http.ServeContent(writer, r.request, "", time.Time{}, r.file)
	return r.file.Close()
}
