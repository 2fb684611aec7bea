// Whether a vault has only gone forward from what a device knows of it.
import type { Key } from '@sealpost/sealing';
import type { Known, KnownRows } from './device-memory';
import { stateOf, type RowState } from './row-states';
import { MARKS_KEPT, stampOf, type Stamp } from './stamps';
import type { Kind, Version } from './versions';

/** A record this many editions ahead may no longer name the known one. Half the marks are left for side branches. */
const EDITIONS_TRACED = MARKS_KEPT / 2;

export type Difference<Of extends Kind = Kind> = {
  [One in Of]: {
    key: string;
    kind: One;
    id: string;
    /** `older` is also a version that was made from an older one. `back` was deleted and is there again. */
    change: 'older' | 'missing' | 'back' | 'unreadable';
    known?: RowState<One>;
    now?: RowState<One>;
    /** What the device will know once the owner takes the row as it is now. */
    accepted: Known;
  };
}[Of];

const newestMarks = (...marks: string[]) => [...new Set(marks)].slice(0, MARKS_KEPT);

const editionOf = (masterKey: Key, known: Known) =>
  Math.max(known.edition, stampOf(masterKey, known.row())?.edition ?? 0);

const firstSight = ({ mark, progress, row }: Version): Known => ({
  mark,
  progress,
  edition: 0,
  passed: [],
  gone: false,
  row: () => row,
});

/** The next thing to know of a row: that it is now `version`, or without one that it is gone. */
export function movedOn(masterKey: Key, known: Known, version?: Version): Known {
  // Being gone has a mark of its own, which a row that is made again on purpose follows.
  const gone = { mark: `-${known.mark}`, progress: 0, gone: true, row: () => undefined };
  const next = version ? firstSight(version) : gone;
  const left = newestMarks(known.mark, ...(stampOf(masterKey, known.row())?.follows ?? []), ...known.passed);
  // A message's next edit counts on from the version that it is made from, so the device must too.
  const restarts = version?.row.kind === 'item' && version.mark !== known.mark;
  return {
    ...next,
    edition: restarts ? 0 : editionOf(masterKey, known),
    passed: left.filter((mark) => mark !== next.mark),
  };
}

/** The stamp that puts a new version after the one on the server and after all that this device has known. */
export function nextStamp(masterKey: Key, current: Version | undefined, known: Known | undefined): Stamp {
  const { edition = 0, follows = [] } = stampOf(masterKey, current?.row) ?? {};
  const latest = [current?.mark, known?.mark, known?.passed[0]].filter((mark) => mark !== undefined);
  return {
    edition: Math.max(edition, known ? editionOf(masterKey, known) : 0) + 1,
    follows: newestMarks(...latest, ...follows, ...(known?.passed ?? [])),
  };
}

function isLater(version: Version, stamp: Stamp, known: Known, knownEdition: number): boolean {
  if (version.mark === known.mark) return version.progress > known.progress;
  if (known.passed.includes(version.mark)) return false;
  if (stamp.follows.includes(known.mark)) return true;
  if (known.gone) return false;
  // Two edits of a message that were queued one behind the other can have the same edition.
  if (version.row.kind === 'item') return stamp.edition >= Math.max(knownEdition, 1);
  return stamp.edition - knownEdition > EDITIONS_TRACED;
}

function differenceOf(masterKey: Key, key: string, known: Known, version?: Version): Difference | undefined {
  const row = version?.row ?? known.row();
  if (!row) return undefined;
  const now = stampOf(masterKey, version?.row) && stateOf(masterKey, version?.row);
  return {
    key,
    kind: row.kind,
    id: row.id,
    change: !version ? 'missing' : known.gone ? 'back' : now ? 'older' : 'unreadable',
    known: stateOf(masterKey, known.row()),
    now,
    accepted: movedOn(masterKey, known, version),
  } as Difference;
}

/** Gives what to learn from these versions, and the rows that have not gone forward from what is known. */
export function compare(masterKey: Key, memory: KnownRows, versions: ReadonlyMap<string, Version>) {
  const learned: [string, Known][] = [];
  const differences: Difference[] = [];

  function judge(key: string, known: Known, version?: Version) {
    const difference = differenceOf(masterKey, key, known, version);
    if (!difference) return;
    const learn = () => void learned.push([key, difference.accepted]);
    // What cannot be opened says nothing: it was damaged when first seen, or belongs to an earlier vault.
    if (!known.gone && !difference.known) return learn();
    const stamp = difference.now && stampOf(masterKey, version?.row);
    if (!version || !stamp) return void differences.push(difference);

    const knownEdition = editionOf(masterKey, known);
    if (isLater(version, stamp, known, knownEdition)) return learn();
    if (JSON.stringify(difference.known) !== JSON.stringify(difference.now)) differences.push(difference);
    // It says the same, as when two devices pin one key at once. Learning a lower edition would let in those between.
    else if (version.mark === known.mark || stamp.edition >= knownEdition) learn();
  }

  for (const [key, version] of versions) {
    const known = memory.get(key);
    if (!known) learned.push([key, firstSight(version)]);
    else if (known.mark !== version.mark || known.progress !== version.progress) judge(key, known, version);
  }
  for (const [key, known] of memory) if (!known.gone && !versions.has(key)) judge(key, known);
  return { learned, differences };
}
