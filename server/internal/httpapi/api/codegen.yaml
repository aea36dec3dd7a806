package: api
output: api.gen.go
generate:
  models: true
  gin-server: true
  strict-server: true
  embedded-spec: true
compatibility:
  always-prefix-enum-values: true
output-options:
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
  # The sign-in page and the WebSocket are registered by hand.
  exclude-tags: [handwritten]
