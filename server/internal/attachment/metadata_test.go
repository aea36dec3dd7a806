package attachment

import (
	"strings"
	"testing"

	"github.com/gabriel-vasile/mimetype"
	"github.com/stretchr/testify/assert"
)

func TestSanitizeFileName(t *testing.T) {
	for name, expected := range map[string]string{
		"Faktura łódź.pdf":                "Faktura łódź.pdf",
		"Faktura%20%C5%82.pdf":            "Faktura ł.pdf",
		"100%_.pdf":                       "100%_.pdf",
		"../../notes.txt":                 "notes.txt",
		`C:\Users\mira\quote.pdf`:         "quote.pdf",
		"line%0D%0Abreak%00.txt":          "linebreak.txt",
		"invoice\u202efdp.exe":            "invoicefdp.exe",
		"latin\xe9.txt":                   "latin\ufffd.txt",
		"..":                              "fallback",
		"":                                "fallback",
		strings.Repeat("é", 300) + ".pdf": strings.Repeat("é", 196) + ".pdf",
	} {
		assert.Equal(t, expected, sanitizeFileName(name, "fallback"), "name %q", name)
	}
}

func TestVoiceNoteInAnMP4ContainerIsAudio(t *testing.T) {
	for _, brand := range []string{"mp42", "isom", "M4A "} {
		detected := mimetype.Detect([]byte("\x00\x00\x00\x18ftyp" + brand + "\x00\x00\x00\x00isommp42"))

		assert.Equal(t, "audio/mp4", normalizeType(detected, kindVoice), "brand %q", brand)
	}
}
