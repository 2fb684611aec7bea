export { Wizard as default } from '@/components/packages/wizard/Wizard';
