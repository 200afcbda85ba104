.columns {
  display: flex;
  flex: 1;
  min-height: 0;
}
.work,
.cards {
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
  min-width: 0;
  overflow-y: auto;
}
.work {
  flex: 1;
  padding: 20px 28px;
}
.cards {
  flex: 0 0 clamp(290px, 21vw, 380px);
  padding: 20px;
  background: var(--color-surface);
}
@media (width < 1260px) {
  .columns {
    display: block;
    flex: none;
  }
}
