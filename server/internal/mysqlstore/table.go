package mysqlstore

import (
	"fmt"
	"strings"
)

// table names a table's columns once, for the statements that list all of them.
type table struct {
	name    string
	columns []string
}

// listColumns returns "slots.id, slots.date, ...".
func (t table) listColumns() string {
	return t.name + "." + strings.Join(t.columns, ", "+t.name+".")
}

// listNestedColumns returns "slots.id AS `slot.id`, ...", which sqlx scans into the struct field tagged fieldTag.
func (t table) listNestedColumns(fieldTag string) string {
	aliases := make([]string, len(t.columns))
	for index, column := range t.columns {
		aliases[index] = fmt.Sprintf("%s.%s AS `%s.%s`", t.name, column, fieldTag, column)
	}
	return strings.Join(aliases, ", ")
}

func (t table) buildSelect() string {
	return "SELECT " + t.listColumns() + " FROM " + t.name
}

// buildInsert returns an INSERT with a named parameter for each column.
func (t table) buildInsert() string {
	return fmt.Sprintf("INSERT INTO %s (%s) VALUES (:%s)",
		t.name, strings.Join(t.columns, ", "), strings.Join(t.columns, ", :"))
}

// buildUpsert returns an INSERT that, for a row whose key exists, sets updatedColumns only.
func (t table) buildUpsert(updatedColumns ...string) string {
	assignments := make([]string, len(updatedColumns))
	for index, column := range updatedColumns {
		// MariaDB lacks the row aliases that MySQL prefers to VALUES().
		assignments[index] = fmt.Sprintf("%s = VALUES(%s)", column, column)
	}
	return t.buildInsert() + " ON DUPLICATE KEY UPDATE " + strings.Join(assignments, ", ")
}
