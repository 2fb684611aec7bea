import { arrivalOutlook, risksOf, waitsLong, type Package, type Risk } from '@sealpost/client';
import { countOf } from '@sealpost/conditions';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { CheckInSheet } from '@/components/check-ins/CheckInSheet';
import { Card, Column, Notice, Row, SectionHeading, Sheet, toast, useAction } from '@/components/kit';
import { useContents } from '@/hooks/useContents';
import { useNow } from '@/hooks/useNow';
import { useVault } from '@/hooks/useVault';

const TITLE = 'Will it arrive?';

interface RiskNoticeProps {
  planned: Package;
  risk: Risk;
  title?: string;
  /** Called before a fix leads to another screen or sheet. */
  onLeave?: () => void;
  onCheckIns: () => void;
}

function RiskNotice({
  planned,
  risk: { message, fix, fixLabel },
  title,
  onLeave,
  onCheckIns,
}: RiskNoticeProps) {
  const vault = useVault();
  const { run, busy } = useAction(async () => {
    if (fix.kind === 'confirm-address') {
      const person = vault.contents.peopleById.get(fix.personId);
      if (person) await vault.people.update(person, {});
      return toast.success('Noted as checked today');
    }
    onLeave?.();
    if (fix.kind === 'check-ins') onCheckIns();
    else
      router.push(
        fix.kind === 'conditions' ? `/package/${planned.id}/conditions` : `/person/${fix.personId}`,
      );
  });
  return (
    <Notice
      kind="warning"
      title={title}
      action={{ label: fixLabel, disabled: busy, onPress: () => void run() }}
    >
      {message}
    </Notice>
  );
}

export function WillItArrive({ planned }: { planned: Package }) {
  const contents = useContents((all) => all);
  const now = useNow();
  const [isCheckInsOpen, setCheckInsOpen] = useState(false);
  if (!waitsLong(planned, contents, now)) return null;
  const risks = risksOf(planned, contents, now);
  if (risks.length === 0 && planned.state !== 'active') return null;
  return (
    <Column>
      <SectionHeading title={TITLE} />
      {risks.length === 0 && <Notice kind="success">We see nothing in its way.</Notice>}
      {risks.map((risk) => (
        <RiskNotice key={risk.key} planned={planned} risk={risk} onCheckIns={() => setCheckInsOpen(true)} />
      ))}
      {isCheckInsOpen && <CheckInSheet onClose={() => setCheckInsOpen(false)} />}
    </Column>
  );
}

/** One line for all active packages, while anything could stop one of them. */
export function ArrivalLine() {
  const contents = useContents((all) => all);
  const vault = useVault();
  const risks = useMemo(() => arrivalOutlook(contents, vault.now()), [contents, vault]);
  const [open, setOpen] = useState<'risks' | 'check-ins'>();
  const close = () => setOpen(undefined);
  if (risks.length === 0) return null;
  return (
    <>
      <Card rows>
        <Row
          icon="shield-half-outline"
          tone="warning"
          title={TITLE}
          subtitle={`${countOf(risks.length, 'thing')} could still get in the way.`}
          onPress={() => setOpen('risks')}
        />
      </Card>
      {open === 'risks' && (
        <Sheet title={TITLE} onClose={close}>
          {risks.map(({ planned, risk }) => (
            <RiskNotice
              key={risk.key}
              planned={planned}
              risk={risk}
              title={risk.fix.kind === 'conditions' ? planned.name : undefined}
              onLeave={close}
              onCheckIns={() => setOpen('check-ins')}
            />
          ))}
        </Sheet>
      )}
      {open === 'check-ins' && <CheckInSheet onClose={close} />}
    </>
  );
}
