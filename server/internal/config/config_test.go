package config_test

import (
	"strings"
	"testing"
	"time"

	"github.com/go-sql-driver/mysql"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"halfrope/server/internal/config"
)

func parseWithRequiredVariables(variables ...string) (config.Config, error) {
	required := []string{"MYSQL_DSN=user:secret@tcp(database:3306)/halfrope", "PACKAGE_DIRECTORY=/packages"}
	return config.Parse(append(required, variables...))
}

func TestParseAppliesDefaults(t *testing.T) {
	actual, err := parseWithRequiredVariables()

	require.NoError(t, err)
	actual.MySQL = mysql.Config{}
	assert.Equal(t, config.Config{
		PackageDirectory:               "/packages",
		ListenAddress:                  ":8080",
		DatabaseTimeout:                5 * time.Second,
		MaxClimbsPerAccount:            5000,
		MaxSharesPerAccount:            100,
		MaxBytesPerAccount:             1 << 30,
		MinFreeDiskBytes:               256 << 20,
		MaxConcurrentUploads:           256,
		MaxConcurrentUploadsPerAddress: 64,
		MaxConcurrentValidations:       3,
		RequestsPerMinute:              600,
		ShareLookupsPerMinute:          30,
		RegistrationsPerHour:           10,
	}, actual)
}

func TestParseNamesEveryMissingVariable(t *testing.T) {
	_, err := config.Parse([]string{"LISTEN_ADDRESS=:80"})

	require.ErrorContains(t, err, "MYSQL_DSN")
	assert.ErrorContains(t, err, "PACKAGE_DIRECTORY")
}

func TestParseNamesInvalidVariable(t *testing.T) {
	for _, variable := range []string{
		"MYSQL_DSN=",
		"MYSQL_DSN=user@tcp(database:3306)/",
		"MYSQL_DSN=mysql://user@database:3306/halfrope",
		"DATABASE_TIMEOUT=5",
		"MAX_BYTES_PER_ACCOUNT=1GiB",
		"MAX_CONCURRENT_VALIDATIONS=0",
		"RATE_LIMIT_REQUESTS_PER_MINUTE=-1",
	} {
		t.Run(variable, func(t *testing.T) {
			variableName, _, _ := strings.Cut(variable, "=")

			_, err := parseWithRequiredVariables(variable)

			assert.ErrorContains(t, err, variableName)
		})
	}
}

func TestParseOmitsPasswordFromError(t *testing.T) {
	_, err := parseWithRequiredVariables("MYSQL_DSN=user:secret/halfrope")

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "secret")
}

func TestParseIgnoresSpacesInLists(t *testing.T) {
	actual, err := parseWithRequiredVariables("TRUSTED_PROXIES=192.0.2.1, 198.51.100.0/24,")

	require.NoError(t, err)
	assert.Equal(t, []string{"192.0.2.1", "198.51.100.0/24"}, actual.TrustedProxies)
}
