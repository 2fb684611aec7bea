export { noIntake as intake } from '@sealpost/client';
