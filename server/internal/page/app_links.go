package page

import (
	"bytes"
	"encoding/base64"
	"fmt"
	"html/template"
	"image/png"
	"net/url"

	"github.com/boombuler/barcode"
	"github.com/boombuler/barcode/qr"
)

const qrModulePixels = 8

// Setup shows the QR code and the link that add this server to the app.
type Setup struct {
	Title      string
	ServerURL  string
	ConnectURL template.URL
	QRCodeURL  template.URL
}

// Open links to a task or an instance in the app. Mail links to this page, because mail clients
// do not follow a custom URL scheme.
type Open struct {
	AppURL template.URL
}

// NewSetup returns the setup page of the server at serverURL.
func NewSetup(title, serverURL string) (Setup, error) {
	connectURL := buildAppURL("connect", url.Values{"server": {serverURL}})
	image, err := encodeQRCode(string(connectURL))
	if err != nil {
		return Setup{}, fmt.Errorf("encode setup QR code: %w", err)
	}
	return Setup{
		Title:      title,
		ServerURL:  serverURL,
		ConnectURL: connectURL,
		QRCodeURL:  template.URL("data:image/png;base64," + base64.StdEncoding.EncodeToString(image)),
	}, nil
}

// NewOpen returns the page that opens taskID or, if that is empty, instanceID.
func NewOpen(serverURL, taskID, instanceID string) Open {
	query := url.Values{"server": {serverURL}}
	switch {
	case taskID != "":
		query.Set("taskId", taskID)
	case instanceID != "":
		query.Set("instanceId", instanceID)
	}
	return Open{AppURL: buildAppURL("open", query)}
}

// buildAppURL marks the result as safe, because html/template removes a URL with a custom scheme.
func buildAppURL(action string, query url.Values) template.URL {
	return template.URL("app.countersign://" + action + "?" + query.Encode())
}

func encodeQRCode(content string) ([]byte, error) {
	code, err := qr.Encode(content, qr.M, qr.Auto)
	if err != nil {
		return nil, err
	}
	size := code.Bounds().Dx() * qrModulePixels
	scaled, err := barcode.Scale(code, size, size)
	if err != nil {
		return nil, err
	}
	var image bytes.Buffer
	err = png.Encode(&image, scaled)
	return image.Bytes(), err
}
