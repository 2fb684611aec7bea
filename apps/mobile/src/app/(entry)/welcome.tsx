export { Welcome as default } from '@/components/entry/Welcome';
