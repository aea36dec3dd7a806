package workflow

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/require"
)

func readFixture(t testing.TB, fileName string) string {
	t.Helper()
	source, err := os.ReadFile("testdata/" + fileName)
	require.NoError(t, err)
	return string(source)
}

func parseSource(t testing.TB, source string) *Definition {
	t.Helper()
	definition, err := Parse("test.yaml", []byte(source))
	require.NoError(t, err)
	return definition
}

func parseFixture(t testing.TB, fileName string) *Definition {
	t.Helper()
	return parseSource(t, readFixture(t, fileName))
}

func parseValues(t testing.TB, source string) Values {
	t.Helper()
	var values Values
	require.NoError(t, json.Unmarshal([]byte(source), &values))
	return values
}
