.emptyState {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: var(--space-xs);
  padding: var(--space-xxl) var(--space-xl);
  text-align: center;
}
.emptyState p {
  max-width: 320px;
  text-wrap: balance;
  margin-bottom: var(--space-md);
  color: var(--color-text-muted);
}
.tile {
  display: flex;
  margin-bottom: var(--space-md);
  padding: 20px;
  border-radius: var(--radius-sheet);
}
