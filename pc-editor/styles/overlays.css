dialog {
  --control-color: var(--color-control-background);

  width: 28rem;
  margin: auto;
  padding: 0;
  border: 0;
  border-radius: var(--radius-xl);
  background: var(--color-surface);
  color: var(--color-text-primary);
  font: var(--font-body);
  animation: appear var(--duration-normal) var(--easing);

  &::backdrop {
    background: var(--color-scrim);
  }
}

@keyframes appear {
  from {
    opacity: 0;
    transform: translateY(var(--space-sm));
  }
}

.dialog-medium {
  width: 44rem;
}

.dialog-wide {
  width: 64rem;
}

.dialog-content {
  display: grid;
  gap: var(--space-md);
  padding: var(--space-xxl);
}

.dialog-actions {
  display: flex;
  flex-wrap: wrap;
  justify-content: flex-end;
  gap: var(--space-sm);
  margin-top: var(--space-sm);

  & .button {
    padding: 0 var(--space-lg);
  }
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(16rem, 100%), 1fr));
  gap: var(--space-lg) var(--space-xxxl);
  margin-top: var(--space-xs);
}

.popover-anchor {
  position: relative;
  display: flex;
  outline: none;
}

.popover {
  --control-color: var(--color-control-background);

  position: absolute;
  z-index: 2;
  top: 100%;
  left: 0;
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-sm);
  width: min(20rem, 100vw - 2 * var(--space-xxl));
  margin: var(--space-xs) 0;
  padding: var(--space-md);
  border-radius: var(--radius-lg);
  background: var(--color-surface);
  box-shadow:
    0 0 0 1px var(--color-axis),
    0 var(--space-md) var(--space-xxxl) calc(-1 * var(--space-md)) var(--color-scrim);
}

.caret-popover {
  position: fixed;
  width: 14rem;
  padding: var(--space-xs);
}

.label-options {
  overflow-y: auto;
  max-height: 16rem;

  & li {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: var(--space-md);
    min-height: var(--control-height);
    padding: 0 var(--space-md);
    border-radius: var(--radius-md);
    cursor: pointer;
    font: var(--font-control);

    &:hover,
    &[aria-selected='true'] {
      background: var(--color-control-background);
    }
  }

  & .numeric-text {
    flex: none;
  }
}

.type-grid {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: var(--space-sm);
}

.type-tile {
  display: grid;
  grid-template-columns: 1fr auto;
  padding: var(--space-lg);
  border-radius: var(--radius-lg);
  background: var(--type-tint);

  &:hover {
    outline: 2px solid var(--type-foreground);
    outline-offset: -2px;
  }

  & .icon {
    margin-bottom: var(--space-md);
    color: var(--type-foreground);
    font: var(--font-title);
  }

  & kbd {
    padding: 0;
    background: none;
    color: var(--type-foreground);
  }

  & :is(strong, .secondary-text) {
    grid-column: 1 / -1;
  }

  & strong {
    font: var(--font-item-title);
  }
}

.shortcut-list {
  font: var(--font-secondary);
  text-align: start;

  & div {
    display: flex;
    align-items: center;
    gap: var(--space-xs);
    min-height: var(--control-height);
  }

  & dt {
    flex: 1;
    padding-right: var(--space-lg);
  }
}

/* The two versions share their rows, so a warning under one does not shift the other. */
.record-version {
  display: grid;
  grid-row: span 5;
  grid-template-columns: minmax(0, 1fr);
  grid-template-rows: subgrid;
  gap: var(--space-sm);

  & mark {
    border-radius: var(--space-xs);
    background: color-mix(in srgb, var(--color-warning) 22%, transparent);
    color: var(--color-text-primary);
    box-decoration-break: clone;
  }
}

.version-facts {
  display: flex;
  flex-wrap: wrap;
  column-gap: var(--space-lg);
}

.version-text {
  overflow-y: auto;
  height: 40vh;
  padding: var(--space-lg);
  border-radius: var(--radius-lg);
  background: var(--color-background);
  font: var(--font-numeric);
  line-height: 1.5rem;
  white-space: pre-wrap;

  & div {
    min-height: 1lh;
  }
}
