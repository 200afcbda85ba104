.header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  column-gap: var(--space-sm);
}
.header h2 {
  outline: 0;
  font: var(--font-title);
  letter-spacing: var(--tracking-title);
}
.header p {
  width: 100%;
  color: var(--color-text-muted);
}
