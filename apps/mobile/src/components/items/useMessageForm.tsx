import { messageSchema, TEXT_LIMITS, titleSchema } from '@sealpost/contract';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import * as z from 'zod';
import { Button, FormField, useDraft } from '@/components/kit';
import { useSubmit } from '@/hooks/useSubmit';

const formSchema = z.object({ title: titleSchema, text: messageSchema });
const draftSchema = z.object({ title: z.string(), text: z.string() });

export type Message = z.infer<typeof formSchema>;

/** A message's fields and Save button, for a screen or a sheet to place. What is typed outlasts a lock and a restart. */
export function useMessageForm<Saved>(
  { draftKey, saved = { title: '', text: '' } }: { draftKey: string; saved?: Message },
  store: (message: Message) => Promise<Saved>,
  onSaved: (result: Saved) => void,
) {
  const { draft, setDraft, discard } = useDraft(draftKey, draftSchema, saved);
  const { form, control, submit, busy } = useSubmit(formSchema, draft, async (message) => {
    const result = await store(message);
    discard();
    onSaved(result);
  });
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: ({ values }) => setDraft({ ...values }) }),
    [form, setDraft],
  );

  return {
    unsaved: draft.title !== saved.title || draft.text !== saved.text,
    discard,
    saveButton: <Button label="Save message" icon="lock-closed-outline" busy={busy} onPress={submit} />,
    fields: (
      <>
        <FormField
          control={control}
          name="title"
          label="Title"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('text')}
        />
        <FormField
          control={control}
          name="text"
          label="Message"
          hint={`Up to ${TEXT_LIMITS.message.toLocaleString('en')} characters.`}
          multiline
          style={styles.text}
        />
      </>
    ),
  };
}

const styles = StyleSheet.create({ text: { height: 280 } });
