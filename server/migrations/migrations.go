// Package migrations embeds the database schema.
//
// Each file holds one statement, because MySQL does not roll back DDL when a later statement fails.
package migrations

import "embed"

// Files holds the migrations, named as golang-migrate expects.
//
//go:embed *.sql
var Files embed.FS
