import type { Context, Problem } from '../../platform/context';
import { type Block, layOut } from '../../platform/mail/layout';
import { OperatorError } from '../../platform/operator-error';

export const problemBlocks = (problems: Problem[]): Block[] =>
  problems.flatMap(({ what, advice }) => [what, `What to do: ${advice}`]);

/** It goes straight to the mail server, since the queue or its database may be what has failed. */
export async function mailOperator(
  { mail, settings }: Pick<Context, 'mail' | 'settings'>,
  heading: string,
  blocks: Block[],
): Promise<void> {
  if (!settings.operator) return;
  const subject = `${heading} (${new URL(settings.publicUrl).host})`;
  const footer = {
    small: 'Type commands on the server, with “sudo” in front. “sealpost status” shows how things stand.',
  };
  const result = await mail.send(
    layOut({ to: settings.operator.email, subject, heading, blocks: [...blocks, footer] }),
  );
  if (result.outcome !== 'accepted')
    throw new OperatorError(`Mail to the operator was not taken: ${result.reason}.`);
}
