import { expect, test } from 'vitest';
import { newId } from '.';
import { envelopeKeyId, generateCourierKey, loadCourierKey, sealEnvelope } from './envelopes';

const courier = await loadCourierKey(`${generateCourierKey()}\r\n`);
const binding = { packageId: newId(), recipientId: newId() };
const content = { address: "o'neil+vault@example.co.uk", secret: '1abc', name: 'ミア', greeting: '' };
const envelope = await sealEnvelope(courier.publicKey, binding, content);

test('the courier opens an envelope, which names its key', async () => {
  expect(await courier.open(binding, envelope)).toEqual(content);
  expect(envelopeKeyId(envelope)).toBe(courier.keyId);
});

test('an envelope moved to another package or recipient, or cut, stays shut', async () => {
  const shut = { fault: 'cannot-open' };
  await expect(courier.open({ ...binding, packageId: newId() }, envelope)).rejects.toMatchObject(shut);
  await expect(courier.open({ ...binding, recipientId: newId() }, envelope)).rejects.toMatchObject(shut);
  await expect(courier.open(binding, envelope.slice(0, 400))).rejects.toMatchObject(shut);
});

test('another courier says that the key is the wrong one', async () => {
  const other = await loadCourierKey(generateCourierKey());
  await expect(other.open(binding, envelope)).rejects.toMatchObject({ fault: 'wrong-courier-key' });
});

test('a cut key file is refused rather than read as a new key', async () => {
  await expect(loadCourierKey(generateCourierKey().slice(0, -3))).rejects.toThrow(
    'not a Sealpost courier key',
  );
});
