package main

import (
	"fmt"

	"arribo/server/internal/mysqlstore"
)

type migrateCommand struct {
	Force *int `placeholder:"VERSION" help:"After a failed migration, record VERSION (0 for none) as the last one applied."`
}

func (c migrateCommand) Run(env environment) error {
	if c.Force != nil {
		if err := mysqlstore.ForceVersion(env.config.DatabaseURL, *c.Force); err != nil {
			return err
		}
		fmt.Fprintf(env.stdout, "Recorded version %d. Run `arribo migrate` to apply the rest.\n", *c.Force)
		return nil
	}
	if err := mysqlstore.Migrate(env.config.DatabaseURL); err != nil {
		return err
	}
	fmt.Fprintln(env.stdout, "The database is up to date.")
	return nil
}
