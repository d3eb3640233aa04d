const TAXPAYER_ID = '20-28765432-5';
const OTHER_TAXPAYER_ID = '30-71234567-1';
const CTG = '10100020003';
const TODAY = '2027-03-09';

/** A terminal on a DevServer. It acts as the terminal's operator, and as the phones of other users. */
class TestTerminal {
  static async create(server, fields = {}) {
    const { data } = await server.http.post('/dev/terminals', { name: 'Terminal Río Claro', ...fields });
    return new TestTerminal(server, data);
  }

  constructor(server, { id, apiKey }) {
    this.id = id;
    this.http = server.createHttpClient({ Authorization: `Bearer ${apiKey}` });
    this.nextCtg = 20100000001;
  }

  async createTrip({ ctg = CTG, ...fields } = {}) {
    const { data } = await this.http.put(`/operator/trips/${ctg}`, {
      plate: 'AB123CD',
      taxpayerIds: [TAXPAYER_ID],
      product: 'Soja',
      carrierName: 'Transportes El Ombú',
      carrierTaxId: OTHER_TAXPAYER_ID,
      driverName: 'Martín Acuña',
      ...fields,
    });
    return data;
  }

  createOtherTrip(fields) {
    return this.createTrip({ ctg: String(this.nextCtg++), plate: 'KLM482', ...fields });
  }

  async closeTrip(trip) {
    await this.http.post(`/operator/trips/${trip.ctg}/close`);
  }

  async createSlots(slots) {
    const { data } = await this.http.put('/operator/slots', {
      slots: slots.map((slot) => ({ date: TODAY, capacity: 5, ...slot })),
    });
    return data.slots;
  }

  async createSlot(start, end, fields) {
    const [slot] = await this.createSlots([{ start, end, ...fields }]);
    return slot;
  }

  async getSlot({ id }) {
    const { data } = await this.http.get(`/terminals/${this.id}/slots`);
    return data.slots.find((slot) => slot.id === id);
  }

  async createBooking(trip, slot, fields) {
    const { data } = await this.http.post('/bookings', {
      taxpayerId: trip.taxpayerIds[0],
      tripId: trip.id,
      slotId: slot.id,
      positionMode: 'origin',
      ...fields,
    });
    return data;
  }

  async createOtherBookings(slot, bookingCount = 1) {
    for (let index = 0; index < bookingCount; index++) await this.createBooking(await this.createOtherTrip(), slot);
  }

  async cancelBooking(booking, fields) {
    await this.http.post(`/bookings/${booking.id}/cancel`, { taxpayerId: TAXPAYER_ID, reason: 'weather', ...fields });
  }

  async completeBooking(booking) {
    await this.http.post(`/operator/bookings/${booking.id}/complete`);
  }

  async getCurrentBooking(trip) {
    const { data } = await this.http.get(`/trips/${trip.id}`, { params: { taxpayerId: trip.taxpayerIds[0] } });
    return data.currentBooking;
  }
}

module.exports = { CTG, OTHER_TAXPAYER_ID, TAXPAYER_ID, TestTerminal, TODAY };
