package config

import (
	"errors"
	"fmt"
	"reflect"
	"strings"

	"github.com/caarlos0/env/v11"
)

func parseEnvironment[T any](environment []string) (T, error) {
	parsed, err := env.ParseAsWithOptions[T](env.Options{Environment: env.ToMap(environment)})
	aggregate, ok := errors.AsType[env.AggregateError](err)
	if !ok {
		return parsed, err
	}
	// env.ParseError names the Go field, and an operator needs the variable.
	for i, fieldError := range aggregate.Errors {
		if parseError, ok := errors.AsType[env.ParseError](fieldError); ok {
			field, _ := reflect.TypeFor[T]().FieldByName(parseError.Name)
			aggregate.Errors[i] = fmt.Errorf("%s is not a valid %s", field.Tag.Get("env"), parseError.Type)
		}
	}
	return parsed, errors.Join(aggregate.Errors...)
}

// trimItems lets a list be written as "a, b,".
func trimItems(items []string) []string {
	var trimmedItems []string
	for _, item := range items {
		if item = strings.TrimSpace(item); item != "" {
			trimmedItems = append(trimmedItems, item)
		}
	}
	return trimmedItems
}
