package workflow

import (
	"regexp"
	"strings"
	"time"

	"go.yaml.in/yaml/v4"
)

const maxTextLength = 1_000_000

var (
	idFormat = stringFormat{
		regexp.MustCompile(`^[A-Za-z0-9][A-Za-z0-9_-]{0,63}$`),
		"at most 64 letters, digits, hyphens and underscores, starting with a letter or digit",
	}
	keyFormat = stringFormat{
		regexp.MustCompile(`^[A-Za-z][A-Za-z0-9_-]{0,63}$`),
		"at most 64 letters, digits, hyphens and underscores, starting with a letter",
	}
	prefixFormat = stringFormat{
		regexp.MustCompile(`^[\p{L}0-9][\p{L}0-9_-]{0,15}$`),
		"at most 16 letters, digits, hyphens and underscores, such as PR",
	}
	iconFormat     = stringFormat{regexp.MustCompile(`^[a-z0-9]+(-[a-z0-9]+)*$`), "an Ionicons name such as cart-outline"}
	currencyFormat = stringFormat{regexp.MustCompile(`^[A-Z]{3}$`), "an ISO 4217 code such as EUR"}
	emailFormat    = stringFormat{regexp.MustCompile(`^[^@\s]+@[^@\s]+$`), "an email address"}
	sumFormat      = stringFormat{regexp.MustCompile(`^[^.]+\.[^.]+$`), "a table key and a column key, such as items.amount"}
)

var fieldTypes = []FieldType{
	FieldText, FieldNumber, FieldDate, FieldChoice, FieldScan,
	FieldLocation, FieldAttachment, FieldBoolean, FieldPerson, FieldTable,
}

func (d decoder) decodeDefinition(node *yaml.Node) *Definition {
	definition := &Definition{Application: "General", Icon: "document-text-outline"}
	definition.position = d.decodeMapping("the workflow", node, properties{
		"id":              d.bindFormattedString(&definition.ID, idFormat),
		"name":            d.bindString(&definition.Name),
		"application":     d.bindString(&definition.Application),
		"description":     d.bindOptionalString(&definition.Description),
		"icon":            d.bindFormattedString(&definition.Icon, iconFormat),
		"signaturePrefix": d.bindFormattedString(&definition.SignaturePrefix, prefixFormat),
		"titleField":      d.bindString(&definition.TitleField),
		"startGroups":     d.bindStrings(&definition.StartGroups),
		"ownerGroup":      d.bindString(&definition.OwnerGroup),
		"scan":            bindObject(&definition.Scan, d.decodeScanRule),
		"fields":          allowEmpty(bindList(d, &definition.Fields, d.decodeField)),
		"steps":           bindList(d, &definition.Steps, d.decodeStep),
		"reports":         allowEmpty(bindList(d, &definition.Reports, d.decodeReport)),
	}, "id", "name", "signaturePrefix", "startGroups", "ownerGroup", "steps")
	return definition
}

func (d decoder) decodeScanRule(node *yaml.Node) *ScanRule {
	rule := &ScanRule{}
	rule.position = d.decodeMapping("scan", node, properties{
		"pattern": d.bindString(&rule.Pattern),
		"field":   d.bindString(&rule.Field),
	}, "pattern", "field")
	return rule
}

func (d decoder) decodeField(node *yaml.Node) *Field {
	field := &Field{}
	field.position = d.decodeMapping("a field", node, properties{
		"key":           d.bindFormattedString(&field.Key, keyFormat),
		"label":         d.bindString(&field.Label),
		"type":          bindEnum(d, &field.Type, fieldTypes...),
		"helpText":      d.bindOptionalString(&field.HelpText),
		"options":       d.bindStrings(&field.Options),
		"maxLength":     d.bindInteger(&field.MaxLength, 1, maxTextLength),
		"multiline":     d.bindBoolean(&field.Multiline),
		"pattern":       d.bindString(&field.Pattern),
		"min":           d.bindDecimal(&field.Min),
		"max":           d.bindDecimal(&field.Max),
		"decimalPlaces": d.bindInteger(&field.DecimalPlaces, 0, MaxSignificantDigits),
		"currency":      d.bindFormattedString(&field.Currency, currencyFormat),
		"visibleWhen":   bindObject(&field.VisibleWhen, d.decodeCondition),
		"viewGroups":    d.bindStrings(&field.ViewGroups),
		"columns":       bindList(d, &field.Columns, d.decodeField),
		"required":      d.bindBoolean(&field.Required),
		"product":       bindList(d, &field.Product, d.decodeFactor),
		"sum":           d.bindFormattedString(&field.Sum, sumFormat),
	}, "key", "label", "type")
	return field
}

func (d decoder) decodeFactor(node *yaml.Node) string {
	key, _ := d.readScalar("an item of product", node)
	return key
}

func (d decoder) decodeCondition(node *yaml.Node) *Condition {
	condition := &Condition{}
	condition.position = d.decodeMapping("a condition", node, properties{
		"field":    d.bindString(&condition.Field),
		"operator": bindEnum(d, &condition.Operator, operators...),
		"value":    func(_ string, value *yaml.Node) { condition.valueNode = value },
		"all":      bindList(d, &condition.All, d.decodeCondition),
		"any":      bindList(d, &condition.Any, d.decodeCondition),
	})
	return condition
}

func (d decoder) decodeStep(node *yaml.Node) *Step {
	step := &Step{Completion: CompletionAny, Fields: map[string]FieldMode{}}
	step.position = d.decodeMapping("a step", node, properties{
		"id":                 d.bindFormattedString(&step.ID, idFormat),
		"name":               d.bindString(&step.Name),
		"assignee":           bindObject(&step.Assignee, d.decodeAssignee),
		"allowInitiator":     d.bindBoolean(&step.AllowInitiator),
		"completion":         bindEnum(d, &step.Completion, CompletionAny, CompletionAll),
		"dueIn":              d.bindDuration(&step.DueIn),
		"escalationAssignee": bindObject(&step.EscalationAssignee, d.decodeAssignee),
		"fields":             allowEmpty(d.bindFieldModes(step)),
		"paths":              bindList(d, &step.Paths, d.decodePath),
	}, "id", "name", "paths")
	setDefaultStyles(step.Paths)
	return step
}

// setDefaultStyles makes the first path primary and the others secondary, unless they set a style.
func setDefaultStyles(paths []*Path) {
	defaultStyle := StylePrimary
	for _, path := range paths {
		if path.Style == "" {
			path.Style = defaultStyle
		}
		defaultStyle = StyleSecondary
	}
}

func (d decoder) bindFieldModes(step *Step) valueDecoder {
	return func(_ string, node *yaml.Node) {
		step.fieldsPosition = d.decodeEntries("a step's fields", node, func(key, value *yaml.Node) {
			var mode FieldMode
			bindEnum(d, &mode, ModeRequired, ModeEditable, ModeReadOnly)("mode of field "+key.Value, value)
			step.Fields[key.Value] = mode
		})
	}
}

func (d decoder) bindDuration(target *time.Duration) valueDecoder {
	return func(key string, node *yaml.Node) {
		text, ok := d.readScalar(key, node)
		if !ok {
			return
		}
		duration, err := time.ParseDuration(text)
		if err != nil || duration <= 0 {
			d.addError(node.Line, "%s %q must be a positive duration in h, m or s, such as 48h or 1h30m", key, text)
			return
		}
		*target = duration
	}
}

func (d decoder) decodeAssignee(node *yaml.Node) *Assignee {
	assignee := &Assignee{}
	assignee.position = d.decodeMapping("an assignee", node, properties{
		"user":  d.bindFormattedString(&assignee.User, emailFormat),
		"group": d.bindString(&assignee.Group),
		"field": d.bindString(&assignee.Field),
		"role":  bindEnum(d, &assignee.Role, RoleInitiator, RoleManager),
	})
	if node.Kind == yaml.MappingNode && len(assignee.position.keyLines) != 1 {
		d.addError(node.Line, "an assignee must have exactly one of: user, group, field, role")
	}
	assignee.User = strings.ToLower(assignee.User)
	return assignee
}

func (d decoder) decodePath(node *yaml.Node) *Path {
	path := &Path{RequiresValidation: true}
	path.position = d.decodeMapping("a path", node, properties{
		"id":                 d.bindFormattedString(&path.ID, idFormat),
		"name":               d.bindString(&path.Name),
		"targetStepId":       d.bindString(&path.TargetStepID),
		"endStatus":          bindEnum(d, &path.EndStatus, EndCompleted, EndRejected, EndCancelled),
		"routes":             allowEmpty(bindList(d, &path.Routes, d.decodeRoute)),
		"requiresReauth":     d.bindBoolean(&path.RequiresReauth),
		"requiresValidation": d.bindBoolean(&path.RequiresValidation),
		"requiresComment":    d.bindBoolean(&path.RequiresComment),
		"style":              bindEnum(d, &path.Style, StylePrimary, StyleSecondary, StyleDestructive),
	}, "id", "name")
	return path
}

func (d decoder) decodeRoute(node *yaml.Node) *Route {
	route := &Route{}
	route.position = d.decodeMapping("a route", node, properties{
		"condition":    bindObject(&route.Condition, d.decodeCondition),
		"targetStepId": d.bindString(&route.TargetStepID),
	}, "condition", "targetStepId")
	return route
}

func (d decoder) decodeReport(node *yaml.Node) *Report {
	report := &Report{}
	report.position = d.decodeMapping("a report", node, properties{
		"id":      d.bindFormattedString(&report.ID, idFormat),
		"name":    d.bindString(&report.Name),
		"groups":  d.bindStrings(&report.Groups),
		"columns": d.bindStrings(&report.Columns),
		"chart":   bindObject(&report.Chart, d.decodeChart),
	}, "id", "name", "groups", "columns")
	return report
}

func (d decoder) decodeChart(node *yaml.Node) *Chart {
	chart := &Chart{}
	chart.position = d.decodeMapping("a chart", node, properties{
		"groupBy": d.bindString(&chart.GroupBy),
		"sum":     d.bindString(&chart.Sum),
	}, "groupBy")
	return chart
}
