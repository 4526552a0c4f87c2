.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: var(--space-compact);
  min-height: var(--control-height);
  padding: 0 var(--space-md);
  border-radius: var(--radius-pill);
  font: var(--font-control);
  white-space: nowrap;
  transition: transform var(--duration-fast) var(--easing);

  &:active {
    transform: scale(0.97);
  }

  &:disabled,
  &[aria-busy='true'] {
    cursor: default;
    opacity: 0.6;
  }

  &[aria-invalid='true'] {
    color: var(--color-danger);
    box-shadow: inset 0 0 0 1px currentColor;
  }

  &[data-empty='true'] {
    color: var(--color-text-secondary);
  }

  & kbd {
    padding: 0;
    background: none;
    color: inherit;
    opacity: 0.8;
  }
}

.button-secondary {
  background: var(--control-color);

  &:hover {
    background: var(--color-axis);
    color: var(--color-text-primary);
  }
}

.button-plain {
  color: var(--color-text-secondary);

  &:hover {
    background: var(--color-control-background);
    color: var(--color-text-primary);
  }
}

.button-primary,
.button.button[aria-pressed='true'] {
  background: var(--color-accent);
  color: var(--color-on-accent);
}

.button-danger {
  background: var(--color-danger);
  color: var(--color-on-accent);
}

:is(.button-primary, .button-danger):enabled:hover {
  filter: brightness(0.92);
}

.icon-button {
  width: var(--control-height);
  padding: 0;
  font: var(--font-item-title);
}

.chip-row {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-compact);
}

.select-chip {
  display: grid;
  align-items: center;
  font: var(--font-control);

  &[data-empty='true'] {
    color: var(--color-text-secondary);
  }

  & > * {
    grid-area: 1 / 1;
  }

  & .icon {
    z-index: 1;
    margin-left: var(--space-md);
    pointer-events: none;
  }

  & select {
    padding-left: calc(var(--space-xl) + 1em);
    appearance: none;
    field-sizing: content;
  }
}

.text-field {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  min-height: 2.75rem;
  padding: 0 var(--space-md);
  border-radius: var(--radius-lg);
  background: var(--control-color);

  &:has(input:focus) {
    outline: var(--focus-ring);
  }

  & > .icon {
    color: var(--color-text-secondary);
  }

  & input {
    flex: 1;
    align-self: stretch;
    min-width: 0;
    outline: none;

    &::-webkit-search-cancel-button {
      display: none;
    }
  }
}

.checkbox {
  display: grid;
  flex: none;
  width: 1.25rem;
  height: 1.25rem;
  margin: 0.125rem 0;
  border-radius: var(--radius-pill);
  box-shadow: inset 0 0 0 1.5px var(--color-text-secondary);
  font: var(--font-numeric);
  place-items: center;

  &[aria-checked='true'] {
    background: var(--color-success);
    box-shadow: none;
    color: var(--color-on-accent);
  }

  & .ionicon-stroke-width {
    stroke-width: 64px;
  }
}

.checklist-progress {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  white-space: nowrap;
}

.progress-track {
  display: grid;
  flex: 1;
  overflow: hidden;
  height: var(--space-compact);
  border-radius: var(--radius-pill);
  background: var(--color-axis);

  & span {
    background: var(--color-success);
    transform-origin: left;
    transition: transform var(--duration-normal) var(--easing);
  }
}

.spinner {
  display: inline-block;
  width: var(--space-xl);
  height: var(--space-xl);
  border: 2px solid var(--color-axis);
  border-top-color: var(--color-text-secondary);
  border-radius: var(--radius-pill);
  animation: rotate 0.8s linear infinite;
}

@keyframes rotate {
  to {
    transform: rotate(1turn);
  }
}
