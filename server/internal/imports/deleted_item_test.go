package imports_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"holdfast/server/internal/apitest"
)

func TestItemKeepsEachDefectOnceWhenDeletedAndImportedAgain(t *testing.T) {
	f := startFixture(t)
	f.Create("recall.create", object{"manufacturer": "Kestrel", "model": "Oval"})
	f.importItems(buildRegister(1), nil)
	itemID := f.findItem("S-0").ID
	f.Apply("item.quarantine", itemID, object{"reason": "fallArrest"})
	expectedDefects := f.GetItem(itemID).OpenDefects
	f.Edit("item.delete", itemID, nil)

	f.importItems(buildRegister(1), nil)

	successorID := apitest.Query[string](f.Server, "SELECT id FROM items WHERE deleted_at IS NULL")
	assert.ElementsMatch(t, expectedDefects, f.GetItem(successorID).OpenDefects)
}
