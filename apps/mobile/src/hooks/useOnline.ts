import { useConnection } from '@/store/connection';

export const useOnline = () => useConnection((connection) => connection.online);
