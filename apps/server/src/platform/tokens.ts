import { createHash, randomBytes } from 'node:crypto';

/** 160 random bits. Hex has no punctuation for a mail program to leave off the end of a link. */
export const newToken = () => randomBytes(20).toString('hex');

/** What the database holds in place of a token. A fast hash is enough, because tokens cannot be guessed. */
export const hashToken = (token: string) => createHash('sha256').update(token).digest('base64url');
