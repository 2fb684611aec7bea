.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 56px;
  padding: 8px 16px;
  border: 1px solid transparent;
  border-radius: 8px;
  background: var(--primaryFill);
  color: var(--onFill);
  font: inherit;
  font-weight: 700;
  line-height: 1.25;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  opacity: 0.7;
}

.button.danger {
  background: var(--dangerFill);
}

.button.plain {
  border-color: var(--outline);
  background: var(--background);
  color: var(--text);
  font-weight: 600;
}

.button.quiet {
  min-height: 48px;
  background: none;
  color: var(--primaryInk);
  font-weight: 600;
}

.field label {
  display: block;
  margin-bottom: 8px;
  font-weight: 600;
}

.field :is(input, textarea) {
  display: block;
  width: 100%;
  min-height: 56px;
  padding: 12px 16px;
  border: 1px solid var(--outline);
  border-radius: 8px;
  background: var(--background);
  color: inherit;
  font: inherit;
  resize: vertical;
}

.field .digits {
  font-size: 1.75rem;
  font-variant-numeric: tabular-nums;
  letter-spacing: 0.25em;
  text-align: center;
}

.field [aria-invalid='true'] {
  border-color: var(--error);
}

.field-error:not(:empty) {
  margin-top: 8px;
  color: var(--errorInk);
}

.spinner {
  flex: none;
  width: 1.25rem;
  height: 1.25rem;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
}

@media (prefers-reduced-motion: no-preference) {
  .spinner {
    animation: turn 0.9s linear infinite;
  }
}

@keyframes turn {
  to {
    transform: rotate(1turn);
  }
}

.progress {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: center;
  width: 100%;
}

.progress progress {
  grid-column: 1 / -1;
  width: 100%;
  height: 24px;
  accent-color: var(--primary);
}

/* A browser's own blue is too dark on a notice in dark mode. */
.notice a {
  color: inherit;
}
