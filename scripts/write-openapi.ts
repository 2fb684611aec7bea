import { openApiDocument } from '@sealpost/server/http/openapi';
import { writeFileSync } from 'node:fs';

writeFileSync(new URL('../docs/openapi.json', import.meta.url), JSON.stringify(openApiDocument()));
