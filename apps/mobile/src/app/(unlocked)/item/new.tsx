export { NewMessage as default } from '@/components/items/MessageEditor';
