import type { ComponentChildren } from 'preact';
import { useId, useLayoutEffect } from 'preact/hooks';
import { Icon, type IconName } from './Icon';
import { messageOf } from './wording';

interface ButtonProps {
  look?: 'primary' | 'danger' | 'plain' | 'quiet';
  icon?: IconName;
  busy?: boolean;
  /** Its full name for a screen reader, where several buttons read alike. */
  label?: string;
  /** Absent for the button that submits its form. */
  onPress?: () => unknown;
  children: ComponentChildren;
}

export const Button = ({ look = 'primary', icon, busy, label, onPress, children }: ButtonProps) => (
  <button
    class={`button ${look}`}
    type={onPress ? 'button' : 'submit'}
    aria-label={label}
    aria-busy={busy}
    onClick={() => onPress?.()}
  >
    {busy ? <span class="spinner" /> : icon && <Icon name={icon} />}
    {children}
  </button>
);

export function Form({ onSubmit, children }: { onSubmit: () => unknown; children: ComponentChildren }) {
  function submit(event: Event) {
    event.preventDefault();
    onSubmit();
  }
  return (
    <form class="stack" noValidate onSubmit={submit}>
      {children}
    </form>
  );
}

const KEYBOARDS = {
  code: { class: 'digits', inputMode: 'numeric', autocomplete: 'one-time-code' },
  email: { inputMode: 'email', autocomplete: 'email' },
  text: { autocomplete: 'off' },
  secret: { type: 'password', autocomplete: 'off' },
} as const;

interface FieldProps {
  label: string;
  kind: keyof typeof KEYBOARDS | 'lines';
  value: string;
  onInput: (value: string) => void;
  error?: unknown;
  /** Takes the focus when it appears, in place of the button that made it appear. */
  focused?: boolean;
}

export function Field({ label, kind, value, onInput, error, focused }: FieldProps) {
  const id = useId();
  useLayoutEffect(() => {
    if (focused) document.getElementById(id)?.focus();
  }, []);
  // No spell check: some browsers send what is typed to their maker.
  const shared = {
    id,
    value,
    spellcheck: false,
    autocapitalize: 'off',
    'aria-invalid': Boolean(error),
    'aria-describedby': `${id}-error`,
    onInput: ({ currentTarget }: { currentTarget: { value: string } }) => onInput(currentTarget.value),
  } as const;
  return (
    <div class="field">
      <label for={id}>{label}</label>
      {kind === 'lines' ? (
        <textarea {...shared} rows={4} autocomplete="off" />
      ) : (
        <input type="text" {...shared} {...KEYBOARDS[kind]} />
      )}
      <p id={`${id}-error`} class="field-error" role="alert">
        {error ? messageOf(error) : null}
      </p>
    </div>
  );
}
