:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.languages,
.button-row {
  display: flex;
  gap: 8px;
}

.languages a {
  display: grid;
  flex: 1 1 auto;
  place-items: center;
  min-height: 44px;
  border: 1px solid var(--border);
  border-radius: 22px;
  background: var(--surface);
  color: inherit;
  font-size: 0.8125rem;
  text-decoration: none;
}

.languages [aria-current='true'] {
  border-color: var(--accent);
  background: var(--accent-tint);
  color: var(--accent);
  font-weight: 600;
}

.button {
  display: grid;
  place-items: center;
  width: 100%;
  min-height: 54px;
  padding: 8px 12px;
  border: 0;
  border-radius: 16px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:active,
.languages a:active {
  transform: scale(0.98);
}

.button.secondary {
  border: 1px solid var(--border);
  background: var(--surface);
  color: inherit;
}

.button.destructive {
  background: var(--error);
}

label {
  margin-bottom: -4px;
  font-size: 0.8125rem;
  font-weight: 600;
}

input {
  width: 100%;
  min-height: 54px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  font-size: 1.0625rem;
}

input:focus-visible {
  outline-offset: -1px;
}

input[aria-invalid] {
  /* Autofocus then also scrolls the error message into view. */
  scroll-margin-bottom: 8rem;
  border-color: var(--error);
  outline-color: var(--error);
}

.code-input {
  font-size: 1.375rem;
  font-weight: 600;
  letter-spacing: 0.5em;
  text-align: center;
}

.error {
  color: var(--error);
  font-size: 0.8125rem;
}
