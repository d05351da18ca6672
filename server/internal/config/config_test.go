package config_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"holdfast/server/internal/config"
)

func buildEnvironment() map[string]string {
	return map[string]string{
		"HOLDFAST_DATA_DIR":   "data",
		"HOLDFAST_JWT_SECRET": "0123456789abcdef0123456789abcdef",
		"HOLDFAST_SMTP_HOST":  "smtp.example.com",
		"HOLDFAST_SMTP_FROM":  "holdfast@example.com",
	}
}

func TestLoadAppliesSafeDefaults(t *testing.T) {
	settings, err := config.Load(buildEnvironment())

	require.NoError(t, err)
	assert.Equal(t, config.Config{
		Storage: config.Storage{DataDir: "data"}, Addr: ":8080", JWTSecret: "0123456789abcdef0123456789abcdef",
		CompanyFileQuotaMB: 51200, AuthRequestsPerMinute: 60,
		SMTP:     config.SMTP{Host: "smtp.example.com", Port: 587, From: "holdfast@example.com", TLS: config.TLSMandatory},
		Backup:   config.Backup{Interval: 24 * time.Hour, RetentionCount: 14},
		RuleSets: config.RuleSets{PollInterval: 10 * time.Minute},
	}, settings)
}

func TestLoadNamesEveryMissingVariable(t *testing.T) {
	_, err := config.Load(map[string]string{})

	for name := range buildEnvironment() {
		assert.ErrorContains(t, err, name)
	}
}

func TestLoadNamesAnInvalidVariable(t *testing.T) {
	for name, value := range map[string]string{
		"HOLDFAST_JWT_SECRET":               "0123456789abcdef0123456789abcde",
		"HOLDFAST_TRUSTED_PROXIES":          "10.0.0.0/8,proxy",
		"HOLDFAST_CORS_ORIGINS":             "https://example.com/path",
		"HOLDFAST_COMPANY_FILE_QUOTA_MB":    "0",
		"HOLDFAST_AUTH_REQUESTS_PER_MINUTE": "0",
		"HOLDFAST_SMTP_PORT":                "70000",
		"HOLDFAST_SMTP_FROM":                "Holdfast",
		"HOLDFAST_SMTP_TLS":                 "opportunistic",
		"HOLDFAST_SMTP_USERNAME":            "user",
		"HOLDFAST_BACKUP_INTERVAL":          "1m",
		"HOLDFAST_BACKUP_RETENTION_COUNT":   "0",
	} {
		t.Run(name, func(t *testing.T) {
			environment := buildEnvironment()
			environment[name] = value

			_, err := config.Load(environment)

			assert.ErrorContains(t, err, name)
		})
	}
}
