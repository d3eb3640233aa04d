package booking

import (
	"context"
	"time"
)

const (
	defaultHistoryDayCount = 30
	maxHistoryDayCount     = 365
)

// HistoryQuery selects a page of the bookings that a taxpayer number made.
type HistoryQuery struct {
	TaxpayerID string
	// From and To bound CreatedDate, both inclusive.
	From, To Date
	// After is the last booking of the previous page, or nil for the first page.
	After *HistoryCursor
	Limit int
}

// HistoryCursor is a booking's sort key in the history.
type HistoryCursor struct {
	CreatedAt time.Time
	ID        string
}

// HistoryPage is one page of bookings, with the range that was applied. Next is nil on the last page.
type HistoryPage struct {
	Bookings []Details
	Next     *HistoryCursor
	From, To Date
}

// ListBookings returns a page of history, newest first. An empty To defaults to the latest "today" among the
// terminals, so that no new booking is hidden, and an empty From to a range of 30 days.
func (s *Service) ListBookings(ctx context.Context, query HistoryQuery) (HistoryPage, error) {
	if query.To == "" {
		latestToday, err := s.findLatestToday(ctx)
		if err != nil {
			return HistoryPage{}, err
		}
		query.To = latestToday
	}
	if query.From == "" {
		query.From = query.To.AddDays(1 - defaultHistoryDayCount)
	}
	if err := checkHistoryRange(query.From, query.To); err != nil {
		return HistoryPage{}, err
	}

	pageSize := query.Limit
	query.Limit++ // The extra row shows whether there is another page.
	bookings, err := s.store.ListHistory(ctx, query)
	if err != nil {
		return HistoryPage{}, err
	}
	page := HistoryPage{Bookings: bookings, From: query.From, To: query.To}
	if len(bookings) > pageSize {
		last := bookings[pageSize-1]
		page.Bookings = bookings[:pageSize]
		page.Next = &HistoryCursor{CreatedAt: last.CreatedAt, ID: last.ID}
	}
	return page, nil
}

func checkHistoryRange(from, to Date) error {
	if from > to {
		return Errorf(CodeInvalidRequest, "from must not be after to, got the range %s to %s", from, to)
	}
	if from.AddDays(maxHistoryDayCount) <= to {
		return Errorf(CodeInvalidRequest,
			"from and to must span at most %d days, got the range %s to %s", maxHistoryDayCount, from, to)
	}
	return nil
}

func (s *Service) findLatestToday(ctx context.Context) (Date, error) {
	terminals, err := s.store.ListTerminals(ctx)
	if err != nil {
		return "", err
	}
	now := s.Now()
	if len(terminals) == 0 {
		return DateOf(now, time.UTC), nil
	}
	var latestToday Date
	for _, terminal := range terminals {
		latestToday = max(latestToday, terminal.DateOf(now))
	}
	return latestToday, nil
}
