.select {
  position: relative;
  display: flex;
  align-items: center;
  min-width: 0;
}
.select select {
  width: 100%;
  height: 32px;
  padding: 0 22px 0 var(--space-sm);
  border: 1px solid var(--color-border);
  border-radius: var(--radius-control);
  background: var(--color-background);
  font: var(--font-caption);
  text-overflow: ellipsis;
  appearance: none;
  field-sizing: content;
}
.select svg {
  position: absolute;
  right: 6px;
  color: var(--color-text-muted);
  pointer-events: none;
}
