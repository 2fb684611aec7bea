import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { expect, test } from 'vitest';
import { LETTER_AND_PHOTO, newInstallation, root, sendLetterAndPhoto } from '../support/installation';
import { mustRun, scratchFolder } from '../support/programs';
import { hostingStory } from './hosting-story';

// As in a user's own shell, with none of what `npm run` tells its scripts about this checkout.
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^(npm_(?!config_(registry|userconfig))|INIT_CWD|NODE_ENV|VITEST)/.test(name),
  ),
);

async function tarball(folder) {
  await mustRun('npm', ['pack', '--pack-destination', folder], { cwd: root, env });
  return join(
    folder,
    readdirSync(folder).find((name) => name.endsWith('.tgz')),
  );
}

async function expectPageWithItsScripts(url) {
  const page = await (await fetch(url, { headers: { accept: 'text/html' } })).text();
  const scripts = [...page.matchAll(/<script[^>]* src="([^"]+)"/g)].map(([, path]) => new URL(path, url));
  expect(scripts).not.toEqual([]);
  const texts = await Promise.all(scripts.map(async (script) => (await fetch(script)).text()));
  const fonts = [...texts.join().matchAll(/"(\/assets\/[^"]+\.ttf)"/g)].map(([, path]) => new URL(path, url));
  for (const file of [...scripts, ...fonts])
    expect((await fetch(file, { method: 'HEAD' })).status, file.href).toBe(200);
}

/** Gives the installed command. */
async function install(source, onTestFinished) {
  const folder = scratchFolder();
  onTestFinished(folder.remove);
  writeFileSync(join(folder.path, 'package.json'), '{}');
  await mustRun('npm', ['install', '--no-audit', await source(folder.path)], { cwd: folder.path, env });
  return join(folder.path, 'node_modules/.bin/sealpost');
}

async function expectBothPages(url, link) {
  await expectPageWithItsScripts(url);
  await expectPageWithItsScripts(link);
}

test.concurrent(
  'from the tarball, a relative sets it up, and a successor gets it back from the sheet',
  async ({ onTestFinished }) => {
    await hostingStory(await install(tarball, onTestFinished), onTestFinished, expectBothPages);
  },
);

test.concurrent(
  'installed from the last commit by git, `sealpost serve` does the main job',
  async ({ onTestFinished }) => {
    const site = await newInstallation({}, [
      await install(() => `git+${pathToFileURL(root)}`, onTestFinished),
    ]);
    onTestFinished(site.close);
    await site.serve();
    const address = await sendLetterAndPhoto(await site.newOwner());
    expect(await site.receive(address)).toMatchObject(LETTER_AND_PHOTO);
    await expectBothPages(site.url, await site.smtp.linkTo(address));
  },
);
