package booking

import (
	"database/sql/driver"
	"encoding/json"
	"fmt"
	"slices"
	"time"
)

// Trip is one load on its way to one terminal.
type Trip struct {
	ID         string `db:"id"`
	TerminalID string `db:"terminal_id"`
	TripInput
	// CurrentBookingID is the trip's latest booking of any status, or "" if it has none.
	CurrentBookingID string `db:"current_booking_id"`
	// IsOpen is true until a booking is completed or the operator closes the trip.
	IsOpen    bool      `db:"is_open"`
	CreatedAt time.Time `db:"created_at"`
}

// TripInput holds the fields of a trip that its operator sets, in normalised form.
type TripInput struct {
	CTG          string      `db:"ctg"`
	TaxpayerIDs  TaxpayerIDs `db:"taxpayer_ids"`
	CarrierTaxID string      `db:"carrier_tax_id"`
	Shipment
}

func (t TripInput) isEqual(other TripInput) bool {
	return t.CTG == other.CTG && slices.Equal(t.TaxpayerIDs, other.TaxpayerIDs) &&
		t.CarrierTaxID == other.CarrierTaxID && t.Shipment == other.Shipment
}

// Shipment holds the fields of a trip that each booking copies, so that past receipts do not change with the trip.
type Shipment struct {
	Plate       string `db:"plate"`
	Product     string `db:"product"`
	CarrierName string `db:"carrier_name"`
	DriverName  string `db:"driver_name"`
}

// TripDetails is a trip with its terminal and its current booking, which is nil if it has none.
type TripDetails struct {
	Trip           Trip
	Terminal       Terminal
	CurrentBooking *Details
}

// TaxpayerIDs lists the taxpayer numbers that have access to a trip. It is stored as a JSON array.
type TaxpayerIDs []string

// Contains reports whether taxpayerID is listed.
func (t TaxpayerIDs) Contains(taxpayerID string) bool { return slices.Contains(t, taxpayerID) }

// Value implements driver.Valuer.
func (t TaxpayerIDs) Value() (driver.Value, error) {
	encoded, err := json.Marshal(t)
	return string(encoded), err
}

// Scan implements sql.Scanner.
func (t *TaxpayerIDs) Scan(source any) error {
	encoded, ok := source.([]byte)
	if !ok {
		return fmt.Errorf("cannot scan %T into TaxpayerIDs", source)
	}
	return json.Unmarshal(encoded, t)
}
