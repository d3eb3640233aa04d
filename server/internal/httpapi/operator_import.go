package httpapi

import (
	"cmp"
	"context"
	"errors"
	"io"
	"mime"
	"mime/multipart"
	"slices"

	"arribo/server/internal/booking"
	"arribo/server/internal/openapi"
	"arribo/server/internal/tripimport"
)

var errFileMissing = booking.Errorf(booking.CodeInvalidRequest,
	"file is required, as a field of a multipart/form-data body")

func (o operations) ImportTrips(
	ctx context.Context, request openapi.ImportTripsRequestObject,
) (openapi.ImportTripsResponseObject, error) {
	file, err := findFilePart(request.Body)
	if err != nil {
		return nil, err
	}
	// A part without a valid Content-Type states no charset.
	_, mediaParameters, _ := mime.ParseMediaType(file.Header.Get("Content-Type"))
	rows, err := tripimport.Parse(file, cmp.Or(getOrZero(request.Params.Charset), mediaParameters["charset"]))
	if err != nil {
		return nil, describeRefusedFile(err)
	}
	err = o.Bookings.ImportTrips(ctx, getCaller(ctx).terminal.ID, convertAll(rows, convertImportedRow))
	if conflictErr, ok := errors.AsType[*booking.CTGConflictError](err); ok {
		return nil, importError{error: err, rows: listConflictingRows(rows, conflictErr.CTGs)}
	}
	if err != nil {
		return nil, err
	}
	return openapi.ImportTrips200JSONResponse{TripCount: len(rows)}, nil
}

func findFilePart(form *multipart.Reader) (*multipart.Part, error) {
	for {
		part, err := form.NextPart()
		switch {
		case errors.Is(err, io.EOF):
			return nil, errFileMissing
		case err != nil:
			return nil, describeInvalidInput("body", err)
		case part.FormName() == "file":
			return part, nil
		}
	}
}

func describeRefusedFile(err error) error {
	fileErr, ok := errors.AsType[*tripimport.Error](err)
	if !ok {
		return describeInvalidInput("body", err)
	}
	code := booking.CodeInvalidRequest
	if fileErr.IsTooLarge {
		code = booking.CodePayloadTooLarge
	}
	rows := convertAll(fileErr.Rows, func(rowErr tripimport.RowError) openapi.RowError {
		return openapi.RowError{Row: rowErr.Row, Column: rowErr.Column, Message: rowErr.Message}
	})
	return importError{error: booking.Errorf(code, "%s", fileErr.Message), rows: rows}
}

func convertImportedRow(row tripimport.Row) booking.TripInput {
	return booking.TripInput{
		CTG:          row.CTG,
		TaxpayerIDs:  row.TaxpayerIDs,
		CarrierTaxID: row.CarrierTaxID,
		Shipment: booking.Shipment{
			Plate: row.Plate, Product: row.Product, CarrierName: row.CarrierName, DriverName: row.DriverName,
		},
	}
}

func listConflictingRows(rows []tripimport.Row, conflictingCTGs []string) []openapi.RowError {
	slices.Sort(conflictingCTGs)
	var rowErrors []openapi.RowError
	for _, row := range rows {
		if _, isConflict := slices.BinarySearch(conflictingCTGs, row.CTG); isConflict {
			rowErrors = append(rowErrors,
				openapi.RowError{Row: row.Number, Column: "ctg", Message: "ctg belongs to another terminal"})
		}
	}
	return rowErrors
}
