.page {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: var(--space-lg);
  padding: 20px 28px;
  overflow-y: auto;
}
.page > header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-sm);
}
.heading {
  flex: 1 1 280px;
}
.heading h1 {
  font: var(--font-title);
  letter-spacing: var(--tracking-title);
}
.heading p {
  color: var(--color-text-muted);
}
