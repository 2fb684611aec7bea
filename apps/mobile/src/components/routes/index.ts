// Every screen of an unlocked vault. The web app fetches these apart, so that Welcome and Unlock come sooner.
export { ActivityList } from '@/components/deliveries/ActivityList';
export { BringIn } from '@/components/moving/BringIn';
export { Upcoming } from '@/components/packages/list/Upcoming';
export { Wizard } from '@/components/packages/wizard/Wizard';
export { RollbackReview } from '@/components/rollback/RollbackReview';
export { Settings } from '@/components/settings/Settings';
export * from './frame';
export * from './items';
export * from './packages';
export * from './people';
export * from './tabs';
