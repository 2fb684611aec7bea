export { SignIn as default } from '@/components/entry/SignIn';
