// Bundled on its own, as the script of the thread that threaded.ts starts.
import Tinypool from 'tinypool';
import { smtpMailer } from './smtp';

export default smtpMailer(...(Tinypool.workerData as Parameters<typeof smtpMailer>)).send;
