export { ActivityList as default } from '@/components/deliveries/ActivityList';
