import { arrivalOutlook, risksOf, waitsLong, type Package, type Risk } from '@sealpost/client';
import { countOf } from '@sealpost/conditions';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { CheckInSheet } from '@/components/check-ins/CheckInSheet';
import { DownloadSheet } from '@/components/copies/DownloadSheet';
import { Card, Column, Notice, Row, SectionHeading, Sheet, toast, useAction } from '@/components/kit';
import { useContents } from '@/hooks/useContents';
import { useNow } from '@/hooks/useNow';
import { useVault } from '@/hooks/useVault';

const TITLE = 'Will it arrive?';

const FIX_SHEETS = { 'check-ins': CheckInSheet, 'vault-copy': DownloadSheet };
type FixSheet = keyof typeof FIX_SHEETS;

interface RiskNoticeProps {
  planned: Package;
  risk: Risk;
  title?: string;
  /** Called before a fix leads to another screen or sheet. */
  onLeave?: () => void;
  onSheet: (sheet: FixSheet) => void;
}

function RiskNotice({ planned, risk: { message, fix, fixLabel }, title, onLeave, onSheet }: RiskNoticeProps) {
  const vault = useVault();
  const { run, busy } = useAction(async () => {
    if (fix.kind === 'confirm-address') {
      const person = vault.contents.peopleById.get(fix.personId);
      if (person) await vault.people.update(person, {});
      return toast.success('Noted as checked today');
    }
    onLeave?.();
    if ('personId' in fix)
      router.push(`/${fix.kind === 'sealed-copy' ? 'sealed-copy' : 'person'}/${fix.personId}`);
    else if (fix.kind === 'conditions') router.push(`/package/${planned.id}/conditions`);
    else onSheet(fix.kind);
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
  const [sheet, setSheet] = useState<FixSheet>();
  const OpenSheet = sheet && FIX_SHEETS[sheet];
  if (!waitsLong(planned, contents, now)) return null;
  const risks = risksOf(planned, contents, now);
  if (risks.length === 0 && planned.state !== 'active') return null;
  return (
    <Column>
      <SectionHeading title={TITLE} />
      {risks.length === 0 && <Notice kind="success">We see nothing in its way.</Notice>}
      {risks.map((risk) => (
        <RiskNotice key={risk.key} planned={planned} risk={risk} onSheet={setSheet} />
      ))}
      {OpenSheet && <OpenSheet onClose={() => setSheet(undefined)} />}
    </Column>
  );
}

/** One line for all active packages, while anything could stop one of them. */
export function ArrivalLine() {
  const contents = useContents((all) => all);
  const vault = useVault();
  const risks = useMemo(() => arrivalOutlook(contents, vault.now()), [contents, vault]);
  const [open, setOpen] = useState<'risks' | FixSheet>();
  const OpenSheet = open && open !== 'risks' && FIX_SHEETS[open];
  const close = () => setOpen(undefined);
  return (
    <>
      {risks.length > 0 && (
        <Card rows>
          <Row
            icon="shield-half-outline"
            tone="warning"
            title={TITLE}
            subtitle={`${countOf(risks.length, 'thing')} could still get in the way.`}
            onPress={() => setOpen('risks')}
          />
        </Card>
      )}
      {open === 'risks' && risks.length > 0 && (
        <Sheet title={TITLE} onClose={close}>
          {risks.map(({ planned, risk }) => (
            <RiskNotice
              key={risk.key}
              planned={planned}
              risk={risk}
              title={risk.fix.kind === 'conditions' ? planned.name : undefined}
              onLeave={close}
              onSheet={setOpen}
            />
          ))}
        </Sheet>
      )}
      {OpenSheet && <OpenSheet onClose={close} />}
    </>
  );
}
