.skeleton {
  animation: appear 200ms 100ms backwards;
}
.row {
  display: grid;
  gap: 10px;
  padding: 18px 20px;
}
.row span {
  width: 45%;
  height: 14px;
  border-radius: var(--radius-badge);
  background: linear-gradient(
      90deg,
      var(--color-divider) 30%,
      var(--color-surface),
      var(--color-divider) 70%
    )
    0 0 / 200%;
  animation: shimmer 1500ms linear infinite;
}
.row span:nth-child(2) {
  width: 80%;
}
.row span:nth-child(3) {
  width: 30%;
}
@keyframes appear {
  from {
    opacity: 0;
  }
}
@keyframes shimmer {
  to {
    background-position: -200% 0;
  }
}
