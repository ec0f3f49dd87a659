import { checkChromium, checkGo, checkPostgres } from './support/prerequisites.mjs';

checkGo();
checkChromium();
await checkPostgres();
