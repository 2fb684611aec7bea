import { codeSchema, linkRoutes, Refusal, type Renewal } from '@sealpost/contract/links';
import {
  openLinkName,
  openRecord,
  parseKeyCard,
  SealingError,
  unwrapPackageKey,
  type Key,
} from '@sealpost/sealing';
import * as z from 'zod';
import { createApi } from '../http/api';
import { checked } from '../typed-input';
import { openItems, type DeliveredItem } from './delivered-items';
import { readDeliveryLink } from './link-text';

/** The link's secret is missing, cut or not this delivery's. Known before any code is sent. */
export class IncompleteLink extends Error {
  override readonly name = 'IncompleteLink';

  constructor() {
    super('This link is incomplete, so this page cannot decrypt the package.');
  }
}

export interface OpenDelivery {
  note: string;
  items: DeliveredItem[];
}

export type Delivery = Awaited<ReturnType<typeof visitDelivery>>;

function locate(link: string) {
  const found = readDeliveryLink(link);
  if (!found) throw new Refusal('link_invalid');
  return { ...found, baseUrl: new URL(link).origin };
}

function namesOf(secret: Key, { packageId, encName }: { packageId: string; encName: string }) {
  try {
    return openLinkName(secret, packageId, encName);
  } catch (error) {
    throw error instanceof SealingError && error.fault === 'cannot-open' ? new IncompleteLink() : error;
  }
}

/** Follows the link from a delivery's email. This alone changes nothing on the server. */
export async function visitDelivery(link: string) {
  const { baseUrl, token, secret } = locate(link);
  const api = createApi({ baseUrl });
  const params = { token };
  const summary = await api.call(linkRoutes.getLink, { params });
  if (!secret) throw new IncompleteLink();
  const { name, knownAs } = namesOf(secret, summary);

  return {
    ...summary,
    packageName: name,
    /** The sender, as this recipient knows them. */
    from: knownAs ?? summary.senderName,
    requestCode: () => api.call(linkRoutes.requestLinkCode, { params }),

    /** Gives the pass that `open` takes. */
    async enterCode(typed: string): Promise<string> {
      const body = { code: checked(codeSchema, typed) };
      return (await api.call(linkRoutes.enterLinkCode, { params, body })).pass;
    },

    async open(pass: string, keyCardWords = ''): Promise<OpenDelivery> {
      const card = summary.keyCard ? parseKeyCard(keyCardWords) : undefined;
      const admitted = createApi({ baseUrl, token: pass });
      const contents = await admitted.call(linkRoutes.getLinkContents, { params });
      const packageKey = unwrapPackageKey(secret, summary.packageId, contents.wrappedPackageKey, card);
      const note = openRecord(packageKey, 'package-note', summary.packageId, contents.encNote, z.string());
      const items = await openItems(admitted, token, packageKey, contents.items);
      // If this is lost, a reminder comes that was not needed. That must not keep anyone from reading.
      await admitted.call(linkRoutes.markLinkOpened, { params }).catch(() => undefined);
      return { note, items };
    },
  };
}

/** Asks for a new link in place of an expired one. */
export async function renewDelivery(link: string): Promise<Renewal> {
  const { baseUrl, token } = locate(link);
  return createApi({ baseUrl }).call(linkRoutes.renewLink, { params: { token } });
}
