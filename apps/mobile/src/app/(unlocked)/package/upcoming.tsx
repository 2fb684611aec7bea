export { Upcoming as default } from '@/components/packages/list/Upcoming';
