import type { Delivery, DeliveryEvent, Mailing } from '@sealpost/contract';
import { deliveryLine, earlierVisits, standingOf } from './deliveryWords';

const AT = '2027-01-10T12:00:00.000Z';
const reader = { timeZone: 'UTC' };
const event = (kind: DeliveryEvent['kind']) => ({ kind, reason: null, firstAt: AT, lastAt: AT, times: 1 });
const mailing = (address: string, keyCard: boolean, ...kinds: DeliveryEvent['kind'][]) =>
  ({ address, keyCard, events: kinds.map(event) }) as Mailing;
const delivery = (fields: Partial<Delivery>) =>
  ({ address: 'ana@example.com', createdAt: AT, sentAt: AT, expiresAt: AT, ...fields }) as Delivery;

test('only what was decrypted is called opened', () => {
  const history = [mailing('ana@example.com', true, 'mailed', 'code_entered')];
  const stuck = delivery({ status: 'sent', codeEnteredAt: AT, history });
  expect(deliveryLine(stuck, reader)).toContain('it has not opened. They may not have their key card.');
  // As release 0.1.0 stored it.
  expect(standingOf(delivery({ status: 'opened', openedAt: AT, history }))).toBe('code_entered');
});

test('mail that is being tried again is not said to be on its way', () => {
  const retried = delivery({ status: 'pending', failReason: 'address_refused', history: [] });
  expect(deliveryLine(retried, reader)).toContain('ana@example.com was refused.');
});

test('an opening at an earlier address shows beside the present one', () => {
  const history = [
    mailing('wrong@example.com', false, 'opened'),
    mailing('ana@example.com', false, 'opened'),
  ];
  expect(earlierVisits(delivery({ status: 'opened', history }), reader)).toEqual([
    'It was opened by wrong@example.com on 10 January 2027, 12:00.',
  ]);
  expect(earlierVisits(delivery({ status: 'revoked', history }), reader)).toHaveLength(2);
});
