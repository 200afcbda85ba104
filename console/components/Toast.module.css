.toast {
  position: fixed;
  bottom: var(--space-xl);
  left: 50%;
  padding: var(--space-md) var(--space-lg);
  border-radius: var(--radius-control);
  background: var(--color-text);
  color: var(--color-text-inverse);
  translate: -50%;
  pointer-events: none;
}
