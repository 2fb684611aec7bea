import type { otherTabs as phoneTabs } from './otherTabs';

const channel = new BroadcastChannel('sealpost.session');

export const otherTabs: typeof phoneTabs = {
  tell: (news) => channel.postMessage(news),
  listen: (listener) => channel.addEventListener('message', ({ data }) => listener(data)),
};
