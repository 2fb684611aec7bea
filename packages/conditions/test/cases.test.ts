// The expected moments in cases.json and family-cases.json come from Python's zoneinfo (2026f) and dateutil.
import { execFileSync } from 'node:child_process';
import { expect, test } from 'vitest';
import { allOf, anyOf } from '../src';
import { death, every, on, said, to, turns } from './family';
import { bundle, hasHermes, runOnHermes } from './hermes';
import { cases } from './run-cases';

const allPass = { ran: cases.length, failed: [] };

test.each([
  ['UTC', 0],
  ['America/New_York', 300],
  ['Australia/Lord_Howe', -660],
])('every case passes on a machine in %s', async (TZ, januaryOffset) => {
  const script = await bundle(
    `import { runCases } from './run-cases';
     console.log(JSON.stringify([new Date('2027-01-10').getTimezoneOffset(), runCases()]));`,
    import.meta.dirname,
  );
  const printed = execFileSync(process.execPath, { input: script, env: { TZ }, encoding: 'utf8' });
  expect(JSON.parse(printed)).toEqual([januaryOffset, allPass]);
});

test.runIf(hasHermes)('every case passes on Hermes, which also words a tree alike', async () => {
  const tree = anyOf(
    on('2030-03-12', '00:00', 'Australia/Sydney'),
    allOf(turns('leo', 18), death(), every('weekly', '2027-02-01')),
  );
  const script = await bundle(
    `import { runCases } from './run-cases';
     import { said, to } from './family';
     print(JSON.stringify([runCases(), said(${JSON.stringify(tree)}, to('leo'))]));`,
    import.meta.dirname,
  );
  expect(await runOnHermes(script)).toEqual([allPass, said(tree, to('leo'))]);
});
