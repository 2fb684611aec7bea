import { visitAliveLink } from '@sealpost/client/roles';
import { allOf } from '@sealpost/conditions';
import { randomBytes } from 'node:crypto';
import { expect, test } from '../support/api-test';
import { until } from '../support/programs';
import { openAs } from '../support/recipient';
import { on } from '../support/sending';
import { canMount, smallDisk } from '../support/small-disk';
import { addFamily, confirmAs, reportOn } from '../support/verifiers';

const inYears = () => allOf(on('2090-01-01'));

test.runIf(canMount)(
  'when another file leaves 12 MB, drafts are refused while deliveries, pauses and “I’m alive” go on',
  async ({ site, onTestFinished }) => {
    const disk = await smallDisk(site, 200);
    onTestFinished(disk.remove);
    let server = await site.serve({}, disk.under);
    const owner = await site.newOwner({ plan: 'personal' });
    const { ana, raj, maya, leave } = await addFamily(owner);
    const holding = { itemIds: [(await owner.addMessage()).id], recipientIds: [maya.id] };
    const toPause = await owner.activatePackage({ ...holding, conditionTree: inYears() });
    const toSend = await owner.activatePackage({ ...holding, conditionTree: inYears() });
    const will = await leave();
    await confirmAs(site.smtp, ana, raj);
    const alive = await visitAliveLink(await site.smtp.linkTo(owner.email, 'alive'));
    const health = () => fetch(`${site.url}/health`).then((response) => response.text());

    disk.leave(12);
    for (let draft = 0; draft < 20; draft++) {
      await expect(owner.addPackage(holding)).rejects.toMatchObject({ code: 'disk_full', status: 507 });
    }
    expect(await health()).toContain('nearly full');
    expect(server.output()).toContain('nearly full');
    await owner.vault.packages.pause(toPause);
    await alive.cancel();
    await owner.vault.packages.sendToday(toSend);
    const { items } = await openAs(site.smtp, maya.email, await site.smtp.linkTo(maya.email));
    expect(items).toMatchObject([{ text: 'With all my love.' }]);

    expect(await server.stop('SIGTERM')).toBe(0);
    // The day's backup is due at this start, and must leave alone the room that the reserve has given up.
    disk.leave(32);
    server = await site.serve({}, disk.under);
    await until('the backup to be refused', async () => (await health()).includes('daily-backup'));
    expect(server.output()).toMatch(/The disk that holds \S+backups\S+ is nearly full/);
    expect((await owner.latest(toPause)).state).toBe('paused');
    expect((await reportOn(owner, will)).state).toBe('cancelled');
    await expect(owner.addPackage(holding)).rejects.toMatchObject({ code: 'disk_full' });

    disk.makeRoom();
    await owner.addPackage(holding);
    expect(await health()).not.toContain('nearly full');
  },
);

test.runIf(canMount)(
  'on a disk that is kept full to the last byte the server exits, and starts with nothing lost once there is room',
  async ({ site, onTestFinished }) => {
    const disk = await smallDisk(site, 200);
    onTestFinished(disk.remove);
    const server = await site.serve({}, disk.under);
    const owner = await site.newOwner();
    const item = await owner.addMessage();
    const waiting = await owner.activatePackage({ itemIds: [item.id], conditionTree: inYears() });
    disk.leave(0);
    await expect(owner.addPerson('Raj')).rejects.toMatchObject({ code: 'disk_full' });
    disk.leave(0);

    // A change that adds nothing is still let in, and these use up the write-ahead log's last file.
    const rename = () =>
      fetch(`${site.url}/items/${item.id}`, {
        method: 'PATCH',
        headers: { authorization: `Bearer ${owner.token}`, 'content-type': 'application/json' },
        body: JSON.stringify({ encTitle: randomBytes(6000).toString('base64url') }),
      });
    await until('the server to stop', () => server.hasExited() || rename().then(() => false), 300_000);
    expect(await server.exited).toBe(1);
    expect(server.output()).toMatch(/has stopped: .*No space left on device/);

    disk.makeRoom();
    await site.serve({}, disk.under);
    expect((await owner.latest(waiting)).state).toBe('active');
    await owner.addPerson('Raj');
  },
);
