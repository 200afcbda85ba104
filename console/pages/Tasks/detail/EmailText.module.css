.email {
  display: grid;
  gap: 6px;
  margin: 6px 0 var(--space-xs);
  padding: var(--space-md) 14px;
  border: 1px solid var(--color-divider);
  border-radius: var(--radius-card);
}
.text {
  white-space: pre-wrap;
}
.text mark {
  background: var(--color-warning-surface);
  color: inherit;
  font: var(--font-label);
}
.verification {
  display: flex;
  gap: var(--space-sm);
  color: var(--color-warning);
  font: var(--font-caption);
}
.verification[data-is-verified='true'] {
  color: var(--color-success);
}
