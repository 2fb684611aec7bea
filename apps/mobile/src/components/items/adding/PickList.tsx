import { problemWith, type HeldFile } from '@sealpost/client';
import { formatSize } from '@sealpost/contract';
import { LongCard } from '@/components/packages/LongCard';
import { Row } from '@/components/kit';
import { PickTile } from '../ItemTile';
import { LeaveOut } from './LeaveOut';

/** Picked files by name, the first few of them, each with a way to leave it out. */
export const PickList = ({ picks }: { picks: HeldFile[] }) => (
  <LongCard
    entries={picks}
    renderRow={(pick) => (
      <Row
        key={pick.file.id}
        leading={<PickTile pick={pick} />}
        title={pick.file.fileName}
        titleLines={2}
        subtitle={problemWith(pick.file) ?? formatSize(pick.file.plainBytes)}
        danger={Boolean(problemWith(pick.file))}
        action={<LeaveOut pick={pick} />}
      />
    )}
  />
);
