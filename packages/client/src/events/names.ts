// An event's name is private. On a device it rides in the tree, so that every edit, copy and undo carries it along.
// The server is given the tree without it, and the package's record holds it.
import {
  conditionsOfKind,
  type ConditionOf,
  type ConditionTree,
  findNode,
  isGroup,
  type ConditionNode,
} from '@sealpost/conditions';

type Event = ConditionOf<'event'>;
export type EventNames = [nodeId: string, name: string][];

function mapEvents(tree: ConditionTree, change: (event: Event) => Event): ConditionTree {
  const mapped = (node: ConditionNode): ConditionNode =>
    isGroup(node) ? mapEvents(node, change) : node.kind === 'event' ? change(node) : node;
  return { ...tree, children: tree.children.map(mapped) };
}

export const eventNamesIn = (events: Event[]): EventNames =>
  events.flatMap(({ id, params: { name } }) => (name === undefined ? [] : [[id, name]]));

export function apartFromNames(tree: ConditionTree): {
  conditionTree: ConditionTree;
  eventNames?: EventNames;
} {
  const eventNames = eventNamesIn(conditionsOfKind(tree, 'event'));
  if (eventNames.length === 0) return { conditionTree: tree };
  const conditionTree = mapEvents(tree, ({ params: { name: _name, ...params }, ...event }) => ({
    ...event,
    params,
  }));
  return { conditionTree, eventNames };
}

export function withEventNames(tree: ConditionTree, eventNames: EventNames | undefined): ConditionTree {
  if (!eventNames) return tree;
  const names = new Map(eventNames);
  return mapEvents(tree, (event) => ({ ...event, params: { ...event.params, name: names.get(event.id) } }));
}

/**
 * "She has graduated" must not stand as "she has married". The server cannot see a new name, so a renamed event gets
 * a new id, and to the server it is a new event. The id is the same at each try of one edit.
 */
export const withRenamedAsNew = (
  saved: { conditionTree: ConditionTree; revision: number },
  edited: ConditionTree,
) =>
  mapEvents(edited, (event) => {
    const before = findNode(saved.conditionTree, event.id);
    const isRenamed = before?.kind === 'event' && before.params.name !== event.params.name;
    return isRenamed ? { ...event, id: `${event.id.slice(0, 36)}.${saved.revision}` } : event;
  });
