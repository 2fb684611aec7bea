import {
  type Clause,
  countOf,
  formatBirthDate,
  formatList,
  formatZone,
  type Reader,
  summarize,
} from '@sealpost/conditions';
import { type PackageState, type RepeatContents, specialDays } from '@sealpost/contract';
import type { Contents } from '../contents';
import { conditionContext } from '../../packages/outlook';
import type { Difference } from './compare';
import { restorable } from './put-back';
import type { RowState } from './row-states';
import type { Kind } from './versions';

export interface DifferenceWords {
  key: string;
  kind: Kind;
  change: Difference['change'];
  title: string;
  what: string;
  details: { label: string; was: string; now: string }[];
  canPutBack: boolean;
  /** What putting it back leaves for the owner to do, or what to do in its place. */
  advice?: string;
}

const STATES: Record<PackageState, string> = {
  draft: 'Draft',
  active: 'Active',
  paused: 'Paused',
  delivered: 'Delivered',
  cancelled: 'Deleted',
};

const REPEATS: Record<RepeatContents, string> = {
  everything: 'Everything',
  new: 'Only what is new',
  next: 'The next item',
  planned: 'What is planned for that day',
};

const CHANGES: Record<Difference['change'], string> = {
  older: 'The server has an earlier version.',
  missing: 'The server no longer has this, and has no proof that you deleted it.',
  back: 'This was deleted, and the server has it again.',
  unreadable: 'The server’s copy can’t be decrypted.',
};

const yesOrNo = (value: boolean) => (value ? 'Yes' : 'No');

const clauseText = ({ text, detail, clauses }: Clause): string =>
  [text, detail && `(${detail})`, clauses.map(clauseText).join('; ')].filter(Boolean).join(' ');

function titleOf(state: RowState | undefined): string | undefined {
  if (state?.kind === 'trusted') return 'Your account';
  return state?.kind === 'item' ? state.title : state?.name;
}

function adviceFor(difference: Difference, canPutBack: boolean, { account }: Contents): string | undefined {
  if (difference.change === 'back') return undefined;
  if (difference.kind === 'item') {
    return difference.change === 'older'
      ? 'This device keeps no copy of the later text. Open the message and check it.'
      : 'This device keeps no copy of it, so it would have to be added again.';
  }
  if (!canPutBack)
    return 'This can’t be put back safely in one step. Take it as it is, then correct it yourself.';
  if (difference.kind === 'trusted' && difference.known?.record.email !== account.email) {
    return `The server writes to you at ${account.email}. Afterwards, change that in Settings.`;
  }
  if (difference.kind !== 'package' || !difference.known) return undefined;
  const { known, now } = difference;
  if (known.state !== 'draft' && (!now || now.state === 'draft')) {
    return 'Putting it back leaves it a draft. It won’t be sent unless you activate it again.';
  }
  if (now?.state === 'active' && known.state !== 'active') return 'Putting it back pauses it.';
  if (now?.state === 'paused' && known.state === 'active') return 'It stays paused until you resume it.';
  if (now && known.occurrence > now.occurrence) return 'Putting it back won’t stop those sends going again.';
  return known.approved && !now?.approved ? 'It will need your tap on Send now again.' : undefined;
}

/** What differs, in the owner's words. `was` is what this device knew, and `now` is what the server has. */
export function describeDifferences(
  differences: Difference[],
  contents: Contents,
  { reader, now: present }: { reader: Reader; now: Date },
): DifferenceWords[] {
  const lostNames = new Map(differences.map(({ id, known }) => [id, titleOf(known)]));
  const nameOf = (id: string) =>
    contents.peopleById.get(id)?.name ?? contents.itemsById.get(id)?.title ?? lostNames.get(id);
  const listOf = (ids: string[]) => formatList(ids.flatMap((id) => nameOf(id) ?? [])) || 'None';

  function conditionsOf({ conditionTree, recipientIds }: RowState<'package'>): string {
    const context = { ...conditionContext(contents.peopleById, recipientIds, present), reader };
    const { lead, clauses } = summarize(conditionTree, context);
    return clauseText({ text: lead, clauses });
  }

  function factsOf(state: RowState): Record<string, string> {
    switch (state.kind) {
      case 'trusted':
        return {
          'Your address': state.record.email,
          'Courier key that you trust': state.record.courierKeyId?.slice(0, 8) ?? 'None yet',
        };
      case 'person':
        return {
          Name: state.name,
          'Knows you as': state.knownAs ?? 'Your own name',
          Address: state.email ?? `Care of ${nameOf(state.careOfId ?? '') ?? 'someone else'}`,
          'Birth date': state.birthDate ? formatBirthDate(state.birthDate) : 'None',
          'Time zone': formatZone(state.timeZone),
          Verifier: yesOrNo(state.isVerifier),
        };
      case 'package':
        return {
          'Key cards': state.keyCards ? 'On' : 'Off: the link alone opens it',
          Status: STATES[state.state],
          Recipients: listOf(state.recipientIds),
          Items: listOf(state.itemIds),
          Conditions: conditionsOf(state),
          'Send now was tapped': yesOrNo(state.approved),
          Sent: state.occurrence === 0 ? 'Never' : countOf(state.occurrence, 'time'),
          'Each repeat holds': REPEATS[state.repeatContents],
          'Planned days':
            Object.entries(state.ties ?? {})
              .map(([id, key]) => `${listOf([id])}: ${key.replace('age-', 'age ')}`)
              .join('\n') || 'None',
          Name: state.name,
          Note: state.note || 'None',
          Greeting: state.greeting || 'None',
          Occasion: specialDays().find(({ key }) => key === state.specialDay)?.words ?? 'None',
        };
      case 'item':
        return { Title: state.title };
    }
  }

  const canBePutBack = new Set(restorable(differences, contents));
  return differences.map((difference) => {
    const { key, kind, change, known, now } = difference;
    const [before, after] = known && now ? [factsOf(known), factsOf(now)] : [{}, {}];
    const canPutBack = canBePutBack.has(difference);
    return {
      key,
      kind,
      change,
      title: titleOf(known ?? now) ?? 'Cannot be decrypted',
      what: CHANGES[change],
      details: Object.entries(before)
        .map(([label, was]) => ({ label, was, now: after[label] ?? '' }))
        .filter((detail) => detail.was !== detail.now),
      canPutBack,
      advice: adviceFor(difference, canPutBack, contents),
    };
  });
}
