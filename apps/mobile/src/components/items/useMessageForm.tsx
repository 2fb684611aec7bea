import { messageSchema, TEXT_LIMITS, titleSchema } from '@sealpost/contract';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import * as z from 'zod';
import { Button, FormField, useDraft } from '@/components/kit';
import { useSubmit } from '@/hooks/useSubmit';
import { draftSchema, type MessageDraft } from './messageDrafts';

const formSchema = z.object({ title: titleSchema, text: messageSchema });

/** A message's fields and Save button, for a screen or a sheet to place. What is typed outlasts a lock and a restart. */
export function useMessageForm<Saved>(
  {
    draftKey,
    saved = { title: '', text: '' },
    focus,
  }: { draftKey: string; saved?: MessageDraft; focus?: 'title' | 'text' },
  store: (draft: MessageDraft) => Promise<Saved>,
  onSaved: (result: Saved) => void,
) {
  const { draft, setDraft, discard } = useDraft(draftKey, draftSchema, saved);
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

  return {
    unsaved: draft.title !== saved.title || draft.text !== saved.text,
    /** Whether the draft was not begun from the text that is saved now. */
    outdated:
      Boolean(saved.base) && draft.base?.versionId !== saved.base?.versionId && draft.text !== saved.text,
    discard,
    saveButton: <Button label="Save message" icon="lock-closed-outline" busy={busy} onPress={submit} />,
    fields: (
      <>
        <FormField
          control={control}
          name="title"
          label="Title"
          autoFocus={focus === 'title'}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('text')}
        />
        <FormField
          control={control}
          name="text"
          label="Message"
          autoFocus={focus === 'text'}
          hint={`Up to ${TEXT_LIMITS.message.toLocaleString('en')} characters.`}
          multiline
          style={styles.text}
        />
      </>
    ),
  };
}

const styles = StyleSheet.create({ text: { height: 280 } });
