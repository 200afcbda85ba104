.notice {
  display: flex;
  gap: var(--space-sm);
  padding: 10px var(--space-md);
  border-radius: var(--radius-control);
}
.notice a {
  color: inherit;
  font: var(--font-label);
}
