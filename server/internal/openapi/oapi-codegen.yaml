package: openapi
output: openapi.gen.go
generate:
  models: true
  std-http-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  additional-initialisms: [CTG, CSV, PDF]
  # A strict handler cannot upgrade its connection, so the WebSocket route is mounted by hand.
  exclude-tags: [live]
  skip-prune: true
