package app_test

import (
	"encoding/json"
	"fmt"
	"maps"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"holdfast/server/api"
	"holdfast/server/internal/apitest"
)

const seedCountPerCase = 8

var seedValues = []string{
	"null", `""`, "[]", "{}", "[null]", "true", "0", "-1", "1.5", "9223372036854775807", "1e400", " ", "\x00", "\xff", `{"id":`,
	"0000-01-01", "9999-12-31", "2027-02-30", "0000-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", uuid.Nil.String(),
	"Local", "%", "'; --", "a@b", strings.Repeat("é", 300), strings.Repeat("[", 300),
}

// fuzzCase is an operation of openapi.yaml. A push has one case for each mutation type.
type fuzzCase struct {
	method, path, mutationType string
	operation                  *openapi3.Operation
}

// currentTest lets one server report to whichever input is running.
type currentTest struct{ testing.TB }

// FuzzNoRequestCausesAServerError builds a valid request and replaces one of its parameters, one field at any depth,
// or the whole body. The client also checks each response against openapi.yaml.
func FuzzNoRequestCausesAServerError(f *testing.F) {
	cases := listFuzzCases(f)
	for seedIndex := range len(cases) * seedCountPerCase {
		f.Add(uint(seedIndex/seedCountPerCase), uint(seedIndex*7), seedValues[seedIndex%len(seedValues)])
	}
	current := &currentTest{f}
	fixture := startRoleFixture(current)

	f.Fuzz(func(t *testing.T, caseIndex, fieldIndex uint, value string) {
		current.TB = t
		defer func() { current.TB = f }()
		testCase := cases[caseIndex%uint(len(cases))]
		client, parameters, body := testCase.buildValidRequest(t, fixture)
		setters := append(listFieldSetters(parameters, nil), listFieldSetters(body, testCase.getBodySchema())...)
		setters = append(setters, func(any) { body = value })
		setters[fieldIndex%uint(len(setters))](parseFuzzValue(value))

		response := testCase.sendRequest(client, parameters, body)

		require.Less(t, response.Status, http.StatusInternalServerError,
			"%s %s with %v and %v: %s", testCase.method, testCase.path, parameters, body, fixture.Server.Log)
	})
}

func TestEveryFuzzCaseStartsFromARequestThatSucceeds(t *testing.T) {
	f := startRoleFixture(t)

	for _, testCase := range listFuzzCases(t) {
		response := testCase.sendRequest(testCase.buildValidRequest(t, f))

		require.Less(t, response.Status, http.StatusMultipleChoices,
			"%s %s %s: %s", testCase.method, testCase.path, testCase.mutationType, response.Body)
	}
}

func listFuzzCases(t testing.TB) []fuzzCase {
	spec, err := apitest.LoadSpec()
	require.NoError(t, err)
	var cases []fuzzCase
	for _, path := range slices.Sorted(maps.Keys(spec.Paths.Map())) {
		operations := spec.Paths.Value(path).Operations()
		for _, method := range slices.Sorted(maps.Keys(operations)) {
			operation := *operations[method]
			operation.Parameters = slices.Concat(spec.Paths.Value(path).Parameters, operation.Parameters)
			if path != "/sync/push" {
				cases = append(cases, fuzzCase{method, path, "", &operation})
				continue
			}
			for _, mutationType := range slices.Sorted(maps.Keys(mutationCasesByType)) {
				cases = append(cases, fuzzCase{method, path, mutationType, &operation})
			}
		}
	}
	return cases
}

// buildValidRequest returns decoded JSON as the body. An optional parameter is nil.
func (c fuzzCase) buildValidRequest(t testing.TB, f *roleFixture) (client *apitest.Client, parameters object, body any) {
	client = f.Client
	// These operations can end the caller's session or add to their companies.
	if slices.Contains(unscopedOperations, c.method+" "+c.path) {
		client = f.Server.SignInNewUser("User")
	}
	parameters = object{}
	for _, parameter := range c.operation.Parameters {
		parameters[parameter.Value.Name] = c.buildParameter(f, parameter.Value)
	}
	encoded, err := json.Marshal(c.buildBody(f, client))
	require.NoError(t, err)
	require.NoError(t, json.Unmarshal(encoded, &body))
	return client, parameters, body
}

func (c fuzzCase) buildParameter(f *roleFixture, parameter *openapi3.Parameter) any {
	switch {
	case parameter.Name == "companyId":
		return f.CompanyID
	case parameter.Required && len(parameter.Schema.Value.Enum) > 0:
		return parameter.Schema.Value.Enum[0]
	case parameter.In == openapi3.ParameterInPath:
		return createRecordForPath(f, c.path)
	default:
		return nil
	}
}

func createRecordForPath(f *roleFixture, path string) string {
	switch strings.Split(path, "/")[1] {
	case "memberships":
		return f.AddInspector().MembershipID
	case "imports":
		return strings.TrimPrefix(f.createImportPath(), "/imports/")
	case "files":
		return f.Company.UploadFile(f.Client, apitest.PDF)
	case "tags":
		_, tagUID := f.createTaggedItem()
		return tagUID
	case "inspections":
		return f.InspectItem(f.CreateItem(nil), api.VerdictFit, nil)
	case "inspection-batches":
		batch := f.buildBatch()
		f.Push(batch).RequireStatus(http.StatusOK)
		return batch.RecordID
	case "workwear-stocks":
		return f.createStock(1)
	default:
		return uuid.NewString()
	}
}

func (c fuzzCase) buildBody(f *roleFixture, client *apitest.Client) object {
	switch c.method + " " + c.path {
	case "POST /sync/push":
		mutation := f.buildCaseMutation(c.mutationType)
		if mutation.RecordID == f.CompanyID {
			mutation.BaseVersion = apitest.Query[int](f.Server, "SELECT version FROM companies WHERE id = ?", f.CompanyID)
		}
		return object{"companyId": f.CompanyID, "mutations": []apitest.Mutation{mutation}}
	case "POST /auth/request-code":
		return object{"email": client.Email}
	case "POST /auth/verify":
		return object{"email": client.Email, "code": f.Server.RequestCode(client.Email)}
	case "POST /companies":
		return object{"id": uuid.NewString(), "name": "Company", "country": "IT", "timeZone": "Europe/Rome"}
	case "POST /memberships":
		return object{"companyId": f.CompanyID, "role": "inspector"}
	case "PATCH /memberships/{id}":
		return object{"role": "manager", "unitId": f.DepartmentAID}
	case "POST /memberships/join":
		return object{"inviteCode": f.Company.Invite(api.RoleInspector, "").InviteCode}
	case "POST /files":
		return object{"companyId": f.CompanyID, "id": uuid.NewString(), "file": string(apitest.PDF)}
	case "POST /imports":
		return object{"companyId": f.CompanyID, "kind": "items", "file": "Serial,Model\n1,Oval"}
	default:
		return object{}
	}
}

func (c fuzzCase) getBodySchema() *openapi3.SchemaRef {
	if c.operation.RequestBody != nil {
		for _, mediaType := range c.operation.RequestBody.Value.Content {
			return mediaType.Schema
		}
	}
	return nil
}

func (c fuzzCase) sendRequest(client *apitest.Client, parameters object, body any) *apitest.Response {
	path, query := c.path, url.Values{}
	for name, value := range parameters {
		if placeholder := "{" + name + "}"; strings.Contains(path, placeholder) {
			path = strings.Replace(path, placeholder, url.PathEscape(fmt.Sprintf("%s", value)), 1)
		} else if value != nil {
			query.Set(name, fmt.Sprintf("%s", value))
		}
	}
	path += "?" + query.Encode()
	if fields, isObject := body.(object); isObject && fields["file"] != nil {
		textFields := map[string]string{}
		for name, value := range fields {
			textFields[name] = fmt.Sprintf("%s", value)
		}
		content := textFields["file"]
		delete(textFields, "file")
		return client.PostForm(path, textFields, []byte(content))
	}
	return client.SendJSON(c.method, path, body)
}

// parseFuzzValue treats valid JSON as that value, and any other text as a string.
func parseFuzzValue(text string) any {
	if json.Valid([]byte(text)) {
		return json.RawMessage(text)
	}
	return text
}

// listFieldSetters returns a setter for each field and element under node, in a stable order. It includes the absent
// fields that schema, which may be nil, declares.
func listFieldSetters(node any, schema *openapi3.SchemaRef) (setters []func(value any)) {
	switch node := node.(type) {
	case object:
		properties := collectProperties(node, schema)
		names := slices.AppendSeq(slices.Collect(maps.Keys(node)), maps.Keys(properties))
		slices.Sort(names)
		for _, name := range slices.Compact(names) {
			setters = append(setters, func(value any) { node[name] = value })
			setters = append(setters, listFieldSetters(node[name], properties[name])...)
		}
	case []any:
		if schema != nil {
			schema = schema.Value.Items
		}
		for index, element := range node {
			setters = append(setters, func(value any) { node[index] = value })
			setters = append(setters, listFieldSetters(element, schema)...)
		}
	}
	return setters
}

// collectProperties merges the parts of an allOf, and takes the variant of a oneOf that node's type selects.
func collectProperties(node object, schema *openapi3.SchemaRef) openapi3.Schemas {
	properties := openapi3.Schemas{}
	if schema == nil {
		return properties
	}
	maps.Copy(properties, schema.Value.Properties)
	for _, part := range schema.Value.AllOf {
		maps.Copy(properties, collectProperties(node, part))
	}
	for _, variant := range schema.Value.OneOf {
		variantProperties := collectProperties(node, variant)
		if typeSchema := variantProperties["type"]; typeSchema != nil && slices.Contains(typeSchema.Value.Enum, node["type"]) {
			maps.Copy(properties, variantProperties)
		}
	}
	return properties
}
