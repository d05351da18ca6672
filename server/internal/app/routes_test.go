package app_test

import (
	"net/http"
	"regexp"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"holdfast/server/api"
	"holdfast/server/internal/apitest"
)

var pathParameterPattern = regexp.MustCompile(`\{(\w+)\}`)

// listOperations returns "METHOD /path" for each operation of openapi.yaml, and whether it is public.
func listOperations(t *testing.T) map[string]bool {
	spec, err := apitest.LoadSpec()
	require.NoError(t, err)
	isPublicByOperation := map[string]bool{}
	for path, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			isPublicByOperation[method+" "+path] = operation.Security != nil && len(*operation.Security) == 0
		}
	}
	return isPublicByOperation
}

func TestRegisteredRoutesEqualTheOpenAPIOperations(t *testing.T) {
	var expectedRoutes, actualRoutes []string
	for operation := range listOperations(t) {
		expectedRoutes = append(expectedRoutes, pathParameterPattern.ReplaceAllString(operation, ":$1"))
	}
	for _, route := range apitest.Start(t).HTTP.GetRoutes(true) {
		// Fiber adds a HEAD route for every GET route.
		if route.Method != http.MethodHead {
			actualRoutes = append(actualRoutes, route.Method+" "+route.Path)
		}
	}

	assert.ElementsMatch(t, expectedRoutes, actualRoutes)
}

func TestEveryOperationThatIsNotPublicRequiresAToken(t *testing.T) {
	server := apitest.Start(t)

	for operation, isPublic := range listOperations(t) {
		if isPublic {
			continue
		}
		t.Run(operation, func(t *testing.T) {
			method, path, _ := strings.Cut(pathParameterPattern.ReplaceAllString(operation, uuid.NewString()), " ")
			server.NewClient("").WithTest(t).SendJSON(method, path, nil).RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
		})
	}
}

func TestHealthAnswersHEADWithoutAToken(t *testing.T) {
	apitest.Start(t).NewClient("").SendJSON(http.MethodHead, "/health", nil).RequireStatus(http.StatusOK)
}
