.workspace {
  display: grid;
  grid-template: auto minmax(0, 1fr) / clamp(23rem, 34vw, 25rem) minmax(0, 1fr);
  height: 100dvh;

  & > .banner {
    grid-column: 1 / -1;
    margin: var(--space-lg) var(--space-lg) 0;
  }
}

.timeline-pane,
.record-pane {
  display: flex;
  flex-direction: column;
  grid-row: 2;
  outline: none;
}

.record-pane {
  --control-color: var(--color-control-background);

  margin: var(--space-lg) var(--space-lg) var(--space-lg) 0;
  border-radius: var(--radius-lg);
  background: var(--color-surface);
}

.banner {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-sm) var(--space-md);
  min-height: 3rem;
  padding: var(--space-sm) var(--space-sm) var(--space-sm) var(--space-lg);
  border-radius: var(--radius-lg);
  background: color-mix(in srgb, var(--banner-color) 14%, var(--color-surface));

  & > .icon {
    color: var(--banner-color);
  }

  & p {
    flex: 1 1 12rem;
    font: var(--font-control);
  }

  & .button {
    --control-color: var(--color-surface);
  }
}

.banner-warning {
  --banner-color: var(--color-warning);
}

.banner-danger {
  --banner-color: var(--color-danger);
}

.message-view {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: safe center;
  gap: var(--space-sm);
  overflow-y: auto;
  padding: var(--space-xxxl);
  text-align: center;

  & > .icon {
    color: var(--color-text-secondary);
    font: var(--font-display);
  }

  & > p {
    max-width: 24rem;
  }

  & > :is(.button, .chip-row, .shortcut-list) {
    margin-top: var(--space-md);
  }
}

#root > .message-view {
  height: 100dvh;
}

.back-button {
  display: none;
}

/* A narrow window shows one pane at a time. */
@media (width < 56rem) {
  .workspace {
    grid-template-columns: minmax(0, 1fr);
  }

  .workspace[data-has-record='true'] .timeline-pane,
  .workspace[data-has-record='false'] .record-pane {
    display: none;
  }

  .record-pane {
    margin: var(--space-sm);
  }

  .back-button {
    display: inline-flex;
  }
}
