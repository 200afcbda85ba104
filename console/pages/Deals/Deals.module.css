.filters {
  display: grid;
  grid-template-columns: minmax(0, 320px) 140px;
  align-items: center;
  gap: var(--space-sm);
}
.actions {
  display: flex;
  gap: var(--space-md);
}
