package attachment

import (
	"net/url"
	"path"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/gabriel-vasile/mimetype"
)

const (
	maxFileNameLength  = 200
	maxExtensionLength = 10
)

// passiveTypes are the media types in which a browser runs no script with the server's origin.
var passiveTypes = []string{
	"application/pdf", "audio/aac", "audio/mp4", "audio/mpeg", "audio/ogg", "audio/wav", "audio/webm",
	"image/gif", "image/heic", "image/heif", "image/jpeg", "image/png", "image/webp", "video/mp4", "video/quicktime",
}

// GetResponseType returns the Content-Type with which a file of mimeType is served.
func GetResponseType(mimeType string) string {
	if slices.Contains(passiveTypes, mimeType) {
		return mimeType
	}
	return "application/octet-stream"
}

// normalizeType drops the parameters of detected, and reports a voice note as audio: the header of
// an MP4 or WebM container does not say whether it holds video.
func normalizeType(detected *mimetype.MIME, kind string) string {
	mimeType, _, _ := strings.Cut(detected.String(), ";")
	switch {
	case mimeType == "audio/x-m4a", kind == kindVoice && mimeType == "video/mp4":
		return "audio/mp4"
	case kind == kindVoice && mimeType == "video/webm":
		return "audio/webm"
	default:
		return mimeType
	}
}

// sanitizeFileName returns a display name without a directory, a control character or a direction
// override, or fallback if nothing remains.
func sanitizeFileName(name, fallback string) string {
	// React Native percent-encodes the name, as RFC 7578 allows.
	if decoded, err := url.PathUnescape(name); err == nil && utf8.ValidString(decoded) {
		name = decoded
	}
	name = name[strings.LastIndexAny(name, `/\`)+1:]
	name = strings.TrimSpace(strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.Cc, unicode.Bidi_Control) {
			return -1
		}
		return character
	}, name))
	if strings.Trim(name, ".") == "" {
		return fallback
	}
	return truncateFileName(name)
}

func truncateFileName(name string) string {
	characters := []rune(name)
	if len(characters) <= maxFileNameLength {
		return name
	}
	extension := path.Ext(name)
	if len(extension) > maxExtensionLength {
		extension = ""
	}
	return string(characters[:maxFileNameLength-len(extension)]) + extension
}
