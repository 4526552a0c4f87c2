.attachment-bar {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-sm);

  & > :is(.photo-row, .field-error) {
    width: 100%;
  }
}

.photo {
  position: relative;
  display: grid;
  overflow: hidden;
  border-radius: var(--radius-md);
  background: var(--color-background);
  color: var(--color-text-secondary);
  place-items: center;

  & img {
    position: absolute;
    width: 100%;
    height: 100%;
    object-fit: cover;
  }
}

.photo-row {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-sm);
}

.photo-tile {
  position: relative;
  display: grid;
  width: clamp(5.5rem, 9vw, 7rem);
  aspect-ratio: 4 / 3;
  border-radius: var(--radius-md);
  background: var(--color-background);
  place-items: center;

  & > button:first-child,
  & .photo {
    width: 100%;
    height: 100%;
    border-radius: inherit;
    cursor: zoom-in;
  }

  & .icon-button {
    --control-height: 1.5rem;

    position: absolute;
    top: var(--space-xs);
    right: var(--space-xs);
    font: var(--font-control);
  }

  @media (hover: hover) {
    &:not(:hover, :focus-within) .icon-button {
      opacity: 0;
    }
  }
}

.drop-zone {
  position: relative;
  display: flex;
  flex: 1 1 14rem;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  min-height: 3rem;
  border-radius: var(--radius-md);
  background: var(--color-background);
  color: var(--color-text-secondary);
  cursor: pointer;
  font: var(--font-secondary);

  &:hover,
  [data-drop-target='true'] & {
    color: var(--color-link);
  }

  &:has(:focus-visible) {
    outline: var(--focus-ring);
  }
}

.voice-player {
  display: flex;
  flex: 1 1 20rem;
  align-items: center;
  gap: var(--space-sm);
  min-width: 0;
  padding: var(--space-sm);
  border-radius: var(--radius-lg);
  background: var(--color-background);

  & .numeric-text {
    flex: none;
  }

  & .field-error {
    flex: 1;
  }

  & input {
    flex: 1;
    min-width: 0;
    height: var(--space-compact);
    border-radius: var(--radius-pill);
    background: linear-gradient(
      to right,
      var(--color-accent) calc(var(--progress) * 100%),
      var(--color-axis) 0
    );
    accent-color: var(--color-accent);
    appearance: none;
    cursor: pointer;
  }
}

.photo-viewer {
  width: 80rem;
  height: 100%;

  & .dialog-content {
    grid-template: auto minmax(0, 1fr) / 1fr auto;
    align-items: center;
    height: 100%;
    padding-top: var(--space-lg);
  }

  & .photo {
    grid-column: 1 / -1;
    height: 100%;
  }

  & .photo img {
    object-fit: contain;
  }
}

@media (width >= 70rem) {
  .voice-player {
    flex: 0 1 calc(50% - var(--space-md));
  }
}

.photo-viewer-actions {
  display: flex;
  gap: var(--space-xs);
}
