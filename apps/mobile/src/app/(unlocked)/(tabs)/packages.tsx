export { PackageList as default } from '@/components/packages/list/PackageList';
