package tripimport

import (
	"regexp"
	"strings"
)

var (
	// formattedIntegerPattern matches 10100020003.0 and 10,100,020,003.00.
	formattedIntegerPattern = regexp.MustCompile(`^(\d+|\d{1,3}(?:[.,]\d{3})+)(?:[.,]00?)?$`)
	// exactScientificPattern matches 1.0100020003E+10, which still has all 11 digits.
	exactScientificPattern = regexp.MustCompile(`^(\d[.,]\d{10})0*[Ee]\+?10$`)
)

// removeNumberFormat returns an identifier that a spreadsheet formatted as a number, without losing digits, in a form
// that package identifier accepts. It returns any other cell unchanged.
func removeNumberFormat(cell string) string {
	for _, pattern := range []*regexp.Regexp{formattedIntegerPattern, exactScientificPattern} {
		if match := pattern.FindStringSubmatch(strings.TrimSpace(cell)); match != nil {
			return strings.ReplaceAll(match[1], ",", "")
		}
	}
	return cell
}
