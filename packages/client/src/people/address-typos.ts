import distance from 'damerau-levenshtein';

/** Commonest first, so that a slip between two of them suggests the likelier. */
const COMMON_DOMAINS = [
  'gmail.com',
  'googlemail.com',
  'outlook.com',
  'hotmail.com',
  'hotmail.co.uk',
  'yahoo.com',
  'yahoo.co.uk',
  'yahoo.co.in',
  'icloud.com',
  'live.com',
  'aol.com',
  'protonmail.com',
  'proton.me',
  'comcast.net',
  'btinternet.com',
  'rediffmail.com',
  'bigpond.com',
];

/** Real mail services that are one slip from a common one. */
const LOOKALIKES = ['mail.com', 'email.com', 'ymail.com', 'yahoo.co.id', 'yahoo.co.il'];

/** The address that was probably meant, if its domain is one slip of the finger from a common one. */
export function likelyMeant(address: string): string | undefined {
  const [mailbox, domain = ''] = address.split('@');
  if (COMMON_DOMAINS.includes(domain) || LOOKALIKES.includes(domain)) return undefined;
  const meant = COMMON_DOMAINS.find((common) => distance(domain, common).steps === 1);
  return meant && `${mailbox}@${meant}`;
}
