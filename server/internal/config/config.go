// Package config reads and checks the server's environment variables.
package config

import (
	"errors"
	"fmt"
	"net/mail"
	"net/netip"
	"net/url"
	"time"

	"github.com/caarlos0/env/v11"
)

const minJWTSecretByteCount = 32

// The values of HOLDFAST_SMTP_TLS.
const (
	TLSMandatory = "mandatory"
	TLSImplicit  = "implicit"
	TLSNone      = "none"
)

// Config is everything that `holdfast serve` needs.
type Config struct {
	Storage
	Addr                  string   `env:"ADDR" envDefault:":8080"`
	JWTSecret             string   `env:"JWT_SECRET,notEmpty"`
	TrustedProxies        []string `env:"TRUSTED_PROXIES"`
	CORSOrigins           []string `env:"CORS_ORIGINS"`
	CompanyFileQuotaMB    int64    `env:"COMPANY_FILE_QUOTA_MB" envDefault:"51200"`
	AuthRequestsPerMinute int      `env:"AUTH_REQUESTS_PER_MINUTE" envDefault:"60"`
	SMTP                  SMTP     `envPrefix:"SMTP_"`
	Backup                Backup   `envPrefix:"BACKUP_"`
	RuleSets              RuleSets `envPrefix:"RULE_SET_"`
}

// Storage is the part of the configuration that the backup and restore commands need.
type Storage struct {
	DataDir string `env:"DATA_DIR,notEmpty"`
}

// SMTP names the mail server.
type SMTP struct {
	Host     string `env:"HOST,notEmpty"`
	Port     int    `env:"PORT" envDefault:"587"`
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	From     string `env:"FROM,notEmpty"`
	TLS      string `env:"TLS" envDefault:"mandatory"`
}

// Backup schedules backups. An empty Dir turns the schedule off.
type Backup struct {
	Dir            string        `env:"DIR"`
	Interval       time.Duration `env:"INTERVAL" envDefault:"24h"`
	RetentionCount int           `env:"RETENTION_COUNT" envDefault:"14"`
}

// RuleSets locates the operator's rule set files. An empty Dir leaves only the embedded ones.
type RuleSets struct {
	Dir          string        `env:"DIR"`
	PollInterval time.Duration `env:"POLL_INTERVAL" envDefault:"10m"`
}

// Load parses environment and reports every invalid variable at once.
func Load(environment map[string]string) (Config, error) {
	config, err := parseEnvironment[Config](environment)
	if err != nil {
		return Config{}, err
	}
	return config, errors.Join(config.validateHTTP(), config.SMTP.validate(), config.Backup.validate(), config.RuleSets.validate())
}

// LoadStorage parses only the variables that locate the data.
func LoadStorage(environment map[string]string) (Storage, error) {
	return parseEnvironment[Storage](environment)
}

func parseEnvironment[T any](environment map[string]string) (T, error) {
	return env.ParseAsWithOptions[T](env.Options{Prefix: "HOLDFAST_", Environment: environment})
}

func (c Config) validateHTTP() error {
	var errs []error
	if len(c.JWTSecret) < minJWTSecretByteCount {
		errs = append(errs, fmt.Errorf("HOLDFAST_JWT_SECRET must have at least %d bytes, got %d",
			minJWTSecretByteCount, len(c.JWTSecret)))
	}
	for _, proxy := range c.TrustedProxies {
		_, addressErr := netip.ParseAddr(proxy)
		_, prefixErr := netip.ParsePrefix(proxy)
		if addressErr != nil && prefixErr != nil {
			errs = append(errs, fmt.Errorf("HOLDFAST_TRUSTED_PROXIES must list IP addresses or CIDR ranges, got %q", proxy))
		}
	}
	for _, origin := range c.CORSOrigins {
		parsed, err := url.Parse(origin)
		if err != nil || (origin != "http://"+parsed.Host && origin != "https://"+parsed.Host) || parsed.Host == "" {
			errs = append(errs, fmt.Errorf("HOLDFAST_CORS_ORIGINS must list origins such as https://example.com, got %q", origin))
		}
	}
	if c.CompanyFileQuotaMB < 1 {
		errs = append(errs, fmt.Errorf("HOLDFAST_COMPANY_FILE_QUOTA_MB must be at least 1, got %d", c.CompanyFileQuotaMB))
	}
	if c.AuthRequestsPerMinute < 1 {
		errs = append(errs, fmt.Errorf("HOLDFAST_AUTH_REQUESTS_PER_MINUTE must be at least 1, got %d", c.AuthRequestsPerMinute))
	}
	return errors.Join(errs...)
}

func (s SMTP) validate() error {
	var errs []error
	if s.Port < 1 || s.Port > 65535 {
		errs = append(errs, fmt.Errorf("HOLDFAST_SMTP_PORT must be between 1 and 65535, got %d", s.Port))
	}
	if _, err := mail.ParseAddress(s.From); err != nil {
		errs = append(errs, fmt.Errorf("HOLDFAST_SMTP_FROM must be an email address, got %q", s.From))
	}
	if s.TLS != TLSMandatory && s.TLS != TLSImplicit && s.TLS != TLSNone {
		errs = append(errs, fmt.Errorf("HOLDFAST_SMTP_TLS must be mandatory, implicit or none, got %q", s.TLS))
	}
	if (s.Username == "") != (s.Password == "") {
		errs = append(errs, errors.New("HOLDFAST_SMTP_USERNAME and HOLDFAST_SMTP_PASSWORD must be set together"))
	}
	return errors.Join(errs...)
}

func (b Backup) validate() error {
	var errs []error
	if b.Interval < time.Hour {
		errs = append(errs, fmt.Errorf("HOLDFAST_BACKUP_INTERVAL must be at least 1h, got %s", b.Interval))
	}
	if b.RetentionCount < 1 {
		errs = append(errs, fmt.Errorf("HOLDFAST_BACKUP_RETENTION_COUNT must be at least 1, got %d", b.RetentionCount))
	}
	return errors.Join(errs...)
}

func (r RuleSets) validate() error {
	if r.PollInterval < time.Second {
		return fmt.Errorf("HOLDFAST_RULE_SET_POLL_INTERVAL must be at least 1s, got %s", r.PollInterval)
	}
	return nil
}
