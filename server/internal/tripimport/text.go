package tripimport

import (
	"bytes"
	"cmp"
	"fmt"
	"io"
	"strings"

	"golang.org/x/text/encoding/htmlindex"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

// encoding/csv does not end a line at a lone carriage return, which Excel's Macintosh CSV format writes.
var lineEndingReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")

// readText returns the content of file with "\n" line endings. A byte order mark overrides charset.
func readText(file io.Reader, charset string) (string, error) {
	charset = cmp.Or(charset, "UTF-8")
	encoding, err := htmlindex.Get(charset)
	if err != nil {
		return "", &Error{Message: "charset must name an encoding, such as utf-8 or windows-1252"}
	}
	content, err := io.ReadAll(io.LimitReader(file, MaxFileSize+1))
	if err != nil {
		return "", fmt.Errorf("read import file: %w", err)
	}
	if len(content) > MaxFileSize {
		return "", &Error{Message: fmt.Sprintf("file exceeds %d MB; split it", MaxFileSize>>20), IsTooLarge: true}
	}
	text, _, err := transform.Bytes(unicode.BOMOverride(encoding.NewDecoder()), content)
	// A decoder writes U+FFFD for invalid bytes, and only a binary file holds NUL.
	if err != nil || bytes.ContainsAny(text, "\uFFFD\x00") {
		return "", &Error{Message: fmt.Sprintf(`file is not %s text; save a workbook as "CSV UTF-8", `+
			"or state the encoding of a CSV file, such as charset=windows-1252", charset)}
	}
	return lineEndingReplacer.Replace(string(text)), nil
}
