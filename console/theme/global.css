* {
  box-sizing: border-box;
  margin: 0;
}
body {
  color: var(--color-text);
  font: var(--font-body);
  overflow-wrap: anywhere;
  -webkit-font-smoothing: antialiased;
  text-rendering: geometricPrecision;
}
h1 {
  font: var(--font-heading);
  letter-spacing: var(--tracking-heading);
}
h2,
h3 {
  font: var(--font-subheading);
  letter-spacing: var(--tracking-subheading);
}
strong {
  font: var(--font-label);
}
small {
  color: var(--color-text-muted);
  font: var(--font-caption);
}
a {
  color: var(--color-primary);
}
ol,
ul {
  padding: 0;
  list-style: none;
}
button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}
button:enabled,
select:enabled,
summary {
  cursor: pointer;
}
svg {
  flex: none;
}
:focus-visible {
  outline: 2px solid var(--color-primary);
  outline-offset: 2px;
}
@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}
