import type { TrustedVisit } from '@sealpost/client/roles';
import type { TrustedPage } from '@sealpost/contract/trusted';

/** What each role's part of the page is given. */
export interface SectionProps {
  visit: TrustedVisit;
  pass: string;
  page: TrustedPage;
}
