package apitest

import (
	"encoding/json"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"holdfast/server/api"
)

// Mutation is one entry of a push.
type Mutation struct {
	ID             string    `json:"id"`
	Type           string    `json:"type"`
	RecordID       string    `json:"recordId"`
	BaseVersion    int       `json:"baseVersion,omitempty"`
	BaseMutationID string    `json:"baseMutationId,omitempty"`
	OccurredAt     time.Time `json:"occurredAt"`
	Payload        any       `json:"payload"`
}

// Device is a client that syncs one company as the app does. Its replica changes only through incremental pulls, so
// reading a record also proves that the feed delivered it.
type Device struct {
	*Client
	CompanyID string
	Cursor    string
	// Replica holds the records of every collection by id.
	Replica map[string]json.RawMessage
}

// NewDevice returns a device of client that has pulled nothing.
func (c *Company) NewDevice(client *Client) *Device {
	return &Device{Client: client, CompanyID: c.ID, Replica: map[string]json.RawMessage{}}
}

// WithTest returns a device with an empty replica that reports failures to a subtest.
func (d *Device) WithTest(t testing.TB) *Device {
	return &Device{Client: d.Client.WithTest(t), CompanyID: d.CompanyID, Replica: map[string]json.RawMessage{}}
}

// NewMutation returns a mutation that happens now. A nil payload is sent as an empty object.
func (d *Device) NewMutation(mutationType, recordID string, payload Object) Mutation {
	if payload == nil {
		payload = Object{}
	}
	return Mutation{ID: uuid.NewString(), Type: mutationType, RecordID: recordID, OccurredAt: d.server.Clock.Now(), Payload: payload}
}

// NewCreation returns a mutation with a new record id.
func (d *Device) NewCreation(mutationType string, payload Object) Mutation {
	return d.NewMutation(mutationType, uuid.NewString(), payload)
}

// NewEdit returns an update or delete that is based on the record's current version.
func (d *Device) NewEdit(mutationType, recordID string, payload Object) Mutation {
	d.t.Helper()
	mutation := d.NewMutation(mutationType, recordID, payload)
	mutation.BaseVersion = GetRecord[struct{ Version int }](d, recordID).Version
	return mutation
}

// Push sends mutations in one request.
func (d *Device) Push(mutations ...Mutation) *Response {
	d.t.Helper()
	return d.Post("/sync/push", Object{"companyId": d.CompanyID, "mutations": mutations})
}

// Apply pushes a mutation that must succeed, and returns its id.
func (d *Device) Apply(mutationType, recordID string, payload Object) string {
	d.t.Helper()
	mutation := d.NewMutation(mutationType, recordID, payload)
	d.Push(mutation).RequireStatus(http.StatusOK)
	return mutation.ID
}

// Create pushes a creation that must succeed, and returns the record's id.
func (d *Device) Create(mutationType string, payload Object) string {
	d.t.Helper()
	recordID := uuid.NewString()
	d.Apply(mutationType, recordID, payload)
	return recordID
}

// Edit pushes an update or delete that must succeed.
func (d *Device) Edit(mutationType, recordID string, payload Object) {
	d.t.Helper()
	d.Push(d.NewEdit(mutationType, recordID, payload)).RequireStatus(http.StatusOK)
}

// RequireRefusal fails the test unless the mutation is refused with expectedCode and its status, and writes nothing.
func (d *Device) RequireRefusal(mutation Mutation, expectedCode api.ErrorCode) api.PushErrorDetail {
	d.t.Helper()
	expectedStatus := http.StatusUnprocessableEntity
	if expectedCode == api.ErrorCodeForbidden {
		expectedStatus = http.StatusForbidden
	}
	if expectedCode == api.ErrorCodeVersionConflict {
		expectedStatus = http.StatusConflict
	}
	var response *Response
	d.server.RequireNoWrite(d.t, func() { response = d.Push(mutation) })
	detail := Decode[api.PushErrorResponse](response, expectedStatus).Error
	require.Equal(d.t, expectedCode, detail.Code, detail.Message)
	require.Equal(d.t, &mutation.ID, detail.MutationID)
	return detail
}

// RequireFieldError is RequireRefusal for one invalid field.
func (d *Device) RequireFieldError(mutation Mutation, field string, expectedRule api.FieldErrorCode) {
	d.t.Helper()
	require.Equal(d.t, &api.FieldErrors{field: expectedRule}, d.RequireRefusal(mutation, api.ErrorCodeValidationFailed).Fields)
}

// PullPage pulls one page into the replica.
func (d *Device) PullPage() api.PullResponse {
	d.t.Helper()
	response := d.Get("/sync?companyId=" + d.CompanyID + "&since=" + d.Cursor)
	page := Decode[api.PullResponse](response, http.StatusOK)
	if page.IsFullResync {
		clear(d.Replica)
	}
	for _, records := range Decode[struct{ Records map[string][]json.RawMessage }](response, http.StatusOK).Records {
		for _, record := range records {
			var identified struct{ ID string }
			require.NoError(d.t, json.Unmarshal(record, &identified))
			d.Replica[identified.ID] = record
		}
	}
	for _, removal := range page.Removals {
		delete(d.Replica, removal.ID)
	}
	d.Cursor = page.Cursor
	return page
}

// Pull pulls until no page remains.
func (d *Device) Pull() {
	d.t.Helper()
	for hasMore := true; hasMore; {
		hasMore = d.PullPage().HasMore
	}
}

// HasRecord pulls, and reports whether the replica then holds the record.
func (d *Device) HasRecord(id string) bool {
	d.t.Helper()
	d.Pull()
	return d.Replica[id] != nil
}

// GetRecord pulls, and returns a record that the replica must then hold.
func GetRecord[Record any](d *Device, id string) Record {
	d.t.Helper()
	require.True(d.t, d.HasRecord(id), "the replica has no record %s", id)
	var record Record
	require.NoError(d.t, json.Unmarshal(d.Replica[id], &record))
	return record
}

// GetItem is GetRecord for an item.
func (d *Device) GetItem(id string) api.Item {
	d.t.Helper()
	return GetRecord[api.Item](d, id)
}

// GetKit is GetRecord for a kit.
func (d *Device) GetKit(id string) api.Kit {
	d.t.Helper()
	return GetRecord[api.Kit](d, id)
}

// GetFallSystem is GetRecord for a fall system.
func (d *Device) GetFallSystem(id string) api.FallSystem {
	d.t.Helper()
	return GetRecord[api.FallSystem](d, id)
}

// ListEvents returns the first page of events. filter is a query string such as "targetId=...", and may be empty.
func (d *Device) ListEvents(filter string) []api.Event {
	d.t.Helper()
	return Decode[api.EventPage](d.Get("/events?companyId="+d.CompanyID+"&"+filter), http.StatusOK).Events
}

// GetLatestEvent returns the newest event of a record.
func (d *Device) GetLatestEvent(targetID string) api.Event {
	d.t.Helper()
	events := d.ListEvents("targetId=" + targetID)
	require.NotEmpty(d.t, events)
	return events[0]
}
