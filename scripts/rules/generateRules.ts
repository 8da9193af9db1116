import { writeFileSync } from 'node:fs';
import { buildRules, RULES_PATH } from './buildRules';

writeFileSync(RULES_PATH, buildRules());
console.log(`Wrote ${RULES_PATH}`);
