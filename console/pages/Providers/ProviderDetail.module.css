.detail {
  display: grid;
  gap: var(--space-md);
  max-width: 640px;
  padding: 20px 28px;
}
.detail form {
  gap: var(--space-lg);
  margin-top: var(--space-xs);
}
