.composer {
  display: grid;
  gap: var(--space-md);
  padding: 14px;
  border: 1px solid var(--color-divider);
  border-radius: var(--radius-card);
}
.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.chips button {
  height: 34px;
  padding: 0 10px;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-control);
  background: none;
  font: var(--font-label);
  font-size: 13px;
  letter-spacing: var(--tracking-subheading);
}
.chips button:hover {
  background: var(--color-surface);
}
.chips button[aria-pressed='true'] {
  border-color: var(--color-primary);
  background: var(--color-primary-surface);
  color: var(--color-primary);
}
.audience {
  display: flex;
  flex: 1;
  align-items: center;
  gap: var(--space-sm);
}
