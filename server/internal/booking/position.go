package booking

import "time"

const (
	originTravelTime = 30 * time.Minute
	maxKmRemaining   = 3000
)

// PositionMode says whether the truck has left its origin.
type PositionMode string

// The position modes.
const (
	PositionModeOrigin  PositionMode = "origin"
	PositionModeEnRoute PositionMode = "en_route"
)

// Position is where the truck is when its slot is booked.
type Position struct {
	PositionMode PositionMode `db:"position_mode"`
	// KmRemaining is nil at origin.
	KmRemaining *int `db:"km_remaining"`
}

// NewPosition validates kmRemaining, which is required en route and dropped at origin.
func NewPosition(mode PositionMode, kmRemaining *int) (Position, error) {
	switch {
	case mode == PositionModeOrigin:
		return Position{PositionMode: mode}, nil
	case kmRemaining == nil:
		return Position{}, Errorf(CodeInvalidRequest, "kmRemaining is required when positionMode is %s", mode)
	case *kmRemaining < 1 || *kmRemaining > maxKmRemaining:
		return Position{}, Errorf(CodeInvalidRequest,
			"kmRemaining must be between 1 and %d, got %d", maxKmRemaining, *kmRemaining)
	}
	return Position{PositionMode: mode, KmRemaining: kmRemaining}, nil
}

// CalculateEarliestReachableTime returns the soonest arrival at the terminal, with travel time rounded up to a minute.
func (p Position) CalculateEarliestReachableTime(now time.Time, avgSpeedKmh int) time.Time {
	if p.PositionMode == PositionModeOrigin {
		return now.Add(originTravelTime)
	}
	travelMinutes := (*p.KmRemaining*60 + avgSpeedKmh - 1) / avgSpeedKmh
	return now.Add(time.Duration(travelMinutes) * time.Minute)
}
