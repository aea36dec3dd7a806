// Package problem defines the domain errors that services return and the HTTP
// layer renders as RFC 9457 problem documents.
package problem

import (
	"errors"
	"fmt"
	"time"
)

// Code is the stable, machine-readable identifier of an error.
type Code string

// The codes of the HTTP API.
const (
	CodeMalformedRequest    Code = "malformed_request"
	CodeInvalidToken        Code = "invalid_token"
	CodeReauthRequired      Code = "reauth_required"
	CodeForbidden           Code = "forbidden"
	CodeNotFound            Code = "not_found"
	CodeTaskClosed          Code = "task_closed"
	CodeTaskClaimed         Code = "task_claimed"
	CodeInstanceClosed      Code = "instance_closed"
	CodeIdempotencyConflict Code = "idempotency_conflict"
	CodeTooLarge            Code = "too_large"
	CodeValidationFailed    Code = "validation_failed"
	CodeNoEligibleAssignee  Code = "no_eligible_assignee"
	CodeRateLimited         Code = "rate_limited"
	CodeMethodNotAllowed    Code = "method_not_allowed"
	CodeInternalError       Code = "internal_error"
	CodeUnavailable         Code = "unavailable"
)

// Error is an expected refusal. Every other error is an internal failure, and
// its text never reaches a client.
type Error struct {
	Code Code
	// Detail is shown to the user, so it says what to do next.
	Detail string
	// FieldErrors maps a field key to the message shown at that field.
	FieldErrors map[string]string
	// MissingAttachmentIDs lists the attachments that the client has to upload again.
	MissingAttachmentIDs []string
	// RetryAfter is set with CodeRateLimited.
	RetryAfter time.Duration
}

func (e *Error) Error() string {
	return e.Detail
}

// New returns an Error with the given code and detail.
func New(code Code, detail string) *Error {
	return &Error{Code: code, Detail: detail}
}

// Newf is New with a formatted detail.
func Newf(code Code, format string, args ...any) *Error {
	return New(code, fmt.Sprintf(format, args...))
}

// NewValidation returns a CodeValidationFailed error with messages by field key.
func NewValidation(detail string, fieldErrors map[string]string) *Error {
	return &Error{Code: CodeValidationFailed, Detail: detail, FieldErrors: fieldErrors}
}

// GetCode returns the code of the Error in err's chain, or "" if there is none.
func GetCode(err error) Code {
	if refusal, ok := errors.AsType[*Error](err); ok {
		return refusal.Code
	}
	return ""
}
