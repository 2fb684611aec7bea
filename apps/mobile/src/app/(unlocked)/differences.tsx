export { RollbackReview as default } from '@/components/rollback/RollbackReview';
