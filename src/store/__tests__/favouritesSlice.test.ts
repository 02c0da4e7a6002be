import { favouritesReceived, favouritesSlice } from '../favouritesSlice';

test.each([
  ['while the change is being sent', null, false],
  ['that was requested before the change', 3000, false],
  ['that was requested after the change', 1000, true],
])('a response %s (confirmedAtMs=%s) gives isFavourite=%s', (_, confirmedAtMs, expectedIsFavourite) => {
  const state = favouritesSlice.reducer(
    { 'vehicle-1': { isFavourite: false, confirmedAtMs } },
    favouritesReceived({ vehicles: [{ id: 'vehicle-1', isFavourite: true }], requestedAtMs: 2000 }),
  );

  expect(state['vehicle-1']?.isFavourite).toBe(expectedIsFavourite);
});
