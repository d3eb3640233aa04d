package httpapi

import (
	"context"
	"slices"
	"time"

	"arribo/server/internal/openapi"
	"arribo/server/internal/schedule"
)

// weekdayNames is indexed by time.Weekday.
var weekdayNames = []openapi.Weekday{
	openapi.WeekdaySunday, openapi.WeekdayMonday, openapi.WeekdayTuesday, openapi.WeekdayWednesday,
	openapi.WeekdayThursday, openapi.WeekdayFriday, openapi.WeekdaySaturday,
}

func (o operations) PutSchedule(
	ctx context.Context, request openapi.PutScheduleRequestObject,
) (openapi.PutScheduleResponseObject, error) {
	requested := convertAll(request.Body.Slots, func(slot openapi.ScheduleSlot) schedule.Entry {
		weekday := time.Weekday(slices.Index(weekdayNames, slot.Weekday))
		return schedule.Entry{Weekday: weekday, Start: slot.Start, End: slot.End, Capacity: slot.Capacity}
	})
	entries, err := o.Schedules.PutSchedule(ctx, getCaller(ctx).terminal.ID, requested)
	if err != nil {
		return nil, err
	}
	return openapi.PutSchedule200JSONResponse{Slots: convertAll(entries, convertScheduleEntry)}, nil
}

func (o operations) GetSchedule(
	ctx context.Context, _ openapi.GetScheduleRequestObject,
) (openapi.GetScheduleResponseObject, error) {
	entries, err := o.Schedules.GetSchedule(ctx, getCaller(ctx).terminal.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetSchedule200JSONResponse{Slots: convertAll(entries, convertScheduleEntry)}, nil
}

func convertScheduleEntry(entry schedule.Entry) openapi.ScheduleSlot {
	return openapi.ScheduleSlot{
		Weekday: weekdayNames[entry.Weekday], Start: entry.Start, End: entry.End, Capacity: entry.Capacity,
	}
}
