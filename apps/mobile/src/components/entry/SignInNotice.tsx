import { Notice } from '@/components/kit';
import { useSession } from '@/store/session';

const outcomes = {
  replaced: {
    kind: 'success',
    title: 'Your password is changed',
    text: 'The password that you just chose is the one that works now. Devices that were signed in still are: to sign them out, change it in Settings.',
  },
  'was-passphrase': {
    kind: 'warning',
    title: 'Your password was not changed',
    text: 'What you chose is your vault’s passphrase, which the server must never see, so it was not sent. Unlock, then choose another password in Settings.',
  },
} as const;

/** What a sign-in by code did to an account that already existed. */
export function SignInNotice() {
  const news = useSession((session) => session.signInNews);
  if (!news) return null;
  const { kind, title, text } = outcomes[news.password];
  return (
    <>
      {news.meantToSignUp && (
        <Notice title="You already have an account">So we’ve signed you in to it.</Notice>
      )}
      <Notice kind={kind} title={title}>
        {text}
      </Notice>
    </>
  );
}
