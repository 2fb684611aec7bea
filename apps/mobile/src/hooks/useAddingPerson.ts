import { useState } from 'react';
import { useAction } from './useAction';
import { useVault } from './useVault';

/** Whether the sheet for a new person is open. A full plan shows the upgrade prompt before anything is typed. */
export function useAddingPerson({ withNewChild = false } = {}) {
  const vault = useVault();
  const [visible, setVisible] = useState(false);
  const { run } = useAction(() => {
    if (withNewChild) vault.people.checkRoomForTwo();
    else vault.people.checkRoom();
    setVisible(true);
  });
  return { visible, open: () => void run(), close: () => setVisible(false) };
}
