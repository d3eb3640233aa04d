import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { bookTrip, phone, server, terminal, trip } from '../support/appFixture';
import { openTrip, pressButton } from '../support/userActions';

const ACTIONS = ['Book slot', 'Change slot', 'Cancel slot', 'Receipt'];

function listActions() {
  return ACTIONS.filter((name) => screen.queryByRole('button', { name }));
}

beforeEach(() => phone.launchApp());

describe('actions', () => {
  test('a trip with no booking offers Book slot', async () => {
    await openTrip();

    expect(listActions()).toEqual(['Book slot']);
  });

  test('an assigned booking offers Change slot, Cancel slot and Receipt', async () => {
    await bookTrip();
    await openTrip();

    expect(listActions()).toEqual(['Change slot', 'Cancel slot', 'Receipt']);
  });

  test('a cancelled booking offers Book slot and Receipt', async () => {
    await terminal.cancelBooking(await bookTrip());
    await openTrip();

    expect(listActions()).toEqual(['Book slot', 'Receipt']);
  });

  test('a completed booking offers Receipt only', async () => {
    await terminal.completeBooking(await bookTrip());
    await openTrip();

    expect(listActions()).toEqual(['Receipt']);
  });

  test('a closed trip offers Receipt only', async () => {
    await bookTrip();
    await terminal.closeTrip(trip);
    await openTrip();

    expect(listActions()).toEqual(['Receipt']);
  });
});

describe('slot card', () => {
  test.each([
    ['08:00', '6 h'],
    ['13:20', '40 min'],
    ['14:45', 'In progress, ends in'],
    ['16:00', 'Slot ended'],
  ])('at %s on the server, a 14:00–16:00 slot reads "%s"', async (time, expectedText) => {
    await bookTrip('14:00', '16:00');
    await server.setClock(`2027-03-09T${time}:00-03:00`);

    await openTrip();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('refetching', () => {
  test('returning to the foreground shows a booking made elsewhere', async () => {
    await openTrip();
    await phone.setAppState('background');
    await bookTrip();

    await phone.setAppState('active');

    expect(await screen.findByText('Assigned')).toBeOnTheScreen();
  });

  test('reconnecting shows a booking made elsewhere', async () => {
    await openTrip();
    await phone.setOnline(false);
    await bookTrip();

    await phone.setOnline(true);

    expect(await screen.findByText('Assigned')).toBeOnTheScreen();
  });

  test('pulling to refresh shows a booking made elsewhere', async () => {
    await openTrip();
    await bookTrip();

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    expect(await screen.findByText('Assigned')).toBeOnTheScreen();
  });
});

describe('directions', () => {
  test('the button hands the terminal to the maps app', async () => {
    await openTrip();

    await pressButton('Directions to the terminal');

    expect(phone.systemLinks.openDirections).toHaveBeenCalledWith(expect.objectContaining({ id: terminal.id }));
  });

  test('a phone without a maps app says so', async () => {
    phone.systemLinks.openDirections.mockRejectedValue(new Error('no activity found'));
    await openTrip();

    await pressButton('Directions to the terminal');

    expect(await screen.findByText('No maps app on this phone')).toBeOnTheScreen();
  });
});
