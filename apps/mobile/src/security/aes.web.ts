export { webCryptoAes as aes } from '@sealpost/sealing';
