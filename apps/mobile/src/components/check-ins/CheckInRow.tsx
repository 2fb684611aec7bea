import { countOf, formatDay } from '@sealpost/conditions';
import { useState } from 'react';
import { Row } from '@/components/kit';
import { useContents } from '@/hooks/useContents';
import { useNow } from '@/hooks/useNow';
import { useReader } from '@/hooks/useReader';
import { CheckInSheet } from './CheckInSheet';

export function CheckInRow() {
  const { months, awayUntil } = useContents(({ account }) => account.checkIns);
  const now = useNow();
  const { timeZone } = useReader();
  const [isOpen, setOpen] = useState(false);
  const asked =
    months === null
      ? 'Off'
      : `If a package waits on your death, we ask “Still there?” after ${countOf(months, 'month')} away.`;
  const away =
    awayUntil && new Date(awayUntil) > now && `Away until ${formatDay(new Date(awayUntil), timeZone)}`;
  return (
    <>
      <Row
        icon="hand-left-outline"
        title="Check-ins"
        subtitle={away || asked}
        onPress={() => setOpen(true)}
      />
      {isOpen && <CheckInSheet onClose={() => setOpen(false)} />}
    </>
  );
}
