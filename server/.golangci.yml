version: '2'

linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - gocritic
    - modernize
    - testifylint
    - thelper
    - unconvert
    - unparam
    - usestdlibvars
  settings:
    depguard:
      rules:
        production:
          files: ['!${config-path}/dev/**']
          deny:
            - pkg: arribo/server/dev
              desc: the production code and its tests must build with dev/ deleted
        domain:
          files: ['${config-path}/internal/{alert,booking,identifier,schedule}/*.go', '!$test']
          deny:
            - pkg: arribo/server/internal/httpapi
              desc: adapters depend on the rules, never the reverse
            - pkg: arribo/server/internal/mysqlstore
              desc: adapters depend on the rules, never the reverse
            - pkg: arribo/server/internal/openapi
              desc: adapters depend on the rules, never the reverse
    errcheck:
      exclude-functions:
        # A deferred Rollback fails after every Commit.
        - (*database/sql.Tx).Rollback
    thelper:
      test:
        begin: false
      tb:
        name: false
  exclusions:
    presets: [std-error-handling]

formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [arribo/server]

issues:
  max-issues-per-linter: 0
  max-same-issues: 0
