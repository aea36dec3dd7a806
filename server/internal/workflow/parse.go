package workflow

import (
	"bytes"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"io"
	"strings"

	"go.yaml.in/yaml/v4"
	"go.yaml.in/yaml/v4/plugin/loaderlimits"
)

const (
	maxYAMLDepth = 32
	// maxYAMLNodeCount bounds the size of a document after its aliases are expanded.
	maxYAMLNodeCount = 250_000
)

// Parse decodes and validates a YAML definition. Its error is always a DefinitionErrors,
// whose entries carry fileName.
func Parse(fileName string, source []byte) (*Definition, error) {
	collector := &errorCollector{fileName: fileName}
	root := loadDocument(collector, source)
	if collector.hasErrors() {
		return nil, collector.sortErrors()
	}
	definition := decoder{collector}.decodeDefinition(root)
	if collector.hasErrors() {
		return nil, collector.sortErrors()
	}
	validator{collector, definition}.validateDefinition()
	if collector.hasErrors() {
		return nil, collector.sortErrors()
	}
	hash := sha256.Sum256(EncodeJSON(definition))
	definition.fingerprint = hex.EncodeToString(hash[:])
	return definition, nil
}

// loadDocument returns the root node of the only document in source.
func loadDocument(collector *errorCollector, source []byte) *yaml.Node {
	if len(source) > MaxDefinitionBytes {
		collector.addError(1, "file size %d exceeds the limit of 1 MB (%d bytes)", len(source), MaxDefinitionBytes)
		return nil
	}
	limits := loaderlimits.New(loaderlimits.DepthValue(maxYAMLDepth))
	loader, err := yaml.NewLoader(bytes.NewReader(source), yaml.WithPlugin(limits))
	if err != nil {
		collector.addError(1, "create YAML loader: %v", err)
		return nil
	}
	var root *yaml.Node
	for {
		var document yaml.Node
		if err := loader.Load(&document); errors.Is(err, io.EOF) {
			break
		} else if err != nil {
			addSyntaxError(collector, source, err)
			return nil
		}
		if len(document.Content) == 0 || isNullNode(document.Content[0]) {
			continue
		}
		if root != nil {
			collector.addError(document.Line, "second YAML document; a file holds one workflow")
			return nil
		}
		root = document.Content[0]
	}
	if root == nil {
		collector.addError(1, "file is empty; expected a workflow definition")
		return nil
	}
	remainingNodeCount := maxYAMLNodeCount
	if !isWithinNodeLimits(root, 0, &remainingNodeCount) {
		collector.addError(root.Line, "document exceeds the limit of %d values or %d nesting levels, aliases included",
			maxYAMLNodeCount, maxYAMLDepth)
	}
	return root
}

func addSyntaxError(collector *errorCollector, source []byte, err error) {
	loadError, ok := errors.AsType[*yaml.LoadError](err)
	if !ok {
		collector.addError(1, "invalid YAML: %v", err)
		return
	}
	if loadError.Stage == yaml.ReaderStage {
		// The reader stage reports a byte offset and no line.
		offset := min(loadError.Mark.Index, len(source))
		collector.addError(bytes.Count(source[:offset], []byte("\n"))+1, "%s; save the file as UTF-8 text", loadError.Message)
		return
	}
	line, cause := loadError.Mark.Line, loadError.Message
	if loadError.ContextMsg != "" && loadError.ContextMark.Line != line {
		cause += fmt.Sprintf(", %s that starts on line %d", loadError.ContextMsg, loadError.ContextMark.Line)
	}
	collector.addError(line, "invalid YAML: %s%s", cause, suggestSyntaxFix(source, line))
}

// suggestSyntaxFix names a character that editors and web pages insert unnoticed, on the given line
// or the one before, where the parser may have started to misread. It returns "" if there is none.
func suggestSyntaxFix(source []byte, line int) string {
	lines := strings.Split(string(source), "\n")
	for number := min(line, len(lines)); number >= max(line-1, 1); number-- {
		text := strings.TrimLeft(lines[number-1], " ")
		switch {
		case strings.HasPrefix(text, "\t"):
			return fmt.Sprintf("; line %d is indented with a tab, use spaces", number)
		case strings.HasPrefix(text, "```"):
			return fmt.Sprintf("; remove the Markdown code fence on line %d", number)
		case strings.ContainsRune(text, '\u00A0'):
			return fmt.Sprintf("; line %d has a non-breaking space (U+00A0), use a normal space", number)
		}
	}
	return ""
}

func isWithinNodeLimits(node *yaml.Node, depth int, remainingNodeCount *int) bool {
	*remainingNodeCount--
	if depth > maxYAMLDepth || *remainingNodeCount < 0 {
		return false
	}
	for _, child := range resolveAlias(node).Content {
		if !isWithinNodeLimits(child, depth+1, remainingNodeCount) {
			return false
		}
	}
	return true
}
