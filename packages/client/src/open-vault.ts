import { keyToText, openRecord, sealRecord } from '@sealpost/sealing';
import type * as z from 'zod';
import { accountActions } from './accounts/actions';
import { copyActions } from './copies/actions';
import { deliveryActions } from './deliveries/actions';
import { itemActions } from './items/actions';
import { thumbnailActions } from './items/thumbnails';
import { movingActions } from './moving/actions';
import { packageActions } from './packages/actions';
import { peopleActions } from './people/actions';
import { rollbackActions } from './vault/rollback/actions';
import type { VaultSession } from './vault/session';
import { deputyActions } from './deputies/actions';
import { eventActions } from './events/actions';

export type OpenVault = ReturnType<typeof openVault>;

/** An unlocked vault. Locking is letting go of this object. */
export function openVault(session: VaultSession) {
  const { masterKey } = session;
  return {
    get contents() {
      return session.contents;
    },
    /** The encrypted form of `contents`, to keep for offline use. */
    get sealedVault() {
      return session.sealedVault;
    },
    api: session.api,
    subscribe: session.subscribe,
    refresh: session.refresh,
    now: session.now,

    account: accountActions(session),
    items: itemActions(session),
    thumbnails: thumbnailActions(session),
    moving: movingActions(session),
    people: peopleActions(session),
    deputies: deputyActions(session),
    packages: packageActions(session),
    deliveries: deliveryActions(session),
    events: eventActions(session),
    copies: copyActions(session),
    rollback: rollbackActions(session),

    /** The master key, for the device's biometric store and nowhere else. */
    deviceKey: () => keyToText(masterKey),
    sealDraft: (name: string, draft: unknown) => sealRecord(masterKey, 'draft', name, draft),
    openDraft: <T>(name: string, sealed: string, schema: z.ZodType<T>) =>
      openRecord(masterKey, 'draft', name, sealed, schema),
  };
}
