package tripimport

import (
	"errors"
	"fmt"
	"slices"
	"strings"

	"arribo/server/internal/identifier"
)

const ctgColumnName = "ctg"

type column struct {
	// name is the field name in the API.
	name string
	// aliases are the other accepted headers. Error messages suggest the first.
	aliases   []string
	parseCell func(cell string, row *Row) error
}

var columns = []column{
	{
		name:    ctgColumnName,
		aliases: []string{"Código de trazabilidad", "Nro CTG", "N° CTG", "Número de CTG", "Traceability code"},
		parseCell: func(cell string, row *Row) (err error) {
			row.CTG, err = identifier.ParseCTG(removeNumberFormat(cell))
			return err
		},
	},
	{
		name:    "plate",
		aliases: []string{"Patente", "Dominio", "License plate"},
		parseCell: func(cell string, row *Row) (err error) {
			row.Plate, err = identifier.ParsePlate(cell)
			return err
		},
	},
	{
		name:    "taxpayerIds",
		aliases: []string{"CUITs", "CUIT", "Taxpayer id", "Taxpayer numbers", "Taxpayer number"},
		parseCell: func(cell string, row *Row) (err error) {
			row.TaxpayerIDs, err = parseTaxpayerIDs(removeNumberFormat(cell))
			return err
		},
	},
	{
		name:    "product",
		aliases: []string{"Producto", "Grano"},
		parseCell: func(cell string, row *Row) (err error) {
			row.Product, err = identifier.ParseName(cell, identifier.MaxProductLength)
			return err
		},
	},
	{
		name:    "carrierName",
		aliases: []string{"Transportista", "Nombre del transportista", "Empresa transportista", "Carrier"},
		parseCell: func(cell string, row *Row) (err error) {
			row.CarrierName, err = identifier.ParseName(cell, identifier.MaxCarrierNameLength)
			return err
		},
	},
	{
		name:    "carrierTaxId",
		aliases: []string{"CUIT transportista", "Carrier CUIT"},
		parseCell: func(cell string, row *Row) (err error) {
			row.CarrierTaxID, err = identifier.ParseTaxpayerID(removeNumberFormat(cell))
			return err
		},
	},
	{
		name:    "driverName",
		aliases: []string{"Chofer", "Nombre del chofer", "Conductor", "Driver"},
		parseCell: func(cell string, row *Row) (err error) {
			row.DriverName, err = identifier.ParseName(cell, identifier.MaxDriverNameLength)
			return err
		},
	},
}

// parseTaxpayerIDs returns the distinct taxpayer numbers of a cell, in their order.
func parseTaxpayerIDs(cell string) ([]string, error) {
	// The comma of 2,03E+10 is a decimal mark, so splitting at it would hide the cause.
	if _, err := identifier.ParseTaxpayerID(cell); errors.Is(err, identifier.ErrScientificNotation) {
		return nil, err
	}
	var taxpayerIDs []string
	for index, entry := range strings.FieldsFunc(cell, isListSeparator) {
		if !hasText(entry) {
			continue
		}
		taxpayerID, err := identifier.ParseTaxpayerID(entry)
		if err != nil {
			return nil, fmt.Errorf(`entry %d %w (entries are separated by "|", "," or ";")`, index+1, err)
		}
		if !slices.Contains(taxpayerIDs, taxpayerID) {
			taxpayerIDs = append(taxpayerIDs, taxpayerID)
		}
		if len(taxpayerIDs) > identifier.MaxTaxpayerIDsPerTrip {
			return nil, fmt.Errorf("must have at most %d entries", identifier.MaxTaxpayerIDsPerTrip)
		}
	}
	if len(taxpayerIDs) == 0 {
		return nil, errors.New("must have at least one entry")
	}
	return taxpayerIDs, nil
}

func isListSeparator(character rune) bool {
	return strings.ContainsRune("|,;\n", character)
}
