// Package openapi holds the types and routes generated from openapi.yaml.
package openapi

//go:generate go tool -modfile=../../tools/go.mod oapi-codegen -config oapi-codegen.yaml ../../openapi.yaml
