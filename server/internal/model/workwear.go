package model

import "holdfast/server/api"

// StockFields are the editable fields of a stock. The create payload also has the opening quantity.
type StockFields struct {
	GarmentType   string `json:"garmentType" validate:"required"`
	Size          string `json:"size" validate:"required"`
	LowStockLevel *int   `json:"lowStockLevel"`
}

// WorkwearStock is the company's count of one garment type in one size.
type WorkwearStock struct {
	Record
	Versioned
	StockFields
	GarmentKey string
	Quantity   int
}

// GetIdentity implements Entity.
func (s *WorkwearStock) GetIdentity() Identity {
	return Identity{Type: api.EventTargetTypeWorkwearStock, Label: buildGarmentLabel(s.GarmentType, s.Size)}
}

// WorkwearIssue is a quantity of one garment given to one worker.
type WorkwearIssue struct {
	Record
	api.WorkwearIssueCreatePayload
	UnitID            string
	HandoverID        *string
	GarmentType       string
	Size              string
	ReturnedQuantity  int
	DismissedQuantity int
	ReturnedOn        *string
	State             api.WorkwearIssueState
}

// GetIdentity implements Entity.
func (i *WorkwearIssue) GetIdentity() Identity {
	return Identity{api.EventTargetTypeWorkwearIssue, buildGarmentLabel(i.GarmentType, i.Size), i.UnitID}
}

// GetOutstandingQuantity returns how many garments the worker still has.
func (i *WorkwearIssue) GetOutstandingQuantity() int {
	return i.Quantity - i.ReturnedQuantity - i.DismissedQuantity
}

// Handover is a signed receipt for equipment and workwear.
type Handover struct {
	Record
	UnitID       string
	WorkerID     string
	IssuerUserID string
	SignedAt     string
	IssuedOn     string
	ItemIDs      []string               `gorm:"column:item_ids;serializer:json"`
	KitIDs       []string               `gorm:"column:kit_ids;serializer:json"`
	Workwear     []api.HandoverWorkwear `gorm:"serializer:json"`
	SignatureRef string
	ReceiptRef   string
	Snapshot     api.HandoverSnapshot `gorm:"serializer:json"`
}

// GetIdentity implements Entity.
func (h *Handover) GetIdentity() Identity {
	return Identity{api.EventTargetTypeHandover, h.Snapshot.WorkerName, h.UnitID}
}

func buildGarmentLabel(garmentType, size string) string {
	return garmentType + " · " + size
}
