.list {
  display: flex;
  flex-direction: column;
  gap: 6px;
}
.list:empty {
  display: none;
}
.list > div {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  column-gap: var(--space-md);
}
.list dt {
  color: var(--color-text-muted);
}
.list dd {
  max-width: 100%;
}
