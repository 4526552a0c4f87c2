.pin-screen {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: var(--space-lg);
  min-height: 100dvh;
  padding: var(--space-lg);
  text-align: center;
}

.type-strand {
  display: flex;
  align-items: center;

  & .type-badge + .type-badge {
    position: relative;
    margin-left: var(--space-lg);

    &::before {
      position: absolute;
      right: calc(100% + 2px);
      width: var(--space-md);
      height: 2px;
      background: var(--color-axis);
      content: '';
    }
  }
}

.pin-card {
  display: grid;
  gap: var(--space-xs);
  width: min(26rem, 100%);
  margin: var(--space-sm) 0;
  padding: var(--space-xxxl) var(--space-xxl) var(--space-xxl);
  border-radius: var(--radius-xl);
  background: var(--color-surface);
}

.pin-form {
  display: grid;
  margin-top: var(--space-xl);

  & .button {
    min-height: 2.75rem;
    font: var(--font-item-title);
  }
}

/* One transparent input lies over the six digit boxes. */
.pin-field {
  position: relative;
  display: flex;
  gap: var(--space-sm);

  & span {
    display: grid;
    flex: 1;
    height: 3.75rem;
    border-radius: var(--radius-md);
    background: var(--color-control-background);
    font: var(--font-numeric-large);
    place-items: center;
  }

  &:has(input:focus:read-write) [data-active='true'] {
    outline: var(--focus-ring);
    outline-offset: -2px;
  }

  &:has(input:read-only) span {
    opacity: 0.5;
  }

  & input {
    position: absolute;
    inset: 0;
    width: 100%;
    opacity: 0;
  }
}

.pin-messages {
  display: flex;
  flex-wrap: wrap;
  align-content: center;
  justify-content: center;
  column-gap: var(--space-sm);
  min-height: 2.75rem;
  padding: var(--space-sm) 0;
  font: var(--font-control);
  font-variant-numeric: tabular-nums;
}
