import { waitFor } from '@testing-library/react-native';

import { DevServer } from './DevServer';
import { TestPhone } from './TestPhone';
import { TestTerminal } from './TestTerminal';

// Importing this module gives a test file its own server, and gives each test a terminal, a trip and a new phone.
export const server = new DevServer();
export let terminal;
export let trip;
export let phone;

beforeAll(() => server.start());
afterAll(() => server.stop());

beforeEach(async () => {
  // Real responses arrive at any moment, not only inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await server.reset();
  terminal = await TestTerminal.create(server);
  trip = await terminal.createTrip();
  phone = new TestPhone(server);
});

/** Books a new slot for the trip from another phone. */
export async function bookTrip(start = '14:00', end = '16:00', slotFields = {}) {
  return terminal.createBooking(trip, await terminal.createSlot(start, end, slotFields));
}

/** Resolves to the only notification that the server has sent. */
export function waitForNotification() {
  return waitFor(async () => {
    const sends = await server.listPushSends();
    expect(sends).toHaveLength(1);
    return sends[0];
  });
}

/** Waits until the requests to `route` have been answered with `expectedStatuses`. */
export function waitForResponses(route, expectedStatuses) {
  return waitFor(async () => {
    const requests = await server.listRequests(route);
    expect(requests.map(({ status }) => status)).toEqual(expectedStatuses);
  });
}
