export { NewVault as default } from '@/components/entry/NewVault';
