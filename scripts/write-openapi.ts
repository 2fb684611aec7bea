import { writeFileSync } from 'node:fs';
import { openApiDocument } from './openapi';

writeFileSync(new URL('../docs/openapi.json', import.meta.url), JSON.stringify(openApiDocument()));
