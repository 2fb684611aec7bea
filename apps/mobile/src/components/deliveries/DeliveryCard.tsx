import { mailAddressOf } from '@sealpost/client';
import { countOf, formatMoment } from '@sealpost/conditions';
import type { Delivery } from '@sealpost/contract';
import type { Tone } from '@sealpost/contract/colours';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  confirm,
  Inline,
  Menu,
  Notice,
  Row,
  Sheet,
  space,
  StateChip,
  Text,
  toast,
  useAction,
  type IconName,
} from '@/components/kit';
import { useContents } from '@/hooks/useContents';
import { useReader } from '@/hooks/useReader';
import { useVault } from '@/hooks/useVault';
import { deliveryLine, earlierVisits, standingOf, titlesLine } from '@/services/deliveryWords';
import { DeliveryStory } from './DeliveryStory';

export const STATUS_LOOKS: Record<
  ReturnType<typeof standingOf>,
  { label: string; tone: Tone; icon: IconName }
> = {
  pending: { label: 'Sending', tone: 'warning', icon: 'hourglass-outline' },
  delayed: { label: 'Delayed', tone: 'error', icon: 'hourglass-outline' },
  held: { label: 'Held', tone: 'error', icon: 'pause-circle-outline' },
  sent: { label: 'Sent', tone: 'primary', icon: 'paper-plane-outline' },
  stuck: { label: 'Code entered', tone: 'warning', icon: 'key-outline' },
  code_entered: { label: 'Code entered', tone: 'success', icon: 'mail-open-outline' },
  opened: { label: 'Opened', tone: 'success', icon: 'mail-open-outline' },
  failed: { label: 'Failed', tone: 'error', icon: 'alert-circle-outline' },
  expired: { label: 'Expired', tone: 'neutral', icon: 'time-outline' },
  revoked: { label: 'Revoked', tone: 'neutral', icon: 'close-circle-outline' },
  moved: { label: 'Before the move', tone: 'neutral', icon: 'archive-outline' },
};

interface DeliveryCardProps {
  delivery: Delivery;
  /** On the package's own screen, the card names only the person and opens its history. */
  inPackage?: boolean;
  onChange: (delivery: Delivery) => void;
}

export function DeliveryCard({ delivery, inPackage, onChange }: DeliveryCardProps) {
  const vault = useVault();
  const reader = useReader();
  const sent = useContents(({ packagesById }) => packagesById.get(delivery.packageId));
  const person = useContents(({ peopleById }) => peopleById.get(delivery.recipientId ?? ''));
  const [showsHistory, setShowsHistory] = useState(false);
  const { label, tone, icon } = STATUS_LOOKS[standingOf(delivery)];
  const titles = vault.deliveries.firstTitles(delivery);
  const isLive = delivery.status !== 'revoked';
  const needsCard = isLive && delivery.history.at(-1)?.keyCard;
  const name = person?.name ?? delivery.address;
  const packageName = sent?.name ?? 'A package';
  const exists = sent !== undefined && !sent.deleted;

  const resend = useAction(async () => {
    const address = person && mailAddressOf(person, vault.contents.peopleById);
    const opening = sent?.keyCards ? 'It opens only with their key card.' : 'It needs no key card.';
    const message = `A new link goes to ${address}, and the earlier ones stop working. ${opening}`;
    if (!(await confirm({ title: `Resend to ${name}?`, message, confirmLabel: 'Resend' }))) return;
    onChange(await vault.deliveries.resend(delivery));
    toast.success(`A new link is on its way to ${name}.`);
  });
  const revoke = useAction(async () => {
    const message = 'Their link stops working at once. Whatever they have already saved stays with them.';
    if (!(await confirm({ title: `Revoke ${name}’s link?`, message, confirmLabel: 'Revoke', danger: true })))
      return;
    onChange(await vault.deliveries.revoke(delivery));
    toast.success(`${name}’s link has been revoked.`);
  });

  const refuse = useAction(async () => {
    const message = 'No new link goes, and they cannot ask again. You can still resend it yourself.';
    if (await confirm({ title: `Refuse ${name} a new link?`, message, confirmLabel: 'Refuse', danger: true }))
      onChange(await vault.deliveries.revoke(delivery));
  });

  const heading = `${packageName} to ${name}`;
  const menu = (
    <Menu
      label={`Options for ${heading}`}
      title={heading}
      items={[
        { label: 'History', icon: 'time-outline', onPress: () => setShowsHistory(true) },
        delivery.canResend && { label: 'Resend', icon: 'refresh-outline', onPress: () => void resend.run() },
        isLive && {
          label: 'Revoke',
          icon: 'close-circle-outline',
          danger: true,
          onPress: () => void revoke.run(),
        },
      ]}
    />
  );

  return (
    <Card rows testID="delivery">
      <Row
        icon={icon}
        tone={tone}
        title={inPackage ? name : packageName}
        action={menu}
        onPress={
          exists && !inPackage
            ? () => router.push(`/package/${delivery.packageId}`)
            : () => setShowsHistory(true)
        }
      >
        <Inline>
          <StateChip label={label} tone={tone} />
          <Text variant="small">
            {countOf(delivery.itemCount, 'item')}
            {inPackage ? '' : ` to ${name}`}
          </Text>
        </Inline>
      </Row>
      <View style={styles.facts}>
        {titles.length > 0 && (
          <Text variant="small" numberOfLines={3}>
            {titlesLine(titles, delivery.itemCount)}
          </Text>
        )}
        <Text variant="small" colour="muted">
          {deliveryLine(delivery, reader)}
          {needsCard && standingOf(delivery) !== 'stuck' && ' Its link needs their key card.'}
        </Text>
        {earlierVisits(delivery, reader).map((line, index) => (
          <Text key={index} variant="small">
            {line}
          </Text>
        ))}
        {showsHistory && (
          <Sheet title={heading} onClose={() => setShowsHistory(false)}>
            <DeliveryStory delivery={delivery} />
          </Sheet>
        )}
      </View>
      {delivery.renewsAt && (
        <View style={styles.request}>
          <Notice title={`${name} has asked for a new link`}>
            {`Unless you refuse, it goes to ${delivery.address} on ${formatMoment(delivery.renewsAt, reader)}.`}
          </Notice>
          <Inline>
            <Button
              compact
              variant="secondary"
              label="Send it now"
              busy={resend.busy}
              onPress={() => void resend.run()}
            />
            <Button
              compact
              variant="dangerText"
              label="Refuse"
              busy={refuse.busy}
              onPress={() => void refuse.run()}
            />
          </Inline>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  facts: { gap: space.xs, paddingVertical: space.md },
  request: { gap: space.sm, paddingVertical: space.md },
});
