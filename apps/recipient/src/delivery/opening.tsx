import type { Delivery } from '@sealpost/client/recipient';
import type { VNode } from 'preact';

/** Opens a delivery, and gives its page. That page's code is no part of the first screen's. */
export async function openedPage(delivery: Delivery, pass: string, keyCardWords?: string): Promise<VNode> {
  // First, so that a page which cannot be shown is not counted as opened.
  const { OpenedPackage } = await import('./OpenedPackage').catch(() => {
    throw new Error('Part of this page could not be loaded. Check your connection, then reload it.');
  });
  return <OpenedPackage delivery={delivery} {...await delivery.open(pass, keyCardWords)} />;
}
