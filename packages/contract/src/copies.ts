// A device writes a copy's manifest. The server puts the ZIP together around it, as it is downloaded.
import * as z from 'zod';
import { MAX_MANIFEST_BYTES } from './copy-files';
import { idSchema } from './fields';
import { MANIFEST_PIECE_BYTES, PLAN_LIMITS } from './limits';
import type { Route } from './route';

const byId = z.object({ id: idSchema });

export const copyRoutes = {
  orderCopy: {
    method: 'POST',
    path: '/copies',
    access: 'owner',
    summary:
      'Lay out a ZIP of these versions. It ends with the session, or after an hour without use. ' +
      'An account keeps the five that it used last.',
    body: z.object({
      versionIds: z.array(idSchema).max(PLAN_LIMITS.professional.items),
      manifest: z.object({ sizeBytes: z.int().min(1).max(MAX_MANIFEST_BYTES), crc32: z.uint32() }),
    }),
    response: z.object({ id: z.string(), ticket: z.string(), sizeBytes: z.number() }),
    addsData: true,
  },
  putCopyManifest: {
    method: 'PUT',
    path: '/copies/:id/manifest',
    access: 'owner',
    summary: 'One MiB of the manifest, or its remainder. `piece` counts from 0.',
    params: byId,
    query: z.object({ piece: z.coerce.number<number>().int().min(0) }),
    body: 'bytes',
    maxBodyBytes: MANIFEST_PIECE_BYTES,
    addsData: true,
  },
  downloadCopy: {
    method: 'GET',
    path: '/copies/zip/:ticket',
    access: 'public',
    summary: 'The ZIP, as an attachment. It breaks off at a file that is not whole. Takes a Range header.',
    params: z.object({ ticket: z.string() }),
    response: 'bytes',
  },
  getCopyProgress: {
    method: 'GET',
    path: '/copies/:id',
    access: 'signedIn',
    summary: 'How much of the ZIP has been sent. If it cannot be finished, the refusal says why.',
    params: byId,
    response: z.object({ sentBytes: z.number() }),
  },
  endCopy: {
    method: 'DELETE',
    path: '/copies/:id',
    access: 'signedIn',
    summary: 'End the ticket, and any download that is using it.',
    params: byId,
  },
} as const satisfies Record<string, Route>;
