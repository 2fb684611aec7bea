// Bundled on its own, as the script of the thread that talks to the mail server.
import Tinypool from 'tinypool';
import { smtpMailer } from './smtp';

export default smtpMailer(...(Tinypool.workerData as Parameters<typeof smtpMailer>)).send;
