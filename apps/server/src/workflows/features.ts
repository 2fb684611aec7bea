import { accountsFeature } from './accounts/feature';
import { deliveriesFeature } from './deliveries/feature';
import type { Feature } from '../platform/feature';
import { deletionProofsFeature } from '../features/accounts/deletion-proofs';
import { journalFeature } from '../platform/journal/journal';
import { copiesFeature } from '../features/items/copies/feature';
import { itemsFeature } from './items/feature';
import { movingFeature } from './moving/feature';
import { operationsFeature } from './operations/feature';
import { packagesFeature } from './packages/feature';
import { peopleFeature } from './people/feature';
import { verificationFeature } from '../features/verification/feature';
import { deputiesFeature } from './deputies/feature';
import { trustedFeature } from './trusted/feature';
import { checkInsFeature } from '../features/check-ins/feature';
import { eventsFeature } from '../features/events/feature';

export const features: Feature[] = [
  operationsFeature,
  journalFeature,
  accountsFeature,
  deletionProofsFeature,
  itemsFeature,
  copiesFeature,
  peopleFeature,
  packagesFeature,
  deliveriesFeature,
  verificationFeature,
  eventsFeature,
  checkInsFeature,
  deputiesFeature,
  trustedFeature,
  movingFeature,
];
