import { type Person, savedNameOf } from '@sealpost/client';
import { countOf, formatDay } from '@sealpost/conditions';
import { useEffect, useState } from 'react';
import { Card, Row, useAction } from '@/components/kit';
import { useReader } from '@/hooks/useReader';
import { useVault } from '@/hooks/useVault';
import { saveFile } from '@/services/items/receivers';
import { forgetPrintedPage, printPage } from '@/services/printPage';
import { coverSheet } from '@/services/sealed-copy/coverSheet';
import { slipsPage } from '@/services/sealed-copy/slipsPage';
import { SaveSheet } from './SaveSheet';

/** The four things that the holder gets. Paper and calendar are made on the device, so they need no connection. */
export function HandOverSteps({ person, slipCount }: { person: Person; slipCount: number }) {
  const vault = useVault();
  const { timeZone } = useReader();
  const [isSaving, setSaving] = useState(false);
  useEffect(() => forgetPrintedPage, []);
  const holding = () => ({
    recipient: person.name,
    sender: vault.contents.account.displayName,
    slips: vault.copies.slipsFor(person.id),
  });

  const printSlips = useAction(() => printPage(slipsPage(holding())));
  const printCover = useAction(() =>
    printPage(coverSheet({ ...holding(), printedOn: formatDay(vault.now(), timeZone) })),
  );
  const saveDates = useAction(async () => {
    const { calendarFile } = await import('@/services/sealed-copy/calendarFile');
    const fileName = savedNameOf({ type: 'file', title: `Slips for ${person.name}.ics`, fileName: '' });
    const text = calendarFile({ ...holding(), now: vault.now() });
    await saveFile({ fileName, mimeType: 'text/calendar' }, [new TextEncoder().encode(text)]);
  });

  return (
    <>
      <Card rows>
        <Row
          icon="download-outline"
          title="1. Save the copy"
          subtitle="One ZIP file, for a USB stick."
          onPress={() => setSaving(true)}
        />
        <Row
          icon="print-outline"
          title="2. Print the slips"
          subtitle={`${countOf(slipCount, 'slip')} to fold shut. Use a printer that you trust.`}
          disabled={printSlips.busy}
          onPress={() => void printSlips.run()}
        />
        <Row
          icon="document-text-outline"
          title="3. Print the cover sheet"
          subtitle="Tells anyone who finds it what to do."
          disabled={printCover.busy}
          onPress={() => void printCover.run()}
        />
        <Row
          icon="calendar-outline"
          title="4. Save the dates"
          subtitle="A calendar file for whoever holds the slips."
          disabled={saveDates.busy}
          onPress={() => void saveDates.run()}
        />
      </Card>
      {isSaving && <SaveSheet person={person} onClose={() => setSaving(false)} />}
    </>
  );
}
