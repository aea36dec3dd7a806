package demo

import (
	"bytes"
	"context"
	"encoding/binary"
	"errors"
	"fmt"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"io"
	"math"
	"mime/multipart"
	"strconv"

	"codeberg.org/go-pdf/fpdf"

	"countersign/internal/auth"
	"countersign/internal/store"
)

// file is an attachment whose content is drawn when it is uploaded.
type file struct {
	name string
	kind string
	// durationSec is set for a voice note only.
	durationSec  int
	writeContent func(io.Writer) error
}

func (s *seeder) uploadFile(ctx context.Context, caller auth.Caller, attached file) (id string, err error) {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	content, err := form.CreateFormFile("file", attached.name)
	if err != nil {
		return "", err
	}
	id = store.NewID()
	err = errors.Join(attached.writeContent(content), form.WriteField("id", id), form.WriteField("kind", attached.kind))
	if attached.durationSec > 0 {
		err = errors.Join(err, form.WriteField("durationSec", strconv.Itoa(attached.durationSec)))
	}
	if err = errors.Join(err, form.Close()); err == nil {
		_, err = s.attachments.Upload(ctx, caller, multipart.NewReader(&body, form.Boundary()))
	}
	return id, err
}

// priceLine is one line of a quote or receipt, in euros.
type priceLine struct {
	description string
	quantity    int
	unitPrice   float64
}

// newPriceDocument returns a one-page PDF that lists lines and their total.
func newPriceDocument(title, issuer string, lines ...priceLine) file {
	return file{name: title + ".pdf", kind: "document", writeContent: func(output io.Writer) error {
		document := fpdf.New("P", "mm", "A4", "")
		encodeText := document.UnicodeTranslatorFromDescriptor("")
		writeRow := func(style, description, quantity, amount string) {
			document.SetFont("Helvetica", style, 11)
			document.CellFormat(110, 11, encodeText(description), "B", 0, "L", false, 0, "")
			document.CellFormat(25, 11, quantity, "B", 0, "R", false, 0, "")
			document.CellFormat(35, 11, encodeText(amount), "B", 1, "R", false, 0, "")
		}
		document.SetMargins(20, 24, 20)
		document.SetDrawColor(210, 214, 222)
		document.AddPage()
		document.SetFont("Helvetica", "B", 22)
		document.CellFormat(0, 12, encodeText(issuer), "", 1, "L", false, 0, "")
		document.SetFont("Helvetica", "", 12)
		document.CellFormat(0, 8, title+" for Harbor Logistics, Maasvlakte, Rotterdam", "", 1, "L", false, 0, "")
		document.Ln(12)
		writeRow("B", "Description", "Quantity", "Amount")
		total := 0.0
		for _, line := range lines {
			amount := float64(line.quantity) * line.unitPrice
			total += amount
			writeRow("", line.description, fmt.Sprint(line.quantity), fmt.Sprintf("€ %.2f", amount))
		}
		writeRow("B", "Total, VAT included", "", fmt.Sprintf("€ %.2f", total))
		return document.Output(output)
	}}
}

// newRackPhoto returns a JPEG drawing of a loaded pallet rack.
func newRackPhoto(name string) file {
	return file{name: name, kind: "photo", writeContent: func(output io.Writer) error {
		canvas := image.NewRGBA(image.Rect(0, 0, 960, 720))
		fillRectangle := func(x, y, width, height int, red, green, blue uint8) {
			fill := image.NewUniform(color.RGBA{R: red, G: green, B: blue, A: 255})
			draw.Draw(canvas, image.Rect(x, y, x+width, y+height), fill, image.Point{}, draw.Src)
		}
		fillRectangle(0, 0, 960, 640, 205, 212, 220)  // wall
		fillRectangle(0, 640, 960, 80, 128, 134, 142) // floor
		fillRectangle(0, 690, 960, 10, 240, 200, 50)  // floor marking
		for level := range 3 {
			beamY := 210 + level*200
			fillRectangle(60, beamY, 840, 20, 232, 112, 36)
			for slot := range 4 {
				x, height := 100+slot*190+slot/2*30, 90+(level*3+slot*2)%5*16
				fillRectangle(x, beamY-16, 160, 16, 140, 100, 60)               // pallet
				fillRectangle(x+6, beamY-16-height, 148, height, 200, 160, 110) // carton
				fillRectangle(x+72, beamY-16-height, 16, height, 178, 138, 90)  // tape
				fillRectangle(x+100, beamY-62, 42, 28, 248, 248, 244)           // label
			}
		}
		for upright := range 3 {
			fillRectangle(56+upright*412, 20, 24, 630, 36, 84, 160)
		}
		return jpeg.Encode(output, canvas, &jpeg.Options{Quality: 80})
	}}
}

// newAlarmRecording returns a voice note of a beeping alarm, as 8-bit mono WAV.
func newAlarmRecording(name string) file {
	const (
		durationSec  = 6
		sampleRateHz = 8000
		toneHz       = 880
		sampleCount  = durationSec * sampleRateHz
	)
	return file{name: name, kind: "voice", durationSec: durationSec, writeContent: func(output io.Writer) error {
		samples := make([]byte, sampleCount)
		for index := range samples {
			samples[index] = 128 // silence
			if isBeeping := index%sampleRateHz < sampleRateHz/3; isBeeping {
				samples[index] = byte(128 + 24*math.Sin(2*math.Pi*toneHz*float64(index)/sampleRateHz))
			}
		}
		parts := []any{
			[]byte("RIFF"), uint32(36 + sampleCount), []byte("WAVE"),
			// Chunk size, PCM, channel count, sample rate, byte rate, block size and bits per sample.
			[]byte("fmt "), uint32(16), uint16(1), uint16(1), uint32(sampleRateHz), uint32(sampleRateHz), uint16(1), uint16(8),
			[]byte("data"), uint32(sampleCount), samples,
		}
		for _, part := range parts {
			if err := binary.Write(output, binary.LittleEndian, part); err != nil {
				return err
			}
		}
		return nil
	}}
}
