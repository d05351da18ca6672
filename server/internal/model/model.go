// Package model defines the rows of the synced tables. A model embeds its create payload as its editable fields.
package model

import "holdfast/server/api"

// Record holds the columns that every synced table has.
type Record struct {
	ID        string `gorm:"<-:create"`
	CompanyID string `gorm:"<-:create"`
	Sequence  int64
	DeletedAt *string
}

// GetRecord returns the shared columns.
func (r *Record) GetRecord() *Record { return r }

// Versioned is embedded by records that users can edit.
type Versioned struct {
	// Version rises only when an editable field changes.
	Version int
}

// GetVersioned returns the version column.
func (v *Versioned) GetVersioned() *Versioned { return v }

// Identity is how events, refusals and the branch policy see a record.
type Identity struct {
	Type  api.EventTargetType
	Label string
	// UnitID is empty for a record that belongs to the whole company.
	UnitID string
}

// Entity is a pointer to a model.
type Entity interface {
	GetRecord() *Record
	GetIdentity() Identity
}

// Editable is an Entity with a version.
type Editable interface {
	Entity
	GetVersioned() *Versioned
}

// Unit is a node of the organization tree.
type Unit struct {
	Record
	Versioned
	api.UnitCreatePayload
}

// GetIdentity implements Entity.
func (u *Unit) GetIdentity() Identity {
	return Identity{api.EventTargetTypeUnit, u.Name, u.ID}
}

// Worker is a person who holds equipment and does not sign in.
type Worker struct {
	Record
	Versioned
	api.WorkerCreatePayload
}

// GetIdentity implements Entity.
func (w *Worker) GetIdentity() Identity {
	return Identity{api.EventTargetTypeWorker, w.FullName, w.UnitID}
}

// Checklist replaces the default points of one category.
type Checklist struct {
	Record
	Versioned
	api.ChecklistCreatePayload
}

// GetIdentity implements Entity.
func (c *Checklist) GetIdentity() Identity {
	return Identity{Type: api.EventTargetTypeChecklist, Label: c.Category}
}

// InspectionBatch is a set of inspections with one signature and one certificate.
type InspectionBatch struct {
	Record
	UnitID          *string
	InspectorUserID string
	InspectorName   string
	DoneOn          string
	InspectionIDs   []string `gorm:"column:inspection_ids;serializer:json"`
	SignatureRef    string
	CertificateRef  string
	FitCount        int
	UnfitCount      int
}

// GetIdentity implements Entity.
func (b *InspectionBatch) GetIdentity() Identity {
	return Identity{api.EventTargetTypeInspectionBatch, b.InspectorName, GetText(b.UnitID)}
}

// GetText returns the value of a nullable text column, or "" for NULL.
func GetText(text *string) string {
	if text == nil {
		return ""
	}
	return *text
}

// UserNameSQL is the display name of a row of the users table.
const UserNameSQL = "coalesce(nullif(users.name, ''), users.email, '')"
