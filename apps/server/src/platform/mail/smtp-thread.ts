// Bundled on its own, as the script of the thread that threaded.ts starts.
import Tinypool from 'tinypool';
import { smtpMailer } from './smtp';

const mailer = smtpMailer(...(Tinypool.workerData as Parameters<typeof smtpMailer>));

export const { isReachable } = mailer;
export default mailer.send;
