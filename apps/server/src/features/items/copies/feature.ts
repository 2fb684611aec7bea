// A copy is ordered, and then downloaded by its ticket, as a browser's own download cannot bear a session's token.
import { MANIFEST_PIECE_BYTES, Refusal, routes } from '@sealpost/contract';
import { and, desc, eq, gt, inArray, lte, sql, type SQL } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Context } from '../../../platform/context';
import type { Feature } from '../../../platform/feature';
import type { BlobReply } from '../../../platform/http/blob-reply';
import { serve, type Call } from '../../../platform/http/serve';
import type { Session } from '../../../platform/http/session';
import { HOUR, later } from '../../../platform/time';
import { hashToken, newToken } from '../../../platform/tokens';
import { withOwner } from '../../accounts/owner-lock';
import { filesOfCopy } from './files';
import { copyOrders, manifestPieces, type CopyOrder } from './tables';
import { zipOf } from './zip-stream';

const ORDERS_PER_OWNER = 5;
const NOTE_EVERY_MS = 500;
/** No browser takes a download in more stretches than this. */
const MOST_STRETCHES = 100;

const ended = () => new Refusal('not_found', {}, 'This download has expired. Please make the copy again.');
const oldestUse = ({ clock }: Context) => later(clock.now(), -HOUR);
const live = (context: Context, which: SQL | undefined) =>
  and(which, gt(copyOrders.usedAt, oldestUse(context)));
const ofSession = ({ tokenHash }: Session, id: string) =>
  and(eq(copyOrders.id, id), eq(copyOrders.sessionHash, tokenHash));

function usable<Row extends Pick<CopyOrder, 'failure'>>([row]: Row[]): Row {
  if (!row) throw ended();
  if (row.failure) throw new Refusal(row.failure.code, {}, row.failure.message);
  return row;
}

const findOrder = async (context: Context, which: SQL | undefined) =>
  usable(await context.db.select().from(copyOrders).where(live(context, which)));

async function orderCopy(context: Context, { session, body }: Call<typeof routes.orderCopy>) {
  const { ownerId, tokenHash: sessionHash } = session;
  const files = await filesOfCopy(context, ownerId, body);
  const [id, ticket, now] = [randomUUID(), newToken(), context.clock.now()];
  const order = {
    id,
    ownerId,
    sessionHash,
    ticketHash: hashToken(ticket),
    files,
    createdAt: now,
    usedAt: now,
  };
  await withOwner(context, ownerId, async (tx) => {
    const surplus = tx
      .select({ id: copyOrders.id })
      .from(copyOrders)
      .where(eq(copyOrders.ownerId, ownerId))
      .orderBy(desc(copyOrders.usedAt))
      .offset(ORDERS_PER_OWNER - 1);
    await tx.delete(copyOrders).where(inArray(copyOrders.id, surplus));
    await tx.insert(copyOrders).values(order);
  });
  return { id, ticket, sizeBytes: zipOf(context, { ...order, checked: null }).sizeBytes };
}

async function putManifest(context: Context, call: Call<typeof routes.putCopyManifest>) {
  const { id: orderId, files } = await findOrder(context, ofSession(call.session, call.params.id));
  const { piece } = call.query;
  const received: Buffer[] = [];
  for await (const bytes of call.body) received.push(Buffer.from(bytes));
  const bytes = Buffer.concat(received);
  const left = (files[0]?.content.sizeBytes ?? 0) - piece * MANIFEST_PIECE_BYTES;
  if (left <= 0 || bytes.length !== Math.min(left, MANIFEST_PIECE_BYTES))
    throw new Refusal('invalid_request', {}, 'That piece does not fit the manifest that was ordered.');
  await context.db
    .insert(manifestPieces)
    .values({ orderId, piece, base64: bytes.toString('base64') })
    .onConflictDoNothing();
}

async function downloadCopy(context: Context, ticket: string): Promise<BlobReply> {
  const { db, clock } = context;
  const order = await findOrder(context, eq(copyOrders.ticketHash, hashToken(ticket)));
  const zip = zipOf(context, order);
  const thisOrder = eq(copyOrders.id, order.id);
  const noteSent = (start: number, end: number) =>
    db
      .update(copyOrders)
      .set({ sent: sql`sent + int8multirange(int8range(${start}, ${end}))`, usedAt: clock.now() })
      .where(and(thisOrder, sql`(select count(*) from unnest(sent)) < ${MOST_STRETCHES}`))
      .returning({ failure: copyOrders.failure });

  async function* read(start: number, end: number) {
    let [at, notedAt, isWhole] = [start, performance.now(), false];
    try {
      for await (const piece of zip.read(start, end)) {
        at += piece.length;
        yield piece;
        if (performance.now() - notedAt < NOTE_EVERY_MS) continue;
        // This is also how a download learns that it was stopped, through any process.
        usable(await noteSent(start, at));
        notedAt = performance.now();
      }
      isWhole = true;
    } catch (error) {
      if (error instanceof Refusal)
        await db.update(copyOrders).set({ failure: error.toJSON() }).where(thisOrder);
      throw error;
    } finally {
      // A browser may resume from anywhere in a piece that was broken off, so all of that counts but the range's end.
      await noteSent(start, isWhole ? end : Math.min(at, end - 1));
    }
  }
  return { sizeBytes: zip.sizeBytes, attachmentTag: order.id, read };
}

export const copiesFeature: Feature = {
  routes: [
    serve(routes.orderCopy, orderCopy),
    serve(routes.putCopyManifest, putManifest),
    serve(routes.downloadCopy, (context, { params }) => downloadCopy(context, params.ticket)),
    serve(routes.getCopyProgress, async (context, { session, params }) => {
      const sentBytes = sql`(select coalesce(sum(upper(one) - lower(one)), 0) from unnest(sent) one)`;
      return usable(
        await context.db
          .select({ sentBytes: sentBytes.mapWith(Number), failure: copyOrders.failure })
          .from(copyOrders)
          .where(live(context, ofSession(session, params.id))),
      );
    }),
    serve(routes.endCopy, async ({ db }, { session, params }) => {
      const gone = await db
        .delete(copyOrders)
        .where(ofSession(session, params.id))
        .returning({ id: copyOrders.id });
      if (gone.length === 0) throw ended();
    }),
  ],
  chores: [
    {
      name: 'forget-copy-orders',
      run: async (context) =>
        void (await context.db.delete(copyOrders).where(lte(copyOrders.usedAt, oldestUse(context)))),
    },
  ],
};
