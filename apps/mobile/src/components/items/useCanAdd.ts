import { reportFailure, toast } from '@/components/kit';
import { useVault } from '@/hooks/useVault';
import { pageProblem } from '@/services/items/pageProblem';
import { uploads } from '@/store/items/uploads';

/** Gives a check to make before anything is typed or picked. If no item can be added, it tells the owner why. */
export function useCanAdd() {
  const vault = useVault();
  return () => {
    const lack = uploads.lackOfRoomFor(vault.contents, [0]);
    if (pageProblem) toast.error(pageProblem);
    else if (lack) reportFailure(lack);
    return !pageProblem && !lack;
  };
}
