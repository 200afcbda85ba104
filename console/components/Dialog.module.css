.dialog[open] {
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
  width: 480px;
  margin: auto;
  padding: var(--space-xl);
  border: 0;
  border-radius: var(--radius-sheet);
  color: var(--color-text);
}
.dialog[data-is-wide='true'] {
  width: 840px;
}
.dialog::backdrop {
  background: var(--color-text);
  opacity: 0.5;
}
.dialog > h2 {
  font: var(--font-heading);
  letter-spacing: var(--tracking-heading);
}
.dialog > p {
  color: var(--color-text-muted);
}
