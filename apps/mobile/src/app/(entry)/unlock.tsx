export { Unlock as default } from '@/components/entry/Unlock';
