.page {
  display: flex;
  flex: 1;
  min-height: 0;
}
.listPane,
.detailPane,
.list {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  overflow-y: auto;
}
.listPane {
  flex: 0 0 330px;
  border-right: 1px solid var(--color-divider);
}
.listPane > header {
  display: flex;
  flex-direction: column;
  gap: 10px;
  padding: 20px 20px var(--space-lg);
  border-bottom: 1px solid var(--color-divider);
}
.titleRow {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-sm);
}
.link {
  display: block;
  padding: 14px 20px;
  border-bottom: 1px solid var(--color-divider);
  color: inherit;
  text-decoration: none;
}
.link:focus-visible {
  outline-offset: -2px;
}
.link:hover {
  background: var(--color-surface);
}
.link[aria-current] {
  background: var(--color-primary-surface);
}
.line {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: var(--space-sm);
}
.line small {
  flex: none;
  max-width: 40%;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.description {
  color: var(--color-text-muted);
}
.description + .line:not(:empty) {
  margin-top: 6px;
}
@media (width < 960px) {
  .listPane {
    flex: 1;
  }
  .page[data-has-selection='true'] .listPane,
  .page[data-has-selection='false'] .detailPane {
    display: none;
  }
}
