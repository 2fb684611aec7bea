/** "0:07", or "72:40" after more than an hour. */
export function formatClock(seconds: number) {
  const whole = Math.floor(seconds) || 0;
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}
