const getRealTime = Date.now;

/** Moves `Date.now` to `instant` until the end of the test. Time keeps passing from there. */
export function setCurrentTime(instant: string) {
  const offsetMs = Date.parse(instant) - getRealTime();
  Date.now = () => getRealTime() + offsetMs;
}

afterEach(() => {
  Date.now = getRealTime;
});
