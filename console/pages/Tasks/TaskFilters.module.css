.filters {
  display: grid;
  grid-auto-flow: column;
  gap: 6px;
}
.filters select[data-is-active='true'] {
  border-color: var(--color-primary);
  background: var(--color-primary-surface);
  color: var(--color-primary);
}
