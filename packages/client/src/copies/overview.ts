// A vault's people and packages as plain text, for whoever opens its copy with no app at hand.
import { formatBirthDate, summarize, type Clause } from '@sealpost/conditions';
import { conditionContext } from '../packages/outlook';
import type { Contents, Package, Person } from '../vault/contents';

const outline = ({ text, detail, clauses }: Clause, indent = ''): string[] => [
  indent + (detail ? `${text} (${detail})` : text),
  ...clauses.flatMap((clause) => outline(clause, `${indent}    `)),
];

function personLine({ name, email, careOfId, birthDate }: Person, { peopleById }: Contents): string {
  const carer = careOfId && peopleById.get(careOfId);
  return [name, email, carer && `care of ${carer.name}`, birthDate && `born ${formatBirthDate(birthDate)}`]
    .filter(Boolean)
    .join(', ');
}

function packageLines(planned: Package, contents: Contents, now: Date): string[] {
  const { account, peopleById, itemsById } = contents;
  const context = conditionContext(peopleById, planned.recipientIds, now, planned);
  const reader = { timeZone: account.timeZone ?? 'UTC', hour12: false };
  const { lead, clauses } = summarize(planned.conditionTree, { ...context, reader });
  const itemLine = (id: string) => {
    const tie = planned.ties?.[id]?.replace('age-', 'age ');
    const remarks = [tie && `for ${tie}`, planned.sentItemIds.includes(id) && 'sent'].filter(Boolean);
    return `  - ${itemsById.get(id)?.title ?? ''}${remarks.length > 0 ? ` (${remarks.join(', ')})` : ''}`;
  };
  return [
    '',
    `${planned.name} (${planned.state})`,
    `For: ${planned.recipientIds.map((id) => peopleById.get(id)?.name).join(', ') || 'nobody yet'}`,
    ...outline({ text: lead, clauses }),
    ...(planned.greeting ? [`Greeting: ${planned.greeting}`] : []),
    ...(planned.note ? [`Note: ${planned.note}`] : []),
    ...planned.itemIds.map(itemLine),
  ];
}

export function overviewOf(contents: Contents, now: Date): string {
  const people = contents.people.map((person) => personLine(person, contents));
  const packages = contents.packages.flatMap((planned) => packageLines(planned, contents, now));
  return [
    ...(people.length > 0 ? ['PEOPLE', '', ...people] : []),
    ...(packages.length > 0 ? ['', 'PACKAGES', ...packages] : []),
  ]
    .join('\n')
    .trim();
}
