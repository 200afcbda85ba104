.shell {
  display: flex;
  height: 100dvh;
}
.shell main {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  min-height: 0;
}
.skipLink {
  position: fixed;
  z-index: 1;
  margin: var(--space-sm);
  padding: var(--space-md);
  border-radius: var(--radius-control);
  background: var(--color-background);
}
.skipLink:not(:focus) {
  translate: 0 -200%;
}
.offlineNotice {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  padding: 10px 20px;
  background: var(--color-text);
  color: var(--color-text-inverse);
}
@media (width < 960px) {
  .shell {
    flex-direction: column;
  }
}
