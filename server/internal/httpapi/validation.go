package httpapi

import (
	"cmp"
	"encoding/json"
	"errors"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"

	"arribo/server/internal/booking"
	"arribo/server/internal/openapi"
)

// validateRequest checks the parameters and a JSON body against the contract. An upload is left to its handler.
func validateRequest(r *http.Request, route route) error {
	input := &openapi3filter.RequestValidationInput{Request: r, Route: route.Route, PathParams: map[string]string{}}
	for _, parameter := range route.Operation.Parameters {
		name := parameter.Value.Name
		input.PathParams[name] = r.PathValue(name)
		if err := openapi3filter.ValidateParameter(r.Context(), input, parameter.Value); err != nil {
			return describeInvalidInput(name, err)
		}
	}
	if route.Operation.RequestBody == nil || route.isUpload {
		return nil
	}
	body := route.Operation.RequestBody.Value
	if body.Content.Get(r.Header.Get("Content-Type")) == nil {
		return booking.Errorf(booking.CodeInvalidRequest, "Content-Type must be application/json")
	}
	if err := openapi3filter.ValidateRequestBody(r.Context(), input, body); err != nil {
		return describeInvalidInput("body", err)
	}
	return nil
}

// describeInvalidInput names the offending field. It never uses err's own text, which quotes the input.
func describeInvalidInput(inputName string, err error) error {
	if sizeErr, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return booking.Errorf(booking.CodePayloadTooLarge, "body must have at most %d bytes", sizeErr.Limit)
	}
	if schemaErr, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		field := cmp.Or(strings.Join(schemaErr.JSONPointer(), "."), inputName)
		return booking.Errorf(booking.CodeInvalidRequest, "%s: %s", field, schemaErr.Reason)
	}
	if errors.Is(err, openapi3filter.ErrInvalidRequired) {
		return booking.Errorf(booking.CodeInvalidRequest, "%s is required", inputName)
	}
	return booking.Errorf(booking.CodeInvalidRequest, "%s is malformed", inputName)
}

// respondWithDecodingError reports input that passed validation and that the generated code could not decode.
func (h *Handler) respondWithDecodingError(w http.ResponseWriter, r *http.Request, err error) {
	inputName := "body"
	if parameterErr, ok := errors.AsType[*openapi.InvalidParamFormatError](err); ok {
		inputName = parameterErr.ParamName
	} else if headerErr, ok := errors.AsType[*openapi.TooManyValuesForParamError](err); ok {
		inputName = headerErr.ParamName
	} else if typeErr, ok := errors.AsType[*json.UnmarshalTypeError](err); ok {
		inputName = typeErr.Field
	} else if r.Pattern == importPattern {
		WriteError(w, errFileMissing)
		return
	}
	WriteError(w, describeInvalidInput(inputName, err))
}
