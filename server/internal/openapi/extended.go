package openapi

// The generator flattens an allOf into an unrelated struct. These types embed the base schema instead, so that it is
// converted in one place. openapi.yaml selects them with x-go-type.

// ExtendedTrip is the OperatorTrip schema.
type ExtendedTrip struct {
	Trip
	TaxpayerIDs  []TaxpayerID `json:"taxpayerIds"`
	CarrierTaxID TaxpayerID   `json:"carrierTaxId"`
}

// ExtendedSlot is the OperatorSlot schema.
type ExtendedSlot struct {
	Slot
	IsClosed bool `json:"isClosed"`
}
