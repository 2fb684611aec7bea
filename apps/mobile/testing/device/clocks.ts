// The phone's wall clock, and the native half of modules/running-time.

const MINUTE = 60_000;
const realNow = Date.now;
const ahead = { wall: 0, running: 0 };

Date.now = () => realNow() + ahead.wall;

export const RunningTime = { milliseconds: () => performance.now() + ahead.running };

export const clocks = {
  /** `performance.now` stands still meanwhile, as it does on both systems. */
  sleep(minutes: number) {
    ahead.wall += minutes * MINUTE;
    ahead.running += minutes * MINUTE;
  },
  setBack: (minutes: number) => void (ahead.wall -= minutes * MINUTE),
};

export const resetClocks = () => Object.assign(ahead, { wall: 0, running: 0 });
