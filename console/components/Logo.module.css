.logo {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  color: var(--color-text-inverse);
  font: var(--font-title-small);
  letter-spacing: var(--tracking-title);
  white-space: nowrap;
}
