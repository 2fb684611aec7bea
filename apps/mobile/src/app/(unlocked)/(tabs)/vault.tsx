export { VaultTab as default } from '@/components/items/VaultTab';
