// Package openapi holds the models, the Gin interface and the embedded
// specification that oapi-codegen generates from openapi.yaml.
package openapi

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../openapi.yaml
