package workflow

import (
	"encoding/json"
	"maps"
	"os"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/santhosh-tekuri/jsonschema/v6"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"go.yaml.in/yaml/v4"
)

const schemaPath = "../../workflow.schema.json"

type objectSchema struct {
	Required    []string
	Properties  map[string]struct{ Enum []string }
	Definitions map[string]objectSchema
}

// objectDecoders has the decoder of each object in the schema; "" is the root.
var objectDecoders = map[string]func(decoder, *yaml.Node){
	"":          func(d decoder, node *yaml.Node) { d.decodeDefinition(node) },
	"scan":      func(d decoder, node *yaml.Node) { d.decodeScanRule(node) },
	"field":     func(d decoder, node *yaml.Node) { d.decodeField(node) },
	"condition": func(d decoder, node *yaml.Node) { d.decodeCondition(node) },
	"step":      func(d decoder, node *yaml.Node) { d.decodeStep(node) },
	"assignee":  func(d decoder, node *yaml.Node) { d.decodeAssignee(node) },
	"path":      func(d decoder, node *yaml.Node) { d.decodePath(node) },
	"route":     func(d decoder, node *yaml.Node) { d.decodeRoute(node) },
	"report":    func(d decoder, node *yaml.Node) { d.decodeReport(node) },
	"chart":     func(d decoder, node *yaml.Node) { d.decodeChart(node) },
}

func readObjectSchemas(t *testing.T) map[string]objectSchema {
	t.Helper()
	source, err := os.ReadFile(schemaPath)
	require.NoError(t, err)
	var root objectSchema
	require.NoError(t, json.Unmarshal(source, &root))
	schemas := map[string]objectSchema{"": root}
	maps.Copy(schemas, root.Definitions)
	maps.DeleteFunc(schemas, func(_ string, schema objectSchema) bool { return schema.Properties == nil })
	return schemas
}

// listNamesInErrors decodes source as an object and returns the comma-separated names that pattern
// captures from the errors.
func listNamesInErrors(objectName, source, pattern string) []string {
	collector := &errorCollector{}
	objectDecoders[objectName](decoder{collector}, loadDocument(collector, []byte(source)))
	var names []string
	for _, match := range regexp.MustCompile(pattern).FindAllStringSubmatch(collector.errors.Error(), -1) {
		names = append(names, strings.Split(match[1], ", ")...)
	}
	return names
}

func TestSchemaHasTheKeysOfTheParser(t *testing.T) {
	for name, schema := range readObjectSchemas(t) {
		parserKeys := listNamesInErrors(name, "unknown: 1", `expected one of: (.*)`)
		assert.ElementsMatch(t, parserKeys, slices.Collect(maps.Keys(schema.Properties)), name)
	}
}

func TestSchemaHasTheRequiredKeysOfTheParser(t *testing.T) {
	for name, schema := range readObjectSchemas(t) {
		assert.ElementsMatch(t, listNamesInErrors(name, "{}", `missing key "(\w+)"`), schema.Required, name)
	}
}

func TestSchemaHasTheEnumerationsOfTheParser(t *testing.T) {
	for name, schema := range readObjectSchemas(t) {
		for key, property := range schema.Properties {
			assert.ElementsMatch(t, listNamesInErrors(name, key+": unknown", `must be one of: (.*)`), property.Enum, "%s.%s", name, key)
		}
	}
}

func TestSchemaAcceptsValidDefinitions(t *testing.T) {
	schema, err := jsonschema.NewCompiler().Compile(schemaPath)
	require.NoError(t, err)
	for _, fileName := range []string{"purchase-request.yaml", "site-claim.yaml"} {
		var document any
		require.NoError(t, yaml.Load([]byte(readFixture(t, fileName)), &document))
		assert.NoError(t, schema.Validate(document), fileName)
	}
}
