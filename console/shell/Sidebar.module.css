.sidebar {
  display: flex;
  flex: 0 0 212px;
  flex-direction: column;
  gap: var(--space-xl);
  padding: 22px 14px 14px;
  overflow: auto;
  background: var(--color-primary-dark);
  color: var(--color-text-inverse);
}
.sidebar nav,
.account {
  display: flex;
  flex-direction: inherit;
  gap: var(--space-xs);
}
.sidebar nav {
  flex: 1;
}
.item {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  height: 40px;
  padding: 0 10px;
  border: 0;
  border-radius: var(--radius-control);
  background: none;
  color: var(--color-primary-light);
  text-decoration: none;
  white-space: nowrap;
}
.item:hover {
  color: var(--color-text-inverse);
}
.item:focus-visible {
  outline-color: var(--color-action);
}
.item[aria-current] {
  background: var(--color-primary);
  color: var(--color-text-inverse);
  font: var(--font-label);
}
.count {
  margin-left: auto;
  font-size: 12px;
}
.account strong {
  padding: 0 10px;
}
@media (width < 960px) {
  .sidebar {
    flex: none;
    flex-direction: row;
    padding: var(--space-sm) 20px;
  }
  .account strong {
    display: none;
  }
}
