body {
  margin: 0;
  background: var(--color-background);
  color: var(--color-text-primary);
  font: var(--font-body);
}
