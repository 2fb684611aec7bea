// Opens a Sealpost copy with Node.js 20 or later, and nothing else. README.txt describes the format.
//
//   node read-copy.mjs COPY OUT
//
// COPY is the ZIP file, or the folder that it was unpacked into. The decrypted files go into the folder OUT.
// It asks for the passphrase, the 24 recovery words, or the 12 words of a slip.
import { createDecipheriv, createHash, createHmac } from 'node:crypto';
import fs from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { pipeline, Readable } from 'node:stream';
import { fileURLToPath } from 'node:url';
import { createInflateRaw } from 'node:zlib';
import { wordlist } from '@scure/bip39/wordlists/english.js';

const fail = (message) => {
  throw new Error(message);
};

// Argon2id (RFC 9106) and its BLAKE2b (RFC 7693). Node 20 has neither in the form that is needed.

const le32 = (n) => Buffer.from([n, n >> 8, n >> 16, n >> 24]);
const wordsOf = (bytes) =>
  BigUint64Array.from({ length: bytes.length / 8 }, (_, i) => bytes.readBigUInt64LE(8 * i));
const bytesOf = (words) =>
  Buffer.from(Array.from(words, (word) => word.toString(16).padStart(16, '0')).join(''), 'hex').swap64();
const digits = (text) => Array.from(text, (digit) => parseInt(digit, 16));
const IV = wordsOf(
  Buffer.from(
    '6a09e667f3bcc908bb67ae8584caa73b3c6ef372fe94f82ba54ff53a5f1d36f1510e527fade682d19b05688c2b3e6c1f1f83d9abfb41bd6b5be0cd19137e2179',
    'hex',
  ).swap64(),
);
const SIGMA = `0123456789abcdef ea489fd61c02b753 b8c052fdae367194 7931dcbe265a40f8 905724afe1bc683d
  2c6a0b834d75fe19 c51fed4a0763928b db7ec13950f4862a 6fe9b308c2d714a5 a2847615fb9e3cd0`
  .split(/\s+/)
  .map(digits);
// Each four are mixed together: the columns of a square of 16 words, then its diagonals.
const FOURS = digits('048c159d26ae37bf05af16bc278d349e');

function blake2b(input, length) {
  const h = IV.slice();
  h[0] ^= BigInt(0x01010000 + length);
  for (let at = 0; at < input.length; at += 128) {
    const m = wordsOf(Buffer.concat([input.subarray(at, at + 128)], 128));
    const v = BigUint64Array.of(...h, ...IV);
    v[12] ^= BigInt(Math.min(at + 128, input.length));
    if (at + 128 >= input.length) v[14] = ~v[14];
    const turn = (x, y, bits) => (v[x] = ((v[x] ^ v[y]) >> bits) | ((v[x] ^ v[y]) << (64n - bits)));
    for (let step = 0; step < 12 * 16; step++) {
      const [a, b, c, d] = FOURS.slice(4 * ((step >> 1) % 8));
      v[a] += v[b] + m[SIGMA[(step >> 4) % 10][step % 16]];
      turn(d, a, step % 2 ? 16n : 32n);
      v[c] += v[d];
      turn(b, c, step % 2 ? 63n : 24n);
    }
    for (let i = 0; i < 8; i++) h[i] ^= v[i] ^ v[i + 8];
  }
  return bytesOf(h).subarray(0, length);
}

function longHash(input, length) {
  let hash = blake2b(Buffer.concat([le32(length), input]), Math.min(length, 64));
  const halves = [];
  for (; length > 64; length -= 32, hash = blake2b(hash, 64)) halves.push(hash.subarray(0, 32));
  return Buffer.concat([...halves, hash]);
}

// A block is 128 words of 64 bits. BigInt would take a minute over them, so each is two halves, the low one first.
const v = new Uint32Array(256);
const zeros = () => new Uint32Array(256);
const eight = [0, 1, 2, 3, 4, 5, 6, 7];
// Where the words lie that are mixed, four at a time: in the block's eight rows, then in its eight columns.
const ORDER = Uint8Array.from([
  ...eight.flatMap((row) => FOURS.map((i) => 32 * row + 2 * i)),
  ...eight.flatMap((column) => FOURS.map((i) => 4 * column + 32 * (i >> 1) + 2 * (i & 1))),
]);
const highHalf = (x, y) => Math.round((x * y - (Math.imul(x, y) >>> 0)) / 2 ** 32);

/** Adds word `b` and twice the product of the low halves to `a`, then XORs `a` into `d` and rotates that right. */
function mix(a, b, d, bits) {
  const sum = v[a] + v[b] + 2 * (Math.imul(v[a], v[b]) >>> 0);
  v[a + 1] += v[b + 1] + 2 * highHalf(v[a], v[b]) + Math.floor(sum / 2 ** 32);
  v[a] = sum;
  const swap = bits >> 5;
  const low = v[d + swap] ^ v[a + swap];
  const high = v[d + 1 - swap] ^ v[a + 1 - swap];
  v[d] = bits === 32 ? low : (low >>> bits) | (high << -bits);
  v[d + 1] = bits === 32 ? high : (high >>> bits) | (low << -bits);
}

/** XORs the compression of blocks `x` and `y` into block `out`. */
function compress(x, y, out) {
  for (let i = 0; i < 256; i++) out[i] ^= v[i] = x[i] ^ y[i];
  for (let i = 0; i < ORDER.length; i += 4) {
    mix(ORDER[i], ORDER[i + 1], ORDER[i + 3], 32);
    mix(ORDER[i + 2], ORDER[i + 3], ORDER[i + 1], 24);
    mix(ORDER[i], ORDER[i + 1], ORDER[i + 3], 16);
    mix(ORDER[i + 2], ORDER[i + 3], ORDER[i + 1], 63);
  }
  for (let i = 0; i < 256; i++) out[i] ^= v[i];
  return out;
}

/** Gives 32 bytes. Sealpost uses no `secret` or `data`, but the RFC's test vector does. */
export function argon2id(
  password,
  salt,
  { memoryKiB, iterations, parallelism: lanes },
  secret = [],
  data = [],
) {
  const inputs = [password, salt, secret, data].flatMap((input) => [le32(input.length), Buffer.from(input)]);
  const seed = blake2b(
    Buffer.concat([...[lanes, 32, memoryKiB, iterations, 0x13, 2].map(le32), ...inputs]),
    64,
  );
  const segment = Math.floor(memoryKiB / (4 * lanes));
  const columns = 4 * segment;
  const memory = new ArrayBuffer(1024 * columns * lanes);
  const block = (lane, column) => new Uint32Array(memory, 1024 * (lane * columns + (column % columns)), 256);

  for (let slice = 0; slice < 4 * iterations; slice++) {
    for (let lane = 0; lane < lanes; lane++) {
      let addresses;
      for (let i = 0; i < segment; i++) {
        const column = (slice % 4) * segment + i;
        if (slice < 2 && i % 128 === 0) {
          const input = zeros();
          [0, lane, slice, columns * lanes, iterations, 2, i / 128 + 1].forEach(
            (n, word) => (input[2 * word] = n),
          );
          addresses = compress(zeros(), compress(zeros(), input, zeros()), zeros());
        }
        if (slice === 0 && i < 2) {
          const first = longHash(Buffer.concat([seed, le32(i), le32(lane)]), 1024);
          block(lane, i).set(zeros().map((_, half) => first.readUInt32LE(4 * half)));
          continue;
        }
        const previous = block(lane, column + columns - 1);
        const random = slice < 2 ? addresses.subarray(2 * (i % 128)) : previous;
        const from = slice === 0 ? lane : random[1] % lanes;
        const area = Math.min(slice, 3) * segment + (from === lane ? i - 1 : i === 0 ? -1 : 0);
        const back = highHalf(area, highHalf(random[0], random[0]));
        const start = slice < 4 ? 0 : ((slice + 1) % 4) * segment;
        compress(previous, block(from, start + area - 1 - back), block(lane, column));
      }
    }
  }
  const last = zeros();
  for (let lane = 0; lane < lanes; lane++) block(lane, columns - 1).forEach((half, i) => (last[i] ^= half));
  return longHash(Buffer.concat(Array.from(last, le32)), 32);
}

// Finding the files, in a ZIP or in a folder. Their names are looked up, and never used as paths.

const lastPart = (path) => path.replace(/^.*[/\\]/s, '').toLowerCase();

function filesInFolder(folder) {
  const paths = fs.readdirSync(folder, { recursive: true }).map((path) => join(folder, path));
  return paths.map((path) => ({ name: lastPart(path), read: () => fs.createReadStream(path) }));
}

function filesInZip(path) {
  const { size } = fs.statSync(path);
  const zip = fs.openSync(path);
  function bytesAt(offset, length) {
    const bytes = Buffer.alloc(length);
    fs.readSync(zip, bytes, 0, length, offset);
    return bytes;
  }
  function fileAt(offset, listedLength) {
    const header = bytesAt(offset, 30);
    const [method, nameLength] = [header.readUInt16LE(8), header.readUInt16LE(26)];
    const start = offset + 30 + nameLength + header.readUInt16LE(28);
    const end = start + (listedLength ?? header.readUInt32LE(18));
    function read() {
      if (header[6] & 1 || (method !== 0 && method !== 8))
        fail('The ZIP was packed again in a way that this cannot read. Unpack it, and give its folder.');
      const stored = end > start ? fs.createReadStream(path, { start, end: end - 1 }) : Readable.from([]);
      return method === 0 ? stored : pipeline(stored, createInflateRaw(), () => {});
    }
    return { name: lastPart(bytesAt(offset + 30, nameLength).toString()), end, read };
  }

  const files = [];
  const tail = bytesAt(Math.max(0, size - 70_000), Math.min(size, 70_000));
  const [end, end64] = ['PK\x05\x06', 'PK\x06\x06'].map((mark) => tail.lastIndexOf(mark, -22));
  let at = end < 0 ? size : tail.readUInt32LE(end + 16);
  if (at === 0xffffffff && end64 >= 0) at = Number(tail.readBigUInt64LE(end64 + 48));
  for (let entry; (entry = bytesAt(at, 46)).readUInt32LE() === 0x02014b50;) {
    const [name, extra, comment] = [28, 30, 32].map((field) => entry.readUInt16LE(field));
    // A field that is too small for its number sends us to the ZIP64 record, which has those numbers in this order.
    let wide = bytesAt(at + 46 + name, extra);
    while (wide.length > 4 && wide.readUInt16LE() !== 1) wide = wide.subarray(4 + wide.readUInt16LE(2));
    let next = -4;
    const [, length, offset] = [24, 20, 42]
      .map((field) => entry.readUInt32LE(field))
      .map((value) => (value === 0xffffffff ? Number(wide.readBigUInt64LE((next += 8))) : value));
    files.push(fileAt(offset, length));
    at += 46 + name + extra + comment;
  }
  if (files.length > 0) return files;

  // The list at the end is gone, so go from one file's header to the next.
  for (at = 0; bytesAt(at, 4).readUInt32LE() === 0x04034b50; at = files.at(-1).end) files.push(fileAt(at));
  if (files.length > 0)
    console.error('This copy is cut short. Whatever comes whole before the cut can still be read.');
  return files;
}

const sha256 = (bytes) => createHash('sha256').update(bytes).digest();

async function readManifest(files) {
  const found = files.filter(({ name }) => name === 'contents.json' || name === 'spare-contents.json');
  if (found.length === 0) fail('This is not a Sealpost copy: it has no contents.json.');
  const manifests = new Map();
  let problem = 'This copy’s list of contents is damaged, so nothing in it can be opened.';
  for (const file of found) {
    try {
      const pieces = [];
      let length = 0;
      for await (const piece of file.read()) {
        if ((length += piece.length) > 128 * 2 ** 20)
          fail('This holds far more than any Sealpost copy does.');
        pieces.push(piece);
      }
      const { version, checksum, copy } = JSON.parse(new TextDecoder().decode(Buffer.concat(pieces)));
      if (version > 1) fail('This copy was made by a newer Sealpost. Use the reader that is inside it.');
      if (checksum === sha256(JSON.stringify(copy)).toString('base64url')) manifests.set(copy.id, copy);
    } catch (error) {
      if (error.name === 'Error' && !error.code) problem = error.message;
    }
  }
  if (manifests.size > 1)
    fail('There is more than one copy here. Give one ZIP file, or the folder of just one.');
  return [...manifests.values()][0] ?? fail(problem);
}

// Sealpost's keys, records and files.

const label = (...parts) => ['sealpost', 1, ...parts].join('/');
const extract = (salt, key) => createHmac('sha256', salt).update(key).digest();
const derive = (key, ...parts) => extract(key, `${label(...parts)}\x01`);

/** Undefined if the key is wrong or the bytes are damaged. */
function gcm(key, nonce, sealed, associated = '') {
  try {
    const cipher = createDecipheriv('aes-256-gcm', key, nonce, { authTagLength: 16 });
    cipher.setAAD(Buffer.from(associated)).setAuthTag(sealed.subarray(-16));
    return Buffer.concat([cipher.update(sealed.subarray(0, -16)), cipher.final()]);
  } catch {
    return undefined;
  }
}

function unseal(key, purpose, id, text) {
  const bytes = Buffer.from(text, 'base64url');
  return gcm(derive(key, purpose), bytes.subarray(1, 13), bytes.subarray(13), label(purpose, id));
}

const record = (...what) => JSON.parse(unseal(...what) ?? fail('It is damaged in the copy.'));

async function* openFile(item, sealed) {
  const CHUNK = 262_144 + 16;
  let held = Buffer.alloc(0);
  let [key, index, length] = [undefined, 0, 0];
  function open(chunk, isLast) {
    const nonce = Buffer.alloc(12);
    nonce.writeUInt32BE(index++, 7);
    nonce[11] = Number(isLast);
    return gcm(key, nonce, chunk) ?? fail('It is damaged in the copy.');
  }
  for await (const piece of sealed) {
    held = Buffer.concat([held, piece]);
    length += piece.length;
    if (!key && held.length >= 40) {
      key = derive(extract(held.subarray(0, 40), item.key), 'file', item.id, item.versionId);
      held = held.subarray(40);
    }
    for (; held.length > CHUNK; held = held.subarray(CHUNK)) yield open(held.subarray(0, CHUNK), false);
  }
  if (length < item.sizeBytes) fail('The copy is cut short, and ends before it does.');
  yield open(held, true);
}

/** The bytes that these BIP-39 words stand for, or a sentence that says what is wrong with them. */
function fromWords(typed, count) {
  const words =
    typed
      .normalize('NFKC')
      .toLowerCase()
      .match(/\p{L}+/gu) ?? [];
  if (words.length !== count) return `There should be ${count} words, and this has ${words.length}.`;
  const misspelt = words.findIndex((word) => !wordlist.includes(word));
  if (misspelt >= 0) return `Word ${misspelt + 1} is not spelt correctly.`;
  const bits = words.map((word) => wordlist.indexOf(word).toString(2).padStart(11, '0')).join('');
  const bytes = Buffer.from(
    bits
      .match(/.{8}/g)
      .slice(0, (count * 4) / 3)
      .map((byte) => parseInt(byte, 2)),
  );
  const isRight = parseInt(bits.slice(8 * bytes.length), 2) === sha256(bytes)[0] >> (8 - count / 3);
  return isRight ? bytes : 'One of the words is wrong or out of order.';
}

function passphraseKey(typed, { kdfSalt, kdfParams }) {
  if (kdfParams.memoryKiB > 2 ** 20 || kdfParams.iterations > 16)
    fail('This copy asks for more work than any Sealpost does.');
  const plain = { "'": /[‘’‚‛‹›ʼ]/g, '"': /[“”„‟«»]/g, '--': /—/g, '-': /[‐‒–−]/g };
  const passphrase = Object.entries(plain).reduce(
    (text, [to, from]) => text.replace(from, to),
    typed.normalize('NFKC'),
  );
  return argon2id(Buffer.from(passphrase.trim()), Buffer.from(kdfSalt, 'base64url'), kdfParams);
}

function openVault({ id, accountId, keys, encContents }, typed) {
  const recoveryKey = fromWords(typed, 24);
  const masterKey =
    (Buffer.isBuffer(recoveryKey) &&
      unseal(recoveryKey, 'recovery-master-key', accountId, keys.recoveryWrappedMasterKey)) ||
    unseal(passphraseKey(typed, keys), 'master-key', accountId, keys.wrappedMasterKey) ||
    fail('That is neither the passphrase nor the recovery words that the vault had when this copy was made.');
  const { items, leftOut, overview } = record(masterKey, 'vault-copy', id, encContents);
  for (const { title } of leftOut) console.error(`Left out when the copy was made: ${JSON.stringify(title)}`);
  const withKey = (item) => ({ ...item, key: unseal(masterKey, 'item-key', item.id, item.wrappedItemKey) });
  return { items: items.map(withKey), words: { title: 'People and packages', text: overview } };
}

function openSend({ id, items, encSends }, typed) {
  const slip = fromWords(typed, 12);
  if (!Buffer.isBuffer(slip)) fail(slip);
  const key = extract(label('send-key', id), slip);
  const mine =
    encSends.find((encSend) => unseal(key, 'send', id, encSend)) ??
    fail('These words open nothing in this copy.');
  const send = record(key, 'send', id, mine);
  const withKey = ({ id, key }) => ({
    ...items.find((item) => item.id === id),
    key: Buffer.from(key, 'base64url'),
  });
  return {
    items: send.items.map(withKey),
    words: { title: `A note from ${send.senderName}`, text: send.note },
  };
}

// Saving.

/** A name with no path in it, that every system takes, and that no file in the folder has yet. */
function freeName(folder, wanted) {
  const safe = wanted
    .replace(/[\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[\p{Cc}/\\:*?"<>|]/gu, '_')
    .replace(/^\s+|[\s.]+$/g, '')
    .replace(/^(?=(con|prn|aux|nul|com\d|lpt\d)(\.|$))/i, '_');
  const [, whole, extension = ''] = /^(.+?)(\.[^.\s]{1,10})?$/s.exec(safe || 'file');
  const stem = new TextDecoder().decode(Buffer.from(whole).subarray(0, 200), { stream: true });
  for (let count = 1; ; count++) {
    const name = `${stem}${count > 1 ? ` (${count})` : ''}${extension}`;
    if (!fs.existsSync(join(folder, name))) return name;
  }
}

/** The file gets its name only once all of it has been checked. */
async function save(folder, wanted, pieces) {
  const unfinished = join(folder, freeName(folder, 'sealpost.unfinished'));
  try {
    await fs.promises.writeFile(unfinished, pieces, { mode: 0o600 });
    const name = freeName(folder, wanted);
    fs.renameSync(unfinished, join(folder, name));
    console.log(name);
  } finally {
    fs.rmSync(unfinished, { force: true });
  }
}

async function ask(question) {
  process.stderr.write(question);
  // With no output of its own, this does not show what is typed.
  const lines = createInterface({ input: process.stdin, terminal: process.stdin.isTTY });
  const typed = [];
  for await (const line of lines) if (typed.push(line) && process.stdin.isTTY) break;
  lines.close();
  process.stderr.write('\n');
  return typed.join('\n');
}

async function main(path, folder) {
  if (!folder)
    fail(
      'Use it so: node read-copy.mjs COPY OUT\nCOPY is the ZIP file or its folder. The files go into the folder OUT.',
    );
  const files = fs.statSync(path).isDirectory() ? filesInFolder(path) : filesInZip(path);
  const manifest = await readManifest(files);
  const { items, words } =
    manifest.kind === 'vault'
      ? openVault(manifest, await ask('Passphrase, or the 24 recovery words: '))
      : openSend(manifest, await ask('The 12 words on the slip: '));
  fs.mkdirSync(folder, { recursive: true });
  const byName = new Map(files.map((file) => [file.name, file]));
  for (const item of items) {
    let title = item.id;
    try {
      title = record(item.key, 'item-title', item.id, item.encTitle);
      const { fileName } = record(item.key, 'item-meta', item.id, item.encMeta);
      const file = byName.get(`${item.versionId}.sealed`) ?? fail('Its file is missing from the copy.');
      const name = item.type === 'message' ? `${title}.txt` : fileName.split(/[/\\]/).pop() || title;
      await save(folder, name, openFile(item, file.read()));
    } catch (error) {
      const why = error.code?.startsWith('Z_') ? 'It is damaged in the copy.' : error.message;
      console.error(`Not saved: ${JSON.stringify(title)}. ${why}`);
      process.exitCode = 1;
    }
  }
  if (words.text) await save(folder, `${words.title}.txt`, words.text);
}

if (fs.realpathSync(process.argv[1]) === fileURLToPath(import.meta.url)) {
  // Not awaited, so that it begins only once this whole file has been read.
  setImmediate(() =>
    main(...process.argv.slice(2)).catch((error) => {
      console.error(error.message);
      process.exitCode = 1;
    }),
  );
}
