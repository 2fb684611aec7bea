import type { Locator } from '@playwright/test';
import { allOf } from '@sealpost/conditions';
import { expect, signIn, test } from '../support/browser-test';
import { choose, setField } from '../support/builder';
import { shown } from '../support/package-screens';
import { deliver } from '../support/public-pages';
import { button, heading } from '../support/screen';
import { on } from '../support/sending';

/** Taps a control, and the same spot again once `next` is there. Time stands still, so a slow machine taps as fast. */
async function tapTwice(control: Locator, next: () => Promise<unknown>) {
  const page = control.page();
  await control.hover();
  const box = await control.boundingBox();
  if (!box) throw new Error('The control is not on screen.');
  const tap = () => page.mouse.click(box.x + box.width / 2, box.y + box.height / 2);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await tap();
  await next();
  await page.clock.runFor(250);
  await tap();
  await page.clock.resume();
}

test('a double tap on a sheet’s Add does not save the live package underneath', async ({ page, owner }) => {
  const active = await owner.activatePackage({ conditionTree: allOf(on('2040-01-01')) });
  await page.clock.install();
  await signIn(page, owner, `/package/${active.id}/conditions`);
  await button(page, 'Add a condition').click();
  await button(page, /^On a date/).click();
  await setField(page, 'Date', '2041-01-01');
  await button(page, 'Next').click();
  await choose(page, '(AND)');
  await tapTwice(button(page, 'Add'), () => page.getByRole('dialog').waitFor({ state: 'detached' }));

  await button(page, 'Undo').click();
  await expect(shown(page, /2041/)).toHaveCount(0);
  await expect(heading(page, 'When it sends')).toBeVisible();
  expect((await owner.latest(active)).revision).toBe(active.revision);
});

test('a double tap on Stop or Allow is one answer, and the keyboard is never held up', async ({
  page,
  world,
  owner,
}) => {
  const { address } = await deliver(world, owner);
  await page.clock.install();
  await page.goto(await world.linkTo(address, 'stop'));
  let answers = 0;
  page.on('request', (request) => void (request.method() !== 'GET' && answers++));
  const [stop, allow] = [button(page, 'Stop their mail'), button(page, 'Allow their mail again')];
  await tapTwice(stop, () => allow.waitFor());
  await tapTwice(allow, () => stop.waitFor());
  await stop.press('Enter');
  await allow.waitFor();
  expect(answers).toBe(3);
});
