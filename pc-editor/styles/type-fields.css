/* The parts of the record pane that belong to one record type. */
.checklist {
  & li {
    display: grid;
    grid-template-columns: auto minmax(0, 1fr) auto auto;
    gap: var(--space-xs);
    padding-left: var(--space-sm);
    border-radius: var(--radius-md);
    content-visibility: auto;
    contain-intrinsic-size: auto var(--control-height);

    &:is(:hover, :focus-within, [data-dragged='true']) {
      background: var(--color-background);
    }

    &:not(:hover, :focus-within) :is(.drag-handle, .icon-button) {
      opacity: 0;
    }
  }

  & .checkbox {
    margin-top: calc((var(--control-height) - 1.25rem) / 2);
  }

  & li .field-error {
    padding: 0 var(--space-compact) var(--space-xs);
  }

  & footer {
    display: flex;
    justify-content: space-between;
    gap: var(--space-lg);
    margin-top: var(--space-xs);
  }

  & footer .button {
    gap: var(--space-md);
    padding-left: 10px;
  }

  & .checklist-progress {
    flex: 0 1 16rem;
  }
}

/* A hidden copy of the text gives the textarea its height. */
.growing-text {
  display: grid;

  &::after {
    content: attr(data-text) ' ';
    visibility: hidden;
    white-space: pre-wrap;
  }

  &::after,
  & textarea {
    grid-area: 1 / 1;
    overflow: hidden;
    padding: calc((var(--control-height) - 1lh) / 2) var(--space-compact);
    outline: none;
    resize: none;
  }
}

.drag-handle {
  display: grid;
  width: var(--space-xxl);
  height: var(--control-height);
  color: var(--color-text-secondary);
  cursor: grab;
  place-items: center;
}

.mood-picker {
  display: grid;
  gap: var(--space-sm);

  & [role='radiogroup'] {
    display: grid;
    grid-template-columns: repeat(5, minmax(0, 6rem));
    gap: var(--space-sm);
  }

  & label {
    position: relative;
    display: grid;
    justify-items: center;
    gap: var(--space-compact);
    padding: var(--space-md) 0 var(--space-sm);
    border-radius: var(--radius-lg);
    background: var(--color-background);
    color: var(--color-text-secondary);
    font: var(--font-control);

    &:hover {
      color: var(--color-text-primary);
    }

    &:has(:checked) {
      background: var(--type-tint);
      color: var(--type-foreground);
      font-weight: bold;
    }
  }

  & input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    border-radius: inherit;
    appearance: none;
    cursor: pointer;
  }

  & .mood-face {
    width: 2.5rem;
  }
}

.sealed-capsule {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: safe center;
  gap: var(--space-sm);
  overflow-y: auto;
  padding: 0 var(--space-xxl) 10vh;
  text-align: center;

  & > .section-label {
    color: var(--type-foreground);
  }

  & h2 {
    font: var(--font-display);
  }
}

.capsule-ring {
  display: grid;
  width: 11rem;
  margin-bottom: var(--space-xxl);
  color: var(--type-foreground);
  place-items: center;

  & > * {
    grid-area: 1 / 1;
  }

  & > svg {
    fill: none;
    stroke: var(--color-control-background);
    stroke-linecap: round;
    stroke-width: 3;
    transform: rotate(-90deg);
  }

  & > svg > :last-child {
    stroke: currentColor;
  }

  & .icon {
    width: 78%;
    height: 78%;
    padding: 25%;
    border-radius: var(--radius-pill);
    background: var(--type-tint);
  }
}

.countdown {
  display: grid;
  grid-template-columns: repeat(4, minmax(0, 6rem));
  gap: var(--space-sm);
  margin-top: var(--space-xl);

  & p {
    display: grid;
    gap: var(--space-xs);
    padding: var(--space-md) 0;
    border-radius: var(--radius-lg);
    background: var(--color-background);
    font: var(--font-numeric-large);
  }
}
