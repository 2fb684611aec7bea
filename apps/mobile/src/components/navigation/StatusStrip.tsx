import { awaitsNewCourier } from '@sealpost/client';
import type { Tone } from '@sealpost/contract/colours';
import { router, usePathname } from 'expo-router';
import { Linking, StyleSheet, View } from 'react-native';
import { Icon, size, space, Tappable, Text, useAction, useTheme, type IconName } from '@/components/kit';
import { serverChoice } from '@/constants/server';
import { askAboutCourier } from '@/hooks/useAction';
import { useContents } from '@/hooks/useContents';
import { useDifferences } from '@/hooks/useDifferences';
import { useOnline } from '@/hooks/useOnline';
import { useVault } from '@/hooks/useVault';

interface StripProps {
  tone: Tone;
  icon: IconName;
  text: string;
  action?: { label: string; onPress: () => void };
}

function Strip({ tone, icon, text, action }: StripProps) {
  const { soft, ink } = useTheme().colours.tones[tone];
  return (
    <View role="status" style={{ backgroundColor: soft }}>
      <View style={styles.strip}>
        <Icon name={icon} size={18} tint={ink} />
        <Text variant="caption" maxFontSizeMultiplier={1.4} style={styles.text}>
          {text}
        </Text>
        {action && (
          <Tappable onPress={action.onPress} style={styles.action}>
            <Text variant="label" maxFontSizeMultiplier={1.4} style={{ color: ink }}>
              {action.label}
            </Text>
          </Tappable>
        )}
      </View>
    </View>
  );
}

function RollbackStrip() {
  if (usePathname() === '/differences') return null;
  return (
    <Strip
      tone="error"
      icon="arrow-undo-outline"
      text="Your vault has gone back to an earlier state."
      action={{ label: 'Review', onPress: () => router.push('/differences') }}
    />
  );
}

function MoveStrip({ hasArrived }: { hasArrived: boolean }) {
  if (usePathname() === '/bring-in') return null;
  return (
    <Strip
      tone="warning"
      icon="pause-outline"
      text={
        hasArrived
          ? 'Your vault has moved here. Its packages wait for you to resume them.'
          : 'Only part of your vault has been brought in.'
      }
      action={{ label: hasArrived ? 'Review' : 'Carry on', onPress: () => router.navigate('/bring-in') }}
    />
  );
}

/** The mailbox listens only on the server's own computer, so a phone cannot open it. */
export const openMailboxAction = (url: string) =>
  serverChoice.open ? undefined : { label: 'Open mailbox', onPress: () => void Linking.openURL(url) };

/** Says when the vault has gone back, the server is out of reach or cannot send, or (on the tabs) mail reaches nobody. */
export function StatusStrip({ withMailbox }: { withMailbox?: boolean }) {
  const online = useOnline();
  const retry = useAction(useVault().refresh);
  const mailboxUrl = useContents(({ server }) => server.mailboxUrl);
  const packages = useContents((contents) => contents.packages);
  const courierKey = useContents(({ server }) => server.courierKey);
  const move = useContents(({ account }) => account.move?.stage);
  const hasGoneBack = useDifferences().length > 0;
  if (hasGoneBack && online) return <RollbackStrip />;
  if (!online) {
    return (
      <Strip
        tone="neutral"
        icon="cloud-offline-outline"
        text="You’re offline. This is your vault as it was last seen."
        action={{ label: retry.busy ? 'Trying…' : 'Reconnect', onPress: retry.run }}
      />
    );
  }
  if (awaitsNewCourier(packages, courierKey)) {
    return (
      <Strip
        tone="error"
        icon="alert-circle-outline"
        text="Your packages can’t be sent: this server’s courier key has changed."
        action={{ label: 'Review', onPress: () => void askAboutCourier() }}
      />
    );
  }
  if (move === 'arriving' || move === 'review') return <MoveStrip hasArrived={move === 'review'} />;
  if (!withMailbox || !mailboxUrl) return null;
  return (
    <Strip
      tone="warning"
      icon="mail-outline"
      text="No real email is sent. It goes to this server’s local mailbox."
      action={openMailboxAction(mailboxUrl)}
    />
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.sm,
    width: '100%',
    maxWidth: size.column,
    minHeight: size.target,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
  },
  // In a zoomed browser the action takes a line of its own, or the text would be one word wide.
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 120, paddingVertical: space.xs },
  action: { justifyContent: 'center', alignItems: 'flex-end', marginLeft: 'auto' },
});
