// Link only, or key cards: the owner's own choice between two risks.
import { factsOf, DAY, upcomingDeliveries } from '@sealpost/conditions';
import { needsTap } from '@sealpost/contract';
import type { Contents } from '../../vault/contents';
import { conditionContext } from '../outlook';
import type { PackageDraft } from '../actions';

type Opening = Pick<PackageDraft, 'keyCards' | 'openingChosen'>;

/** Release 0.1.0 preselected link only, so of what it stored only key cards are known to be a choice. */
const isChosen = ({ keyCards, openingChosen }: Opening) => keyCards || openingChosen === true;

/** Whether these packages need key cards: as chosen for them, or else for the last one activated. Undefined until asked. */
export function keyCardsFor(
  drafts: Opening[],
  { packagesById }: Pick<Contents, 'packagesById'>,
): boolean | undefined {
  if (drafts.some(isChosen)) return drafts.some(({ keyCards }) => keyCards);
  const answers = [...packagesById.values()].filter((one) => one.activatedAt !== null && isChosen(one));
  return answers.sort((a, b) => Date.parse(b.activatedAt ?? '') - Date.parse(a.activatedAt ?? ''))[0]
    ?.keyCards;
}

/** Time enough to print a card and get it to someone. */
const SOON_MS = 30 * DAY;

const ADVICE = {
  tap: { keyCards: false, reason: 'The server gets no key to it until you tap Send now.' },
  soon: { keyCards: false, reason: 'It goes soon, perhaps before a card could reach them.' },
  papers: { keyCards: true, reason: 'It holds papers, and will wait on this server for a long time.' },
  keepsakes: {
    keyCards: false,
    reason: 'A card is easily lost while it waits, and what matters most is that it arrives.',
  },
};

/** Which of the two suits these packages, and why. */
export function openingAdvice(
  drafts: PackageDraft[],
  contents: Pick<Contents, 'peopleById' | 'itemsById'>,
  now: Date,
) {
  const waiting = drafts.filter((draft) => !needsTap(draft));
  if (waiting.length === 0) return ADVICE.tap;
  const facts = factsOf(conditionContext(contents.peopleById, [], now));
  const farOff = waiting.filter(({ conditionTree }) => {
    const [first] = upcomingDeliveries(conditionTree, facts, 1);
    return !first || first.getTime() - now.getTime() > SOON_MS;
  });
  if (farOff.length === 0) return ADVICE.soon;
  const isPaper = (id: string) => ['document', 'file'].includes(contents.itemsById.get(id)?.type ?? '');
  return farOff.some(({ itemIds }) => itemIds.some(isPaper)) ? ADVICE.papers : ADVICE.keepsakes;
}
