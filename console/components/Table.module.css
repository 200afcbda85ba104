.frame {
  flex: none;
  overflow-x: auto;
  border: 1px solid var(--color-divider);
  border-radius: var(--radius-card);
}
.frame table {
  width: 100%;
  border-collapse: collapse;
  text-align: left;
  overflow-wrap: break-word;
}
.frame th {
  padding: 10px var(--space-lg);
  background: var(--color-surface);
  color: var(--color-text-muted);
  font: var(--font-overline);
  letter-spacing: var(--tracking-overline);
  text-transform: uppercase;
}
.frame td {
  max-width: 340px;
  padding: 14px var(--space-lg);
  border-top: 1px solid var(--color-divider);
  vertical-align: baseline;
}
.frame small {
  display: block;
  margin-top: 2px;
}
