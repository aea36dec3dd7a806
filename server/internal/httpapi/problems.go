package httpapi

import (
	"errors"
	"math"
	"net/http"
	"strconv"

	"github.com/gin-gonic/gin"

	"countersign/internal/httpapi/api"
	"countersign/internal/problem"
)

var statusByCode = map[problem.Code]int{
	problem.CodeMalformedRequest:    http.StatusBadRequest,
	problem.CodeInvalidToken:        http.StatusUnauthorized,
	problem.CodeReauthRequired:      http.StatusForbidden,
	problem.CodeForbidden:           http.StatusForbidden,
	problem.CodeNotFound:            http.StatusNotFound,
	problem.CodeMethodNotAllowed:    http.StatusMethodNotAllowed,
	problem.CodeTaskClosed:          http.StatusConflict,
	problem.CodeTaskClaimed:         http.StatusConflict,
	problem.CodeInstanceClosed:      http.StatusConflict,
	problem.CodeIdempotencyConflict: http.StatusConflict,
	problem.CodeTooLarge:            http.StatusRequestEntityTooLarge,
	problem.CodeValidationFailed:    http.StatusUnprocessableEntity,
	problem.CodeNoEligibleAssignee:  http.StatusUnprocessableEntity,
	problem.CodeRateLimited:         http.StatusTooManyRequests,
	problem.CodeInternalError:       http.StatusInternalServerError,
	problem.CodeUnavailable:         http.StatusServiceUnavailable,
}

var errInternal = problem.New(problem.CodeInternalError, "The server ran into a problem. Try again in a moment.")

// writeProblem ends the request with the RFC 9457 problem document of err.
func writeProblem(c *gin.Context, err error) {
	c.Abort()
	refusal, status := prepareErrorResponse(c, err)
	if c.Writer.Written() {
		return
	}
	document := api.Problem{
		Title:  http.StatusText(status),
		Status: status,
		Code:   api.ProblemCode(refusal.Code),
		Detail: refusal.Detail,
	}
	if len(refusal.FieldErrors) > 0 {
		document.FieldErrors = &refusal.FieldErrors
	}
	if len(refusal.MissingAttachmentIDs) > 0 {
		document.MissingAttachmentIds = &refusal.MissingAttachmentIDs
	}
	if status == http.StatusUnauthorized {
		c.Header("WWW-Authenticate", `Bearer error="invalid_token"`)
	}
	c.Header("Content-Type", "application/problem+json")
	c.JSON(status, document)
}

// prepareErrorResponse returns what the client may learn of err, and sets Retry-After. The text
// of an internal error goes to the request log only. A plain refusal is not logged, because its
// detail can quote a form value.
func prepareErrorResponse(c *gin.Context, err error) (refusal *problem.Error, status int) {
	refusal, isRefusal := errors.AsType[*problem.Error](err)
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok && !isRefusal {
		refusal = problem.Newf(problem.CodeTooLarge, "This is too large to send: the limit is %d MB.", tooLarge.Limit/megabyte)
	} else if !isRefusal {
		refusal = errInternal
	}
	if statusByCode[refusal.Code] >= http.StatusInternalServerError {
		_ = c.Error(err)
	}
	if refusal.RetryAfter > 0 {
		c.Header("Retry-After", strconv.Itoa(int(math.Ceil(refusal.RetryAfter.Seconds()))))
	}
	return refusal, statusByCode[refusal.Code]
}

// describeRequestError classifies an error from reading or decoding a request as the client's.
func describeRequestError(err error) error {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge || problem.GetCode(err) != "" {
		return err
	}
	return problem.Newf(problem.CodeMalformedRequest, "The request could not be read: %.200s", err.Error())
}
