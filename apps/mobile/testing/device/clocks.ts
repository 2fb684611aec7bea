// The phone's wall clock.

const MINUTE = 60_000;
const realNow = Date.now;
let ahead = 0;

Date.now = () => realNow() + ahead;

export const clocks = {
  /** `performance.now` stands still meanwhile. */
  sleep: (minutes: number) => void (ahead += minutes * MINUTE),
  setBack: (minutes: number) => void (ahead -= minutes * MINUTE),
};

export const resetClocks = () => void (ahead = 0);
