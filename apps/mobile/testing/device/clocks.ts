// The phone's two clocks.

const MINUTE = 60_000;
const realNow = Date.now;
const realSteadyNow = performance.now.bind(performance);
let ahead = 0;
let steadyAhead = 0;

Date.now = () => realNow() + ahead;
performance.now = () => realSteadyNow() + steadyAhead;

export const clocks = {
  /** `performance.now` stands still meanwhile. */
  sleep: (minutes: number) => void (ahead += minutes * MINUTE),
  run(minutes: number) {
    ahead += minutes * MINUTE;
    steadyAhead += minutes * MINUTE;
  },
  setBack: (minutes: number) => void (ahead -= minutes * MINUTE),
};

export const resetClocks = () => void (ahead = 0);
