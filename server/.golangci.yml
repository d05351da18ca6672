version: '2'

run:
  allow-parallel-runners: true

linters:
  default: standard
  enable:
    - bodyclose
    - copyloopvar
    - errorlint
    - forbidigo
    - nilerr
    - rowserrcheck
    - sqlclosecheck
    - unconvert
    - unparam
  settings:
    forbidigo:
      analyze-types: true
      forbid:
        - pattern: ^fiber\.Ctx\.(Body|BodyParser|BodyRaw)$
          msg: it has no size limit; use httpserver.ReadBody or httpserver.DecodeBody
        - pattern: ^gorm\.DB\.(Save|Or)$
          msg: it escapes the company scope; use Create, a scoped Updates, or OR inside parentheses
        - pattern: ^time\.Now$
          msg: use the injected clock
  exclusions:
    presets:
      - std-error-handling
    rules:
      # The baseline prepares its statements on a transaction, whose commit closes them.
      - path: internal/benchmark/
        linters: [sqlclosecheck]
      - path: _test\.go$
        linters: [forbidigo, unparam]

formatters:
  enable:
    - gofmt
