// Package migrations embeds the numbered PostgreSQL schema migrations.
package migrations

import "embed"

// Files holds the migrations, named as golang-migrate requires.
//
//go:embed *.sql
var Files embed.FS
