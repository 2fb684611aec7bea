import type { Delivery } from '@sealpost/client/recipient';
import { day } from '../parts/wording';

/** The name is set apart by U+2068 and U+2069, so that one in Arabic cannot reorder the sentence. */
export const originOf = ({ senderName, preparedAt }: Delivery) =>
  `Sealed by \u2068${senderName}\u2069 on ${day(preparedAt)}`;
