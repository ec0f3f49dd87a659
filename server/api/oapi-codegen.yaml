package: api
output: api.gen.go
generate:
  models: true
  gin-server: true
output-options:
  # DriverEvent describes WebSocket messages, so no operation refers to it.
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
compatibility:
  always-prefix-enum-values: true
