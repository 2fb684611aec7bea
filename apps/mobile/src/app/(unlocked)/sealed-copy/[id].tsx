import { unlockedRoute } from '@/components/navigation/unlockedRoute';

export default unlockedRoute('SealedCopyRoute');
