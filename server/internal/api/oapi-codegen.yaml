package: api
output: api.gen.go
generate:
  echo5-server: true
  strict-server: true
  models: true
  embedded-spec: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  # The realtime package serves the socket; its payload types are still generated.
  exclude-operation-ids: [openSocket]
  skip-prune: true
