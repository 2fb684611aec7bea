import './src/security/runtime';
import 'expo-router/entry';
import { mapYielding } from '@sealpost/client';
import { ctx as screens } from 'expo-router/_ctx';

// The router runs a screen's code on the tap that first opens it. This does so earlier, while the passphrase is typed.
setTimeout(() => void mapYielding(screens.keys(), (name) => screens(name)), 1000);
