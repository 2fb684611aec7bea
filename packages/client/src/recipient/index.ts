export { Unreachable } from '../http/api';
export { distinctNames, savedNameOf } from '../items/file-names';
export type { DeliveredItem } from './delivered-items';
export { IncompleteLink, renewDelivery, visitDelivery, type Delivery, type OpenDelivery } from './delivery';
export { pathOfLink, readDeliveryLink } from './link-text';
