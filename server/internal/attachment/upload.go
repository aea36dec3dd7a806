package attachment

import (
	"errors"
	"io"
	"mime/multipart"
	"net/http"
	"os"
	"regexp"
	"slices"
	"strconv"

	"countersign/internal/problem"
)

// MaxSizeBytes is the size limit of one attachment.
const MaxSizeBytes = 20 * 1024 * 1024

const (
	maxFieldSizeBytes = 256
	kindVoice         = "voice"
)

var (
	kinds     = []string{"photo", kindVoice, "document"}
	idPattern = regexp.MustCompile(`^[A-Za-z0-9_-]{1,64}$`)

	errTooLarge = problem.New(problem.CodeTooLarge, "This file is larger than the 20 MB limit.")
)

// upload is a parsed multipart request. Its parts may arrive in any order.
type upload struct {
	id          string
	kind        string
	durationSec *int
	fileName    string
	file        *StagedFile
}

// read fills u from form and streams the file into directory. The caller must call discard.
func (u *upload) read(form *multipart.Reader, directory *Directory) error {
	var partNames []string
	for {
		part, err := form.NextPart()
		if err == io.EOF { //nolint:errorlint // A wrapped io.EOF means a truncated body.
			return u.validate()
		}
		if err != nil {
			return classifyReadError(err)
		}
		if slices.Contains(partNames, part.FormName()) {
			return problem.Newf(problem.CodeMalformedRequest, "The upload has more than one %q part.", part.FormName())
		}
		partNames = append(partNames, part.FormName())
		if err := u.readPart(part, directory); err != nil {
			return err
		}
	}
}

func (u *upload) readPart(part *multipart.Part, directory *Directory) (err error) {
	switch part.FormName() {
	case "file":
		u.fileName = part.FileName()
		u.file, err = directory.Stage(requestReader{http.MaxBytesReader(nil, part, MaxSizeBytes)})
	case "id":
		u.id, err = readField(part)
	case "kind":
		u.kind, err = readField(part)
	case "durationSec":
		u.durationSec, err = readDuration(part)
	default:
		err = problem.New(problem.CodeMalformedRequest, "An upload has only the parts id, kind, durationSec and file.")
	}
	return err
}

func (u *upload) validate() error {
	switch {
	case !idPattern.MatchString(u.id):
		return problem.New(problem.CodeMalformedRequest, "The id must be 1 to 64 letters, digits, hyphens or underscores.")
	case !slices.Contains(kinds, u.kind):
		return problem.New(problem.CodeMalformedRequest, "The kind must be photo, voice or document.")
	case u.file == nil:
		return problem.New(problem.CodeMalformedRequest, "The upload has no file part.")
	case u.file.SizeBytes == 0:
		return problem.New(problem.CodeValidationFailed, "This file is empty. Remove it and attach it again.")
	default:
		return nil
	}
}

func (u *upload) discard() {
	if u.file != nil {
		u.file.Discard()
	}
}

func readField(part *multipart.Part) (string, error) {
	value, err := io.ReadAll(io.LimitReader(requestReader{part}, maxFieldSizeBytes))
	return string(value), err
}

func readDuration(part *multipart.Part) (*int, error) {
	value, err := readField(part)
	if err != nil {
		return nil, err
	}
	seconds, err := strconv.ParseUint(value, 10, 31)
	if err != nil {
		return nil, problem.New(problem.CodeMalformedRequest, "durationSec must be a whole number of seconds.")
	}
	return new(int(seconds)), nil
}

// requestReader converts read errors to refusals, so that they differ from the disk's write errors.
type requestReader struct {
	io.Reader
}

func (r requestReader) Read(buffer []byte) (int, error) {
	byteCount, err := r.Reader.Read(buffer)
	if err != nil && err != io.EOF { //nolint:errorlint // The io.Reader contract returns io.EOF unwrapped.
		err = classifyReadError(err)
	}
	return byteCount, err
}

func classifyReadError(err error) error {
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return errTooLarge
	}
	if errors.Is(err, os.ErrDeadlineExceeded) {
		// A 5xx response makes the app retry.
		return problem.New(problem.CodeUnavailable, "The upload took too long. Try again with a better connection.")
	}
	return problem.New(problem.CodeMalformedRequest, "The upload is incomplete or is not valid multipart data.")
}
