.attachments {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-sm);
}
.description {
  white-space: pre-wrap;
}
