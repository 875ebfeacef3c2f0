import { expo } from './lib/expo.mjs';

expo(process.argv.slice(2));
