package httpapi

import (
	"fmt"
	"strings"

	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"windrow/server/internal/openapi"
)

// routeTable maps a Gin route, such as "PUT /notes/:id", to its part of openapi.yaml.
// Gin alone matches URLs, so a request cannot be checked as one operation and handled as another.
type routeTable map[string]*routers.Route

func loadRouteTable() (routeTable, error) {
	spec, err := openapi.GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load the OpenAPI specification: %w", err)
	}
	toGinPath := strings.NewReplacer("{", ":", "}", "")
	table := routeTable{}
	for path, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			table[method+" "+toGinPath.Replace(path)] = &routers.Route{
				Spec: spec, Path: path, PathItem: pathItem, Method: method, Operation: operation,
			}
		}
	}
	return table, nil
}

func getRouteName(c *gin.Context) string {
	return c.Request.Method + " " + c.FullPath()
}

func (t routeTable) getRoute(c *gin.Context) *routers.Route {
	return t[getRouteName(c)]
}

// isPublic reports whether the request's operation declares `security: []`.
func (t routeTable) isPublic(c *gin.Context) bool {
	security := t.getRoute(c).Operation.Security
	return security != nil && len(*security) == 0
}
