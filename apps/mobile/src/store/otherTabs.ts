import type { SignOutReason } from './session';

export type TabNews = { kind: 'locked' } | { kind: 'signed-out'; token: string; reason?: SignOutReason };

/** A phone runs the app once. */
export const otherTabs: { tell(news: TabNews): void; listen(listener: (news: TabNews) => void): void } = {
  tell: () => undefined,
  listen: () => undefined,
};
