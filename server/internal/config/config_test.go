package config_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"countersign/internal/config"
)

func TestLoadAppliesDefaults(t *testing.T) {
	settings, err := config.Load(nil)

	require.NoError(t, err)
	assert.Equal(t, "./data", settings.DataDirectory)
	assert.Equal(t, "http://127.0.0.1:8080", settings.BaseURL())
	assert.Equal(t, "Countersign", settings.OrganizationName)
	assert.Equal(t, "redis://127.0.0.1:6379", settings.RedisURL)
	assert.Empty(t, settings.TrustedProxies)
}

func TestBasePathHasNoTrailingSlash(t *testing.T) {
	settings, err := config.Load([]string{"COUNTERSIGN_PUBLIC_URL=https://portal.example/apps/flow/"})

	require.NoError(t, err)
	assert.Equal(t, "/apps/flow", settings.BasePath())
}

func TestLoadTrimsListEntries(t *testing.T) {
	settings, err := config.Load([]string{"COUNTERSIGN_TRUSTED_PROXIES=127.0.0.1, 192.0.2.0/24,"})

	require.NoError(t, err)
	assert.Equal(t, []string{"127.0.0.1", "192.0.2.0/24"}, settings.TrustedProxies)
}

func TestLoadNamesTheInvalidVariable(t *testing.T) {
	for _, testCase := range []struct{ name, value string }{
		{"COUNTERSIGN_LISTEN_ADDR", "8080"},
		{"COUNTERSIGN_METRICS_ADDR", "9090"},
		{"COUNTERSIGN_PUBLIC_URL", "portal.example"},
		{"COUNTERSIGN_PUBLIC_URL", "https://portal.example/?tenant=1"},
		{"COUNTERSIGN_PUBLIC_URL", "https://portal.example//flow"},
		{"COUNTERSIGN_DATABASE_URL", "mysql://database.example/flow"},
		{"COUNTERSIGN_SMTP_URL", "smtp://mail.example"},
		{"COUNTERSIGN_OIDC_ISSUER", "https://login.example"},
		{"COUNTERSIGN_WEBHOOK_URLS", "https://erp.example/hook"},
		{"COUNTERSIGN_TRUSTED_PROXIES", "proxy.example"},
		{"COUNTERSIGN_LOG_LEVEL", "verbose"},
	} {
		t.Run(testCase.name+"="+testCase.value, func(t *testing.T) {
			_, err := config.Load([]string{testCase.name + "=" + testCase.value})

			assert.ErrorContains(t, err, testCase.name)
		})
	}
}

func TestLoadOmitsCredentialsFromErrors(t *testing.T) {
	_, err := config.Load([]string{"COUNTERSIGN_DATABASE_URL=mysql://admin:hunter2@database.example/flow"})

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "hunter2")
}
