import { messageSchema, titleSchema } from '@sealpost/contract';
import { useEffect, type ComponentType, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import * as z from 'zod';
import {
  Button,
  confirm,
  Icon,
  IconButton,
  Inline,
  Screen,
  space,
  Text,
  toast,
  useDraft,
  type FullScreenProps,
} from '@/components/kit';
import { KeyboardAvoidingView } from '@/components/kit/keyboardViews';
import { useSubmit } from '@/hooks/useSubmit';
import { useDraftKeeping } from '@/store/drafts';
import { draftKeyOf, draftSchema, setAside, type MessageDraft } from './drafts';
import { LetterField } from './LetterField';

const formSchema = z.object({ title: titleSchema, text: messageSchema });

export interface LetterEditorProps<Saved> {
  heading: string;
  Page?: ComponentType<FullScreenProps>;
  /** What the draft is kept under. */
  subject: string;
  /** Whether a draft that is left makes way for a new letter. */
  vacating?: boolean;
  /** What the fields hold when there is no draft. */
  saved?: MessageDraft;
  /** Stands in the empty page. */
  prompt?: string;
  /** What happens, or does not, while the draft is not saved. */
  meanwhile?: string;
  /** Above the letter. */
  children?: ReactNode;
  /** Below the letter, for as long as nothing has been typed. */
  otherAction?: ReactNode;
  store: (draft: MessageDraft) => Promise<Saved>;
  onSaved: (result: Saved) => void;
  /** Leaving without saving. */
  onLeave: () => void;
}

function DraftState({ typed, meanwhile }: { typed: boolean; meanwhile: string }) {
  const failing = useDraftKeeping((keeping) => keeping.failing);
  const kept = typed
    ? `Draft kept on this device. ${meanwhile}`
    : 'Encrypted and kept on this device as you type.';
  const colour = failing ? 'error' : 'muted';
  return (
    <Inline style={styles.state}>
      <Icon name={failing ? 'alert-circle-outline' : 'lock-closed-outline'} size={14} colour={colour} />
      <Text variant="caption" colour={colour} maxFontSizeMultiplier={1.4} style={styles.fill}>
        {failing ? 'This device is out of space, so your draft is not being kept.' : kept}
      </Text>
    </Inline>
  );
}

/**
 * A whole screen for one letter. What is typed is a draft, which outlasts leaving, a lock and a restart.
 * Only Save puts it in the vault, so a package that falls due meanwhile never sends half a sentence.
 */
export function LetterEditor<Saved>(props: LetterEditorProps<Saved>) {
  const { subject, vacating, saved = { title: '', text: '' }, store, onSaved, onLeave } = props;
  const { Page = Screen, meanwhile = 'Nobody gets it until you save.' } = props;
  const { draft, setDraft, discard } = useDraft(draftKeyOf(subject), draftSchema, saved);
  const { form, control, submit, busy } = useSubmit(
    formSchema,
    { title: draft.title, text: draft.text },
    async (message) => {
      const result = await store({ ...message, base: draft.base });
      discard();
      onSaved(result);
    },
  );
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          setDraft(({ base }) => ({ ...values, base }));
          // A draft that changes nothing would come back later, over whatever the message has become.
          if (values.title === saved.title && values.text === saved.text) discard();
        },
      }),
    [form, setDraft, discard, saved.title, saved.text],
  );
  const typed = draft.title !== saved.title || draft.text !== saved.text;

  function leave() {
    if (busy) return;
    setAside(subject, { vacating });
    onLeave();
    if (typed) toast.info(`Your draft is in the Vault tab. ${meanwhile}`);
  }

  async function askAndDiscard() {
    const agreed = await confirm({
      title: saved.base ? 'Discard your changes?' : 'Discard this draft?',
      message: 'What you typed is kept nowhere else.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep writing',
      danger: true,
    });
    if (!agreed) return;
    discard();
    onLeave();
  }

  return (
    <Page
      title={props.heading}
      back={leave}
      scroll={false}
      actions={
        <>
          {typed && (
            <IconButton
              icon="trash-outline"
              label="Discard draft"
              colour="muted"
              onPress={() => void askAndDiscard()}
            />
          )}
          <Button
            compact
            label="Save"
            aria-label="Save message"
            busy={busy}
            onPress={submit}
            style={styles.save}
          />
        </>
      }
    >
      <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.page}>
        {props.children}
        <LetterField
          control={control}
          name="title"
          autoFocus={!draft.title && !draft.text}
          readOnly={busy}
          onSubmitEditing={() => form.setFocus('text')}
        />
        <LetterField
          control={control}
          name="text"
          placeholder={props.prompt ?? 'Write it as you would say it.'}
          autoFocus={Boolean(draft.title) && !draft.text}
          readOnly={busy}
        />
        {!typed && props.otherAction}
        <DraftState typed={typed} meanwhile={meanwhile} />
      </KeyboardAvoidingView>
    </Page>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { flex: 1, gap: space.sm, marginBottom: -space.lg },
  save: { marginLeft: space.xs, marginRight: space.sm },
  state: { flexWrap: 'nowrap', paddingVertical: space.xs },
});
