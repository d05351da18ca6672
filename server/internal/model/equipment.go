package model

import (
	"holdfast/server/api"
	"holdfast/server/internal/duedate"
	"holdfast/server/internal/serials"
)

// Inspectable holds the columns shared by items, kits and fall systems.
type Inspectable struct {
	TagUID         *string
	LastInspection *api.InspectionSummary `gorm:"serializer:json"`
	// LastInspectionAt is the effective instant of LastInspection.
	LastInspectionAt *string
	InspectionCount  int
}

// GetInspectable returns the columns shared by targets.
func (i *Inspectable) GetInspectable() *Inspectable { return i }

// Condition holds the facts behind the status of an item or fall system.
type Condition struct {
	LastInspectedOn *string
	NextDueOn       string
	RetiredOn       *string
	OpenDefects     []api.Defect `gorm:"serializer:json"`
}

// GetCondition returns the facts behind the status.
func (c *Condition) GetCondition() *Condition { return c }

// IsRetired reports whether the equipment is permanently out of use.
func (c *Condition) IsRetired() bool { return c.RetiredOn != nil }

// Target is an item, kit or fall system: a record that can be tagged and inspected.
type Target interface {
	Editable
	GetInspectable() *Inspectable
}

// Equipment is an item or fall system: a target with its own due date and defects.
type Equipment interface {
	Target
	GetCondition() *Condition
	GetSchedule() duedate.Schedule
}

// RefreshNextDueOn computes the due date again after a change to the schedule.
func RefreshNextDueOn(equipment Equipment) {
	equipment.GetCondition().NextDueOn = duedate.ComputeNextDueOn(equipment.GetSchedule())
}

// Item is one piece of equipment.
type Item struct {
	Record
	Versioned
	api.ItemCreatePayload
	Inspectable
	Condition
	SerialKey      string
	CreatedOn      string
	WashCount      int
	HolderWorkerID *string
	KitID          *string
	SystemID       *string
}

// GetName returns the manufacturer and model.
func (i *Item) GetName() string { return i.Manufacturer + " " + i.Model }

// GetStatusFacts returns the facts that decide the item's own status.
func (i *Item) GetStatusFacts() duedate.Facts {
	return duedate.Facts{
		NextDueOn: i.NextDueOn, OpenDefectCount: len(i.OpenDefects), RetiredOn: i.RetiredOn,
		WashCount: i.WashCount, WashLimit: i.WashLimit,
	}
}

// GetIdentity implements Entity.
func (i *Item) GetIdentity() Identity {
	return Identity{api.EventTargetTypeItem, i.GetName() + " · " + i.Serial, i.UnitID}
}

// GetSchedule implements Equipment.
func (i *Item) GetSchedule() duedate.Schedule {
	return duedate.Schedule{
		CreatedOn: i.CreatedOn, FirstUseOn: i.FirstUseOn, PriorInspectedOn: i.PriorInspectedOn,
		LastInspectedOn: i.LastInspectedOn, IntervalMonths: i.IntervalMonths, ExpiresOn: i.ExpiresOn,
	}
}

// FallSystem is a fixed installation whose components are items.
type FallSystem struct {
	Record
	Versioned
	api.FallSystemCreatePayload
	Inspectable
	Condition
}

// GetIdentity implements Entity.
func (s *FallSystem) GetIdentity() Identity {
	return Identity{api.EventTargetTypeFallSystem, s.Name, s.UnitID}
}

// GetSchedule implements Equipment.
func (s *FallSystem) GetSchedule() duedate.Schedule {
	return duedate.Schedule{
		CreatedOn: s.InstalledOn, PriorInspectedOn: s.PriorInspectedOn,
		LastInspectedOn: s.LastInspectedOn, IntervalMonths: s.IntervalMonths,
	}
}

// Kit is a set of items with one unit and one holder.
type Kit struct {
	Record
	Versioned
	api.KitCreatePayload
	Inspectable
	HolderWorkerID *string
}

// GetIdentity implements Entity.
func (k *Kit) GetIdentity() Identity {
	return Identity{api.EventTargetTypeKit, k.Name, k.UnitID}
}

// Recall is a manufacturer's notice about one model.
type Recall struct {
	Record
	api.RecallCreatePayload
	ModelKey         string
	CreatedAt        string
	ExcludedItemIDs  []string `gorm:"column:excluded_item_ids;serializer:json"`
	ConfirmedItemIDs []string `gorm:"column:confirmed_item_ids;serializer:json"`
}

// GetIdentity implements Entity.
func (r *Recall) GetIdentity() Identity {
	return Identity{Type: api.EventTargetTypeRecall, Label: r.Manufacturer + " " + r.Model}
}

// MatchesItem reports whether the item is of the recalled model and inside every range that the recall gives.
func (r *Recall) MatchesItem(item api.ItemCreatePayload) bool {
	if serials.BuildKey(item.Manufacturer, item.Model) != r.ModelKey {
		return false
	}
	if r.SerialFrom != nil && !serials.IsInRange(item.Serial, *r.SerialFrom, *r.SerialTo) {
		return false
	}
	return r.ManufacturedFrom == nil ||
		(*r.ManufacturedFrom <= item.ManufacturedOn && item.ManufacturedOn <= *r.ManufacturedTo)
}
