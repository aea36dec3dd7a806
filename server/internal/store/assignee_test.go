package store_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"countersign/internal/store"
)

func TestGroupDisplayNameCapitalizesLowerCaseNames(t *testing.T) {
	for name, expected := range map[string]string{"finance": "Finance", "hr": "HR", "équipe": "Équipe", "eCommerce": "eCommerce"} {
		assert.Equal(t, expected, store.NewGroupAssignee(name).GetGroupDisplayName())
	}
}

func TestGroupDisplayNameIsEmptyForUser(t *testing.T) {
	assert.Empty(t, store.NewUserAssignee("1").GetGroupDisplayName())
}
