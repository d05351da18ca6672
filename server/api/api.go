// Package api holds the OpenAPI contract and the types generated from it.
package api

import _ "embed"

//go:generate go tool oapi-codegen -config oapi-codegen.yaml openapi.yaml

// Spec is the content of openapi.yaml.
//
//go:embed openapi.yaml
var Spec []byte
