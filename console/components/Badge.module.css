.badge {
  display: inline-block;
  padding: 1px var(--space-sm);
  border-radius: var(--radius-badge);
  font: var(--font-label);
  font-size: 12px;
  white-space: nowrap;
}
