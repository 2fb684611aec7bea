import { codeSchema, isRefusal } from '@sealpost/contract';
import type { Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import * as z from 'zod';
import { font, FormField, Notice } from '@/components/kit';
import { openMailboxAction } from '@/components/navigation/StatusStrip';

export const codeFormSchema = z.object({ code: codeSchema });

export const blameCode = (failure: Error) =>
  isRefusal(failure, 'wrong_code', 'code_locked', 'code_needed') && 'code';

interface CodeFieldProps {
  control: Control<z.input<typeof codeFormSchema>>;
  /** Set when the server keeps its mail in a local mailbox. */
  mailboxUrl?: string | null;
  onSubmit: () => void;
}

export function CodeField({ control, mailboxUrl, onSubmit }: CodeFieldProps) {
  return (
    <>
      <FormField
        control={control}
        name="code"
        label="6-digit code"
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={onSubmit}
        style={styles.code}
      />
      {mailboxUrl && (
        <Notice
          kind="warning"
          icon="mail-outline"
          title="This server sends no real email"
          action={openMailboxAction(mailboxUrl)}
        >
          {`Your code is in its local mailbox, at ${mailboxUrl} on the computer that runs it.`}
        </Notice>
      )}
    </>
  );
}

const styles = StyleSheet.create({ code: { fontFamily: font.semibold, fontSize: 22, letterSpacing: 6 } });
