import { searchRecorded, tripReceived, tripsSlice } from './tripsSlice';

function reduceActions(actions) {
  return actions.reduce((state, action) => tripsSlice.reducer(state, action), undefined);
}

function listRecentValues(idValues) {
  const state = reduceActions(idValues.map((idValue) => searchRecorded({ idValue })));
  return state.recentSearches.map(({ idValue }) => idValue);
}

test('the last five searches are kept, newest first', () => {
  expect(listRecentValues(['a', 'b', 'c', 'd', 'e', 'f'])).toEqual(['f', 'e', 'd', 'c', 'b']);
});

test('a repeated search moves to the front', () => {
  expect(listRecentValues(['a', 'b', 'a'])).toEqual(['a', 'b']);
});

describe('after receiving 100 trips, of which the first was searched for', () => {
  const { cachedTrips } = reduceActions([
    searchRecorded({ tripId: 0 }),
    ...Array.from({ length: 100 }, (_, id) => tripReceived({ trip: { id } })),
  ]);

  test('the cache is bounded', () => {
    expect(cachedTrips).toHaveLength(46);
  });

  test("the recent search's trip remains", () => {
    expect(cachedTrips).toContainEqual({ trip: { id: 0 } });
  });
});
