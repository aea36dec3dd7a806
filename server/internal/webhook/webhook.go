// Package webhook posts signed events in the Standard Webhooks format.
package webhook

import (
	"bytes"
	"context"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"maps"
	"net/http"
	"net/url"
	"slices"
	"strconv"
	"time"

	standardwebhooks "github.com/standard-webhooks/standard-webhooks/libraries/go"
)

const requestTimeout = 20 * time.Second

// ErrUnknownEndpoint means that the endpoint is no longer configured.
var ErrUnknownEndpoint = errors.New("webhook endpoint is not configured")

// Client posts to the configured endpoints. An endpoint is identified by a hash of its URL, because
// a URL can hold a credential and so stays out of the database and the log.
type Client struct {
	endpoints  map[string]*url.URL
	signer     *standardwebhooks.Webhook
	httpClient *http.Client
}

// NewClient validates endpointURLs and secret, a base64 key with the optional prefix whsec_.
// Without an endpoint, secret is ignored.
func NewClient(endpointURLs []string, secret string) (*Client, error) {
	client := &Client{
		endpoints: map[string]*url.URL{},
		httpClient: &http.Client{
			Timeout: requestTimeout,
			// A redirect would send the event to an address that the administrator did not configure.
			CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
		},
	}
	if len(endpointURLs) == 0 {
		return client, nil
	}
	for index, endpointURL := range endpointURLs {
		parsed, err := url.Parse(endpointURL)
		if err != nil || parsed.Host == "" || (parsed.Scheme != "http" && parsed.Scheme != "https") {
			return nil, fmt.Errorf("webhook URL %d of %d must be an http:// or https:// URL", index+1, len(endpointURLs))
		}
		digest := sha256.Sum256([]byte(endpointURL))
		client.endpoints[hex.EncodeToString(digest[:8])] = parsed
	}
	var err error
	if client.signer, err = standardwebhooks.NewWebhook(secret); err != nil {
		return nil, fmt.Errorf("webhook secret must be whsec_ followed by a base64 key: %w", err)
	}
	return client, nil
}

// ListEndpointIDs returns the ids of the configured endpoints in ascending order.
func (c *Client) ListEndpointIDs() []string {
	return slices.Sorted(maps.Keys(c.endpoints))
}

// Post sends payload to one endpoint. Any response but 2xx is an error. The receiver deduplicates
// retries by messageID.
func (c *Client) Post(ctx context.Context, endpointID, messageID string, payload []byte, sentAt time.Time) error {
	endpoint, ok := c.endpoints[endpointID]
	if !ok {
		return ErrUnknownEndpoint
	}
	signature, err := c.signer.Sign(messageID, sentAt, payload)
	if err != nil {
		return fmt.Errorf("sign webhook: %w", err)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, endpoint.String(), bytes.NewReader(payload))
	if err != nil {
		return describeFailure(endpoint, err)
	}
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("User-Agent", "Countersign")
	request.Header.Set(standardwebhooks.HeaderWebhookID, messageID)
	request.Header.Set(standardwebhooks.HeaderWebhookTimestamp, strconv.FormatInt(sentAt.Unix(), 10))
	request.Header.Set(standardwebhooks.HeaderWebhookSignature, signature)

	response, err := c.httpClient.Do(request)
	if err != nil {
		return describeFailure(endpoint, err)
	}
	defer func() { _ = response.Body.Close() }()
	if response.StatusCode/100 != 2 {
		return describeFailure(endpoint, fmt.Errorf("response status %d", response.StatusCode))
	}
	return nil
}

// describeFailure names only the host of endpoint.
func describeFailure(endpoint *url.URL, err error) error {
	if urlErr, ok := errors.AsType[*url.Error](err); ok {
		err = urlErr.Err
	}
	return fmt.Errorf("post webhook to %s: %w", endpoint.Host, err)
}
