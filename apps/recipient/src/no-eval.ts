import * as z from 'zod';

// zod tries `new Function` as soon as a schema is made, which the pages' content security policy reports.
z.config({ jitless: true });
