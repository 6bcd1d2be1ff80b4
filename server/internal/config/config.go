// Package config reads the server's configuration from environment variables.
package config

import (
	"errors"
	"fmt"
	"reflect"
	"strconv"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/go-sql-driver/mysql"
)

// Config is the server's configuration. docs/server.md describes each variable.
type Config struct {
	MySQL              mysql.Config  `env:"MYSQL_DSN,notEmpty"`
	PackageDirectory   string        `env:"PACKAGE_DIRECTORY,notEmpty"`
	ListenAddress      string        `env:"LISTEN_ADDRESS" envDefault:":8080"`
	TrustedProxies     []string      `env:"TRUSTED_PROXIES"`
	CORSAllowedOrigins []string      `env:"CORS_ALLOWED_ORIGINS"`
	DatabaseTimeout    time.Duration `env:"DATABASE_TIMEOUT" envDefault:"5s"`

	MaxClimbsPerAccount int64 `env:"MAX_CLIMBS_PER_ACCOUNT" envDefault:"5000"`
	MaxSharesPerAccount int64 `env:"MAX_SHARES_PER_ACCOUNT" envDefault:"100"`
	MaxBytesPerAccount  int64 `env:"MAX_BYTES_PER_ACCOUNT" envDefault:"1073741824"`
	MinFreeDiskBytes    int64 `env:"MIN_FREE_DISK_BYTES" envDefault:"268435456"`

	MaxConcurrentUploads           int64 `env:"MAX_CONCURRENT_UPLOADS" envDefault:"256"`
	MaxConcurrentUploadsPerAddress int64 `env:"MAX_CONCURRENT_UPLOADS_PER_ADDRESS" envDefault:"64"`
	MaxConcurrentValidations       int64 `env:"MAX_CONCURRENT_VALIDATIONS" envDefault:"3"`

	RequestsPerMinute     int64 `env:"RATE_LIMIT_REQUESTS_PER_MINUTE" envDefault:"600"`
	ShareLookupsPerMinute int64 `env:"RATE_LIMIT_SHARE_LOOKUPS_PER_MINUTE" envDefault:"30"`
	RegistrationsPerHour  int64 `env:"RATE_LIMIT_REGISTRATIONS_PER_HOUR" envDefault:"10"`
}

// Parse reads "NAME=value" entries, as os.Environ returns them. The error names every missing
// or invalid variable.
func Parse(environment []string) (Config, error) {
	cfg, err := env.ParseAsWithOptions[Config](env.Options{
		Environment: env.ToMap(environment),
		FuncMap: map[reflect.Type]env.ParserFunc{
			reflect.TypeFor[mysql.Config]():  parseDSN,
			reflect.TypeFor[[]string]():      parseList,
			reflect.TypeFor[int64]():         parsePositiveInteger,
			reflect.TypeFor[time.Duration](): parsePositiveDuration,
		},
	})
	if aggregate, ok := errors.AsType[env.AggregateError](err); ok {
		return Config{}, addVariableNames(aggregate.Errors)
	}
	return cfg, err
}

// addVariableNames rewrites each env.ParseError, which names the struct field only.
func addVariableNames(errs []error) error {
	var joined error
	for _, err := range errs {
		if parseErr, ok := errors.AsType[env.ParseError](err); ok {
			field, _ := reflect.TypeFor[Config]().FieldByName(parseErr.Name)
			variableName, _, _ := strings.Cut(field.Tag.Get("env"), ",")
			err = fmt.Errorf("%s: %w", variableName, parseErr.Err)
		}
		joined = errors.Join(joined, err)
	}
	return joined
}

func parseDSN(value string) (any, error) {
	dsn, err := mysql.ParseDSN(value)
	// The driver's error is dropped because it can quote part of the password.
	if err != nil || dsn.DBName == "" || (dsn.Net != "tcp" && dsn.Net != "unix") {
		return nil, errors.New("expected user:password@tcp(host:port)/database or user:password@unix(path)/database")
	}
	return *dsn, nil
}

func parseList(value string) (any, error) {
	return strings.Fields(strings.ReplaceAll(value, ",", " ")), nil
}

func parsePositiveInteger(value string) (any, error) {
	integer, err := strconv.ParseInt(value, 10, 64)
	if err != nil || integer <= 0 {
		return nil, fmt.Errorf("expected a positive integer, got %q", value)
	}
	return integer, nil
}

func parsePositiveDuration(value string) (any, error) {
	duration, err := time.ParseDuration(value)
	if err != nil || duration <= 0 {
		return nil, fmt.Errorf("expected a positive duration such as 5s, got %q", value)
	}
	return duration, nil
}
