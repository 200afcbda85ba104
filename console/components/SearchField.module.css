.search {
  position: relative;
  display: flex;
  align-items: center;
}
.search svg {
  position: absolute;
  left: var(--space-md);
  color: var(--color-text-muted);
  pointer-events: none;
}
.search input {
  width: 100%;
  height: 40px;
  padding: 0 var(--space-sm) 0 38px;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-control);
  outline-offset: -1px;
}
.search input::placeholder {
  color: var(--color-text-muted);
}
