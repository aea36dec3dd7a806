// Package config reads the server's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/netip"
	"net/url"
	"regexp"
	"slices"
	"strings"

	"github.com/caarlos0/env/v11"
)

// Config holds every setting. Each variable name has the prefix COUNTERSIGN_.
type Config struct {
	DataDirectory    string     `env:"DATA_DIR" envDefault:"./data"`
	ListenAddress    string     `env:"LISTEN_ADDR" envDefault:"127.0.0.1:8080"`
	PublicURL        string     `env:"PUBLIC_URL"`
	OrganizationName string     `env:"ORGANIZATION_NAME" envDefault:"Countersign"`
	DatabaseURL      string     `env:"DATABASE_URL"`
	RedisURL         string     `env:"REDIS_URL" envDefault:"redis://127.0.0.1:6379"`
	SMTPURL          string     `env:"SMTP_URL"`
	MailFrom         string     `env:"MAIL_FROM"`
	OIDC             OIDC       `envPrefix:"OIDC_"`
	TrustedProxies   []string   `env:"TRUSTED_PROXIES"`
	MetricsAddress   string     `env:"METRICS_ADDR"`
	WebhookURLs      []string   `env:"WEBHOOK_URLS"`
	WebhookSecret    string     `env:"WEBHOOK_SECRET"`
	LogLevel         slog.Level `env:"LOG_LEVEL" envDefault:"info"`
}

// OIDC identifies the organization's OpenID Connect provider. An empty Issuer selects password sign-in.
type OIDC struct {
	Issuer       string `env:"ISSUER"`
	ClientID     string `env:"CLIENT_ID"`
	ClientSecret string `env:"CLIENT_SECRET"`
}

var basePathPattern = regexp.MustCompile(`^(/[A-Za-z0-9_~-][A-Za-z0-9._~-]*)*$`)

// Load parses and validates environment, a list of KEY=value entries as returned by os.Environ.
func Load(environment []string) (Config, error) {
	settings, err := env.ParseAsWithOptions[Config](env.Options{
		Prefix:      "COUNTERSIGN_",
		Environment: env.ToMap(environment),
	})
	if parseErr, ok := errors.AsType[env.ParseError](err); ok && parseErr.Name == "LogLevel" {
		return Config{}, errors.New("COUNTERSIGN_LOG_LEVEL must be debug, info, warn or error")
	}
	if err != nil {
		return Config{}, fmt.Errorf("read environment: %w", err)
	}
	settings.PublicURL = strings.TrimRight(strings.TrimSpace(settings.PublicURL), "/")
	settings.TrustedProxies = trimEntries(settings.TrustedProxies)
	settings.WebhookURLs = trimEntries(settings.WebhookURLs)
	return settings, settings.validate()
}

// BaseURL is the address that clients use, without a trailing slash.
func (c Config) BaseURL() string {
	if c.PublicURL == "" {
		return "http://" + c.ListenAddress
	}
	return c.PublicURL
}

// BasePath is the path of BaseURL: empty, or with a leading and no trailing slash.
func (c Config) BasePath() string {
	parsed, err := url.Parse(c.BaseURL())
	if err != nil {
		return ""
	}
	return parsed.Path
}

// validate never quotes a URL in an error, because a URL can hold a password.
func (c Config) validate() error {
	var errs []error
	require := func(isValid bool, message string) {
		if !isValid {
			errs = append(errs, errors.New(message))
		}
	}
	require(isHostPort(c.ListenAddress), "COUNTERSIGN_LISTEN_ADDR must be HOST:PORT")
	require(c.MetricsAddress == "" || isHostPort(c.MetricsAddress), "COUNTERSIGN_METRICS_ADDR must be HOST:PORT")
	require(c.PublicURL == "" || isPublicURL(c.PublicURL),
		"COUNTERSIGN_PUBLIC_URL must be an http:// or https:// URL with a plain path and no credentials, query or fragment")
	require(c.DatabaseURL == "" || hasScheme(c.DatabaseURL, "postgres", "postgresql"),
		"COUNTERSIGN_DATABASE_URL must be a postgres:// URL, or unset for SQLite")
	require((c.SMTPURL == "") == (c.MailFrom == ""), "COUNTERSIGN_SMTP_URL and COUNTERSIGN_MAIL_FROM must be set together")
	require(c.OIDC == OIDC{} || (hasScheme(c.OIDC.Issuer, "http", "https") && c.OIDC.ClientID != ""),
		"OpenID Connect requires a URL in COUNTERSIGN_OIDC_ISSUER and a value in COUNTERSIGN_OIDC_CLIENT_ID")
	require(len(c.WebhookURLs) == 0 || c.WebhookSecret != "", "COUNTERSIGN_WEBHOOK_URLS requires COUNTERSIGN_WEBHOOK_SECRET")
	for _, proxy := range c.TrustedProxies {
		require(isAddressOrPrefix(proxy), fmt.Sprintf("COUNTERSIGN_TRUSTED_PROXIES: %q is not an IP address or CIDR range", proxy))
	}
	return errors.Join(errs...)
}

func trimEntries(entries []string) []string {
	return strings.Fields(strings.Join(entries, " "))
}

func isHostPort(address string) bool {
	_, _, err := net.SplitHostPort(address)
	return err == nil
}

func hasScheme(rawURL string, schemes ...string) bool {
	parsed, err := url.Parse(rawURL)
	return err == nil && slices.Contains(schemes, parsed.Scheme)
}

func isPublicURL(rawURL string) bool {
	parsed, err := url.Parse(rawURL)
	return err == nil && hasScheme(rawURL, "http", "https") && parsed.Host != "" && parsed.User == nil &&
		!strings.ContainsAny(rawURL, "?#") && basePathPattern.MatchString(parsed.Path)
}

func isAddressOrPrefix(value string) bool {
	_, addressErr := netip.ParseAddr(value)
	_, prefixErr := netip.ParsePrefix(value)
	return addressErr == nil || prefixErr == nil
}
