package history

import (
	"encoding/base64"
	"encoding/json"

	"gorm.io/gorm"

	"holdfast/server/api"
	"holdfast/server/internal/apperror"
)

const pageSize = 50

// cursor is the sort key of the last row of the previous page.
type cursor struct {
	At       string `json:"a"`
	Position int64  `json:"p"`
}

func decodeCursor(text string) (cursor, error) {
	var position cursor
	encoded, err := base64.RawURLEncoding.DecodeString(text)
	if err != nil || json.Unmarshal(encoded, &position) != nil {
		return position, apperror.New(apperror.Invalid, api.ErrorCodeInvalidCursor, "cursor is not a nextCursor of this server")
	}
	return position, nil
}

// readPage runs an ordered query that selects the columns at, position and record, the last being JSON.
func readPage(query *gorm.DB) (records []json.RawMessage, nextCursor *string, err error) {
	var rows []struct {
		At       string
		Position int64
		Record   string
	}
	if err := query.Limit(pageSize + 1).Scan(&rows).Error; err != nil {
		return nil, nil, err
	}
	records = []json.RawMessage{}
	for _, row := range rows[:min(len(rows), pageSize)] {
		records = append(records, json.RawMessage(row.Record))
	}
	if len(rows) <= pageSize {
		return records, nil, nil
	}
	encoded, err := json.Marshal(cursor{rows[pageSize-1].At, rows[pageSize-1].Position})
	return records, new(base64.RawURLEncoding.EncodeToString(encoded)), err
}
