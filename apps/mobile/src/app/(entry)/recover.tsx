export { Recover as default } from '@/components/entry/Recover';
