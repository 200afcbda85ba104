.thumbnail {
  display: block;
  width: 96px;
  height: 96px;
  padding: 0;
  overflow: hidden;
  border: 1px solid var(--color-divider);
  border-radius: var(--radius-control);
  background: var(--color-surface);
  color: var(--color-text-muted);
}
.thumbnail img {
  display: block;
  width: 100%;
  height: 100%;
  object-fit: cover;
}
.pages {
  display: grid;
  gap: var(--space-sm);
  min-height: 200px;
  overflow-y: auto;
  border-radius: var(--radius-control);
  background: var(--color-surface);
}
.pages img {
  max-width: 100%;
  margin: auto;
}
