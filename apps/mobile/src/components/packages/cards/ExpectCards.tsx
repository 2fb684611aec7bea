import { peopleWith } from '@sealpost/client';
import { useEffect } from 'react';
import { Card, Row, useAction } from '@/components/kit';
import { useContents } from '@/hooks/useContents';
import { expectCardsPage } from '@/services/expectCards';
import { forgetPrintedPage, printPage } from '@/services/printPage';

export function ExpectCards({ recipientIds }: { recipientIds: string[] }) {
  const contents = useContents((all) => all);
  const people = peopleWith(recipientIds, contents.peopleById);
  const print = useAction(() => printPage(expectCardsPage(people, contents)));
  useEffect(() => forgetPrintedPage, []);
  if (people.length === 0) return null;

  return (
    <Card rows>
      <Row
        icon="print-outline"
        title={people.length > 1 ? 'Print “expect this” cards' : 'Print an “expect this” card'}
        subtitle="It gives this server’s address, so that they will trust the email when it comes. It tells neither what nor when."
        onPress={() => void print.run()}
      />
    </Card>
  );
}
