.page {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: var(--space-xl);
  min-height: 100dvh;
  padding: var(--space-lg);
  background: var(--color-primary-dark);
}
.card {
  display: grid;
  gap: var(--space-md);
  width: min(420px, 100%);
  padding: var(--space-xxl);
  border-radius: var(--radius-sheet);
  background: var(--color-background);
}
.card h1 {
  font: var(--font-title);
  letter-spacing: var(--tracking-title);
}
.card header p {
  margin: var(--space-xs) 0;
  color: var(--color-text-muted);
}
