// Import this first in a Node script that loads app services: expo-crypto needs a native or browser runtime.
import nodeCrypto from 'node:crypto';

require.cache[require.resolve('expo-crypto')] = { exports: nodeCrypto, loaded: true } as NodeJS.Module;
