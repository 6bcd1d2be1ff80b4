// Package migrations embeds the schema migrations. Each file holds one DDL statement, because
// MySQL cannot roll back a file that fails halfway.
package migrations

import "embed"

// Files holds the migrations, named as golang-migrate expects.
//
//go:embed *.sql
var Files embed.FS
