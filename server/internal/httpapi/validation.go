package httpapi

import (
	"bytes"
	"cmp"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"reflect"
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
	content, err := io.ReadAll(r.Body)
	if err != nil {
		return describeInvalidInput("body", err)
	}
	if err := checkJSONSyntax(content); err != nil {
		return booking.Errorf(booking.CodeInvalidRequest, "body is not valid JSON: %v", err)
	}
	r.Body = io.NopCloser(bytes.NewReader(content))
	if err := openapi3filter.ValidateRequestBody(r.Context(), input, body); err != nil {
		return describeInvalidInput("body", err)
	}
	return nil
}

// checkJSONSyntax accepts one JSON value or no content. Its error gives a position, from 1, and quotes no input.
func checkJSONSyntax(content []byte) error {
	if len(content) == 0 || json.Valid(content) {
		return nil
	}
	decoder := json.NewDecoder(bytes.NewReader(content))
	err := decoder.Decode(new(json.RawMessage))
	syntaxErr, isSyntaxError := errors.AsType[*json.SyntaxError](err)
	switch {
	case bytes.HasPrefix(content, []byte(byteOrderMark)):
		return errors.New("it starts with a byte order mark")
	case isSyntaxError:
		return fmt.Errorf("byte %d is unexpected", syntaxErr.Offset)
	case err != nil:
		return errors.New("it ends before its value is complete")
	}
	return fmt.Errorf("text follows the value that ends at byte %d", decoder.InputOffset())
}

// describeInvalidInput names the offending field. It never uses err's own text, which quotes the input.
func describeInvalidInput(inputName string, err error) error {
	if sizeErr, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return booking.Errorf(booking.CodePayloadTooLarge, "body must have at most %d bytes", sizeErr.Limit)
	}
	if schemaErr, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		field := cmp.Or(strings.Join(schemaErr.JSONPointer(), "."), inputName)
		form, isDescribed := schemaErr.Schema.Extensions["x-pattern-description"]
		if isDescribed && schemaErr.SchemaField == "pattern" {
			return booking.Errorf(booking.CodeInvalidRequest, "%s must be %s", field, form)
		}
		return booking.Errorf(booking.CodeInvalidRequest, "%s: %s", field, schemaErr.Reason)
	}
	// The validator accepts 5.0 and 5e0 as integers, and encoding/json does not.
	if typeErr, ok := errors.AsType[*json.UnmarshalTypeError](err); ok && typeErr.Type.Kind() == reflect.Int {
		return booking.Errorf(booking.CodeInvalidRequest, "%s must be an integer without a fraction or exponent", inputName)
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
