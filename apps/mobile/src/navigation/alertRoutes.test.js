import { getAlertRoutes } from './alertRoutes';

const subscriptions = [{ id: 'subscription', taxpayerId: '20287654325' }];

test("an alert leads to its booking's trip, with its subscription's number", () => {
  expect(getAlertRoutes({ bookingId: 'booking', subscriptionId: 'subscription' }, subscriptions)).toEqual([
    { name: 'Tabs' },
    { name: 'Trip', params: { bookingId: 'booking', taxpayerId: '20287654325' } },
  ]);
});

test.each([{}, { bookingId: 7, subscriptionId: 'subscription' }])('the payload %j leads nowhere', (data) => {
  expect(getAlertRoutes(data, subscriptions)).toBeNull();
});
