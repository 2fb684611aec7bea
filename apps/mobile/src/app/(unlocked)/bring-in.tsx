export { BringIn as default } from '@/components/moving/BringIn';
