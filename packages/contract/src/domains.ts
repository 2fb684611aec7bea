// An address is stored, compared and mailed with its domain in ASCII (RFC 5890), so that `müller.example` and
// `xn--mller-kva.example` are one mailbox. Phones have no IDNA of their own, and its tables are too large for a page.
import punycode from 'punycode/punycode.js';

/** UTS 46 drops these from a domain: the soft hyphen, the grapheme joiner and variation selectors. */
const IGNORED = /\u00AD|\u034F|[\uFE00-\uFE0F]/g;
/** Letters, their marks and digits, and the few signs that RFC 5892 allows between them. */
const DOMAIN = /^[\p{L}\p{M}\p{Nd}.\u3002\u00B7\u30FB-]+$/u;

/** For a domain that is already in NFKC and lower case. What is no domain is given back as it is. */
export function asciiDomain(typed: string): string {
  const domain = typed.replace(IGNORED, '').normalize('NFC');
  return DOMAIN.test(domain) ? punycode.toASCII(domain) : typed;
}

/** A stored address as its owner writes it. Look-alike letters then look alike, so not for one that a stranger gave. */
export function readableAddress(address: string): string {
  try {
    return punycode.toUnicode(address);
  } catch {
    // Not everything that starts with xn-- decodes.
    return address;
  }
}
