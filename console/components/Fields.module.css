.field {
  display: flex;
  flex-direction: column;
  gap: var(--space-xs);
  min-width: 0;
}
.field label {
  color: var(--color-text-muted);
  font: var(--font-caption);
}
.field [role='alert'] {
  color: var(--color-error);
}
.field .control {
  width: 100%;
  height: 42px;
  padding: 0 var(--space-md);
  border: 1px solid var(--color-border);
  border-radius: var(--radius-control);
  background: var(--color-background);
  font: var(--font-body);
  outline-offset: -1px;
}
.field textarea.control {
  height: auto;
  min-height: 62px;
  max-height: 30vh;
  padding-block: 10px;
  resize: none;
  field-sizing: content;
}
.field .control[aria-invalid='true'] {
  border-color: var(--color-error);
  outline-color: var(--color-error);
}
.control::placeholder {
  color: var(--color-text-muted);
}
.checkbox {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  min-height: 24px;
  cursor: pointer;
}
.checkbox input {
  flex: none;
  width: 16px;
  height: 16px;
  accent-color: var(--color-primary);
}
