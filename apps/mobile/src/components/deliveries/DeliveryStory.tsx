import { countOf } from '@sealpost/conditions';
import type { Delivery, Mailing } from '@sealpost/contract';
import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';
import { Card, Column, describeFailure, Divider, Loading, Notice, Text } from '@/components/kit';
import { useContents } from '@/hooks/useContents';
import { useReader } from '@/hooks/useReader';
import { useVault } from '@/hooks/useVault';
import { eventWords } from '@/services/deliveryWords';

const CAUSES: Record<Mailing['cause'], string> = {
  release: 'To',
  resend: 'Resent to',
  new_address: 'To the new address',
  unknown: 'To',
};

function MailingCard({ mailing: { cause, address, careOfId, keyCard, events } }: { mailing: Mailing }) {
  const reader = useReader();
  const carer = useContents(({ peopleById }) => peopleById.get(careOfId ?? ''));
  const facts = [
    careOfId && `Care of ${carer?.name ?? 'an adult who has since been deleted'}.`,
    keyCard !== null && (keyCard ? 'Sealed with their key card.' : 'Sealed without a key card.'),
    cause === 'unknown' && 'Anything earlier was not recorded.',
  ].filter(Boolean);
  return (
    <Card>
      <View>
        <Text variant="overline" colour="muted">
          {CAUSES[cause]}
        </Text>
        <Text variant="strong">{address}</Text>
        {facts.length > 0 && (
          <Text variant="small" colour="muted">
            {facts.join(' ')}
          </Text>
        )}
      </View>
      <Divider />
      {events.length === 0 && <Text colour="muted">No email has gone yet.</Text>}
      {events.map((event) => {
        const { what, when } = eventWords(event, reader);
        return (
          <View key={what}>
            <Text variant="label">{what}</Text>
            <Text variant="small" colour="muted">
              {when}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}

function Titles({ delivery }: { delivery: Delivery }) {
  const vault = useVault();
  const { data, error, refetch } = useQuery({
    queryKey: ['sent-titles', delivery.id],
    queryFn: () => vault.deliveries.allTitles(delivery),
    // Titles are not kept once they have left the screen.
    gcTime: 0,
  });
  if (error) {
    return (
      <Notice kind="warning" action={{ label: 'Retry', onPress: () => void refetch() }}>
        {describeFailure(error)}
      </Notice>
    );
  }
  if (!data) return <Loading label="Loading titles" />;
  const unnamed = delivery.itemCount - data.length;
  // Where release 0.1.0 had dropped a delivery's keys, the titles went with them.
  const fate = delivery.history[0]?.keyCard === null ? 'with no title on record' : 'deleted since';
  return (
    <Card>
      <Text variant="overline" colour="muted">
        What it held
      </Text>
      {data.length > 0 && <Text>{data.join('\n')}</Text>}
      {unnamed > 0 && (
        <Text colour="muted">
          {countOf(unnamed, 'item')} {fate}
        </Text>
      )}
    </Card>
  );
}

/** All that has happened to one delivery, oldest first, and what it held. */
export function DeliveryStory({ delivery }: { delivery: Delivery }) {
  return (
    <Column gap="sm">
      {delivery.history.map((mailing, index) => (
        <MailingCard key={index} mailing={mailing} />
      ))}
      <Titles delivery={delivery} />
    </Column>
  );
}
