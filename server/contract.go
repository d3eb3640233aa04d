// Package server embeds the slot service's HTTP contract.
package server

import _ "embed"

// Contract is the OpenAPI document against which requests are validated.
//
//go:embed openapi.yaml
var Contract []byte
