.timeline {
  min-height: 140px;
  margin: 0 -12px -12px;
  padding: var(--space-xs) 12px 12px;
  overflow-y: auto;
}
.timeline:not(:focus-visible) {
  mask: linear-gradient(to top, transparent, black 16px);
}
/* A short window scrolls the composer with the timeline. */
@media (height < 760px) {
  .timeline {
    flex: none;
  }
}
.item {
  display: flex;
  gap: var(--space-md);
  padding-bottom: var(--space-xs);
}
/* The background draws the line between markers. */
.item:not(:last-child) {
  padding-bottom: var(--space-md);
  background: linear-gradient(var(--color-divider) 0 0) 13px 0 / 2px 100%
    no-repeat;
}
.marker {
  display: flex;
  align-self: flex-start;
  padding: 6px;
  border-radius: var(--radius-round);
}
.content {
  flex: 1;
  min-width: 0;
}
.content summary {
  width: fit-content;
  padding: 2px 0;
  color: var(--color-primary);
  font: var(--font-label);
}
.heading {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  column-gap: var(--space-sm);
}
.heading small {
  margin-left: auto;
}
.body {
  color: var(--color-text-muted);
  white-space: pre-wrap;
}
