.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: var(--size-touch-target);
  padding: 0 var(--space-lg);
  border: 1px solid transparent;
  border-radius: var(--radius-control);
  background: none;
  font: var(--font-label);
  transition: scale 100ms;
}
.button:enabled:hover {
  filter: brightness(0.96);
}
.button:enabled:active {
  scale: 0.98;
}
.button:disabled {
  border-color: transparent;
  background: var(--color-divider);
  color: var(--color-text-muted);
}
.action {
  background: var(--color-action);
}
.primary {
  background: var(--color-primary);
  color: var(--color-text-inverse);
}
.outline {
  border-color: var(--color-border);
  background: var(--color-background);
}
.text {
  min-height: 32px;
  padding: 0 var(--space-sm);
  color: var(--color-primary);
}
.text:hover {
  background: var(--color-surface);
}
.text:disabled {
  background: none;
}
.spinner {
  animation: spin 800ms linear infinite;
}
@keyframes spin {
  to {
    rotate: 1turn;
  }
}
