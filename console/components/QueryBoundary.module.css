.staleWarning {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: var(--space-xs) 20px;
  background: var(--color-warning-surface);
  color: var(--color-warning);
}
