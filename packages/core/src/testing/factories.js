/** Parses a date and time in Buenos Aires. */
export function parseLocalTime(time, date = '2027-03-09') {
  return Date.parse(`${date}T${time}:00-03:00`);
}

export function createSlot({ date = '2027-03-09', start = '14:00', end = '16:00', endDate = date, ...fields } = {}) {
  return {
    id: `${date} ${start}`,
    terminalId: '0195c000-0000-7000-8000-000000000001',
    date,
    start,
    end,
    startsAt: new Date(parseLocalTime(start, date)).toISOString(),
    endsAt: new Date(parseLocalTime(end, endDate)).toISOString(),
    capacity: 5,
    booked: 0,
    ...fields,
  };
}

/** Returns a UUIDv7 that sorts by `sequenceNumber`. */
export function createId(sequenceNumber) {
  return `0195c000-0000-7000-8000-${String(sequenceNumber).padStart(12, '0')}`;
}

export function createBooking(fields = {}) {
  return {
    id: createId(1),
    tripId: createId(1),
    slotId: createId(1),
    status: 'assigned',
    positionMode: 'en_route',
    kmRemaining: 240,
    cancelReason: null,
    cancelNote: null,
    createdAt: '2027-03-09T11:00:00Z',
    updatedAt: '2027-03-09T11:00:00Z',
    receiptNumber: '4827-1936-5056',
    slot: createSlot(),
    plate: 'AB123CD',
    terminalName: 'Terminal Río Claro',
    timeZone: 'America/Argentina/Buenos_Aires',
    createdDate: '2027-03-09',
    ...fields,
  };
}
