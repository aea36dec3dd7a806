// Package api holds the Gin interface and the types generated from openapi.yaml.
package api

//go:generate go tool oapi-codegen -config codegen.yaml ../../../openapi.yaml
