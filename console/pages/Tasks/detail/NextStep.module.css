.nextStep {
  display: flex;
  flex-wrap: wrap;
  gap: 2px var(--space-xs);
  padding: 10px 6px 6px;
  border-radius: var(--radius-card);
  background: var(--color-surface);
}
.nextStep > p {
  width: 100%;
  padding: 0 var(--space-sm);
}
