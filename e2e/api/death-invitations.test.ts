import { requestVerifierLinks, visitTrusted } from '@sealpost/client/roles';
import { describe, expect, test } from '../support/api-test';
import { addressOf, refusal } from '../support/sending';
import { answerAs } from '../support/verifiers';
import { DAY } from '../support/world';

describe('a verifier’s invitation', () => {
  test('goes once, on activation, and tells nothing of the package or of anyone else', async ({
    world,
    family: { ana, raj, maya, leave },
  }) => {
    expect(await world.mailTo(addressOf(ana))).toEqual([]);
    await leave({ name: 'The blue folder' });
    await leave();
    const [invitation, ...more] = await world.mailTo(addressOf(ana));
    expect(more).toEqual([]);
    expect(invitation?.subject).toBe('Elena Rossi has named you as someone they trust');
    for (const secret of ['blue folder', 'Maya', addressOf(maya), addressOf(raj)])
      expect(invitation?.text).not.toContain(secret);
  });

  test('is shown to the owner as sent, on its way or failed', async ({
    world,
    owner,
    family: { raj, sam, leave },
  }) => {
    world.mailbox.defer(addressOf(raj));
    world.mailbox.refuse(addressOf(sam));
    await leave();
    const invitations = async () => {
      await world.settle();
      await owner.vault.refresh();
      return owner.vault.contents.people.map(({ name, invitation }) => `${name} ${invitation}`);
    };
    expect(await invitations()).toEqual(['Ana sent', 'Maya none', 'Raj pending', 'Sam failed']);
    world.mailbox.accept(addressOf(raj));
    await world.advanceBy(DAY);
    expect(await invitations()).toContain('Raj sent');
  });

  test('has a link that works after six years, and ends when they are no longer named', async ({
    world,
    owner,
    family: { ana, leave },
  }) => {
    const will = await leave();
    const link = await world.linkTo(addressOf(ana), 'v');
    await world.advanceBy(6 * 365 * DAY);
    expect(await visitTrusted(link)).toMatchObject({
      senderName: 'Elena Rossi',
      maskedAddress: 'a•••@example.com',
    });
    await (await owner.signInAgain()).packages.remove(will);
    await expect(visitTrusted(link)).rejects.toMatchObject(refusal('link_invalid'));
  });

  test('is mailed again on request, a few times a day, with the same reply for any address', async ({
    world,
    family: { ana, maya, leave },
  }) => {
    await leave();
    for (const address of [addressOf(maya), 'nobody@example.com']) {
      await expect(requestVerifierLinks(world.url, address)).resolves.toBeUndefined();
      expect(await world.mailTo(address)).toEqual([]);
    }
    const fourthReplies = [];
    for (const typed of [` ${addressOf(ana).toUpperCase()} `, 'stranger@example.com']) {
      for (let times = 0; times < 3; times++) await requestVerifierLinks(world.url, typed);
      fourthReplies.push(await requestVerifierLinks(world.url, typed).catch((error: Error) => error.message));
    }
    expect(fourthReplies[0]).toMatch(/We sent nothing this time.*again in 24 hours/);
    expect(fourthReplies[1]).toBe(fourthReplies[0]);
    expect(await world.linksTo(addressOf(ana), 'v')).toHaveLength(1 + 3);
    expect(await answerAs(world, ana, 'died')).toMatchObject({ answer: 'died', confirmationsNeeded: 1 });
  });
});
