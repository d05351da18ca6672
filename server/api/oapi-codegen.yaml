package: api
output: models.gen.go
generate:
  models: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  type-mapping:
    string:
      formats:
        uuid: { type: string }
        date: { type: string }
        binary: { type: '[]byte' }
