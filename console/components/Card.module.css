.card {
  display: flex;
  flex-direction: column;
  gap: var(--space-sm);
  padding: 14px;
  border: 1px solid var(--color-divider);
  border-radius: var(--radius-card);
  background: var(--color-background);
}
.card > header {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
}
.card > header a {
  font: var(--font-label);
  text-decoration: none;
}
