.timeline-pane > header {
  display: flex;
  align-items: center;
  gap: var(--space-xs);
  padding: var(--space-xl) var(--space-lg) var(--space-md);

  & h1 {
    flex: 1;
  }
}

.filter-bar {
  display: grid;
  gap: var(--space-sm);
  padding: 0 var(--space-lg) var(--space-sm);

  & .select-chip {
    color: var(--color-text-primary);
  }

  & .select-chip[data-empty='false'] {
    color: var(--color-on-accent);

    & select {
      background: var(--color-accent);
      color: inherit;
    }
  }
}

.timeline-list {
  flex: 1;
  overflow-y: auto;
  padding: 0 var(--space-sm) var(--space-lg) var(--space-lg);
  scroll-padding: var(--space-xxxl);
  scrollbar-gutter: stable;
}

.timeline-end {
  padding: var(--space-lg);
  text-align: center;
}

.axis-row {
  position: relative;
  display: grid;
  grid-template-columns: var(--space-xxxl) minmax(0, 1fr);
  gap: 10px;
  padding-bottom: var(--space-sm);

  &::before {
    position: absolute;
    inset: 0 auto 0 calc(var(--space-lg) - 1px);
    width: 2px;
    background: var(--color-axis);
    content: '';
  }

  &:first-child::before {
    top: 50%;
  }

  /* The shadow leaves a gap in the axis around each marker. */
  & > :is(.type-badge, .axis-dot) {
    position: relative;
    box-shadow: 0 0 0 var(--space-xs) var(--color-background);
  }

  & > .type-badge {
    margin-top: var(--space-sm);
  }
}

.axis-dot {
  width: 10px;
  height: 10px;
  border-radius: var(--radius-pill);
  background: var(--color-text-secondary);
  place-self: center;
}

.day-header {
  padding-top: var(--space-sm);

  & strong {
    color: var(--color-text-primary);
    font: inherit;
  }
}

.upcoming-row {
  padding: 0;

  & .button {
    justify-self: start;
  }
}

.axis-row:has([aria-current='true']) > .type-badge {
  background: var(--type-foreground);
  color: var(--color-on-accent);
}

.card {
  position: relative;
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-compact);
  padding: var(--space-md) 14px;
  border-radius: var(--radius-lg);
  outline-offset: -2px;
  background: var(--color-surface);

  &:hover {
    background: color-mix(in srgb, var(--color-control-background), var(--color-surface));
  }

  &[aria-current='true'] {
    background: var(--color-control-background);
  }

  & > :empty {
    display: none;
  }

  &.card-sealed {
    background: var(--type-tint);
  }
}

.card-sealed .card-badge {
  color: var(--type-foreground);
}

.card-header strong,
.card-excerpt,
.card-labels {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.card-excerpt {
  -webkit-line-clamp: 3;
}

.card-header {
  display: flex;
  gap: var(--space-sm);

  & strong {
    font: var(--font-item-title);
  }

  & .mood-face {
    height: 1.375rem;
    color: var(--type-foreground);
  }

  & time {
    flex: none;
    margin: 2px 0 0 auto;
  }
}

.card-thumbnails {
  display: grid;
  grid-template-columns: repeat(3, minmax(0, 6rem));
  gap: var(--space-compact);

  & .photo {
    aspect-ratio: 1.4;
  }
}

.card-footer {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-xs) 10px;
}

.card-labels {
  flex: 1 1 auto;
  font: var(--font-secondary);
  word-spacing: var(--space-xs);
}

.card-badge {
  display: flex;
  align-items: center;
  gap: var(--space-xs);
}

.timeline-placeholder {
  width: 14rem;
  margin-bottom: var(--space-md);

  & .axis-row > .type-badge {
    margin: 0;
  }

  & :nth-child(odd) > .placeholder-card {
    width: 70%;
  }

  [role='progressbar'] > & {
    filter: grayscale(1);
    animation: pulse 1s var(--easing) infinite alternate;
  }
}

.placeholder-card {
  border-radius: var(--radius-md);
  background: var(--color-surface);
}

@keyframes pulse {
  to {
    opacity: 0.5;
  }
}
