import { create } from 'zustand';

/** False from when the device loses its network, or a call goes unanswered, until either comes right. */
export const useConnection = create(() => ({ online: true }));
