.record-editor {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  border-radius: inherit;

  &[data-drop-target='true'] {
    outline: 2px dashed var(--color-link);
  }

  & > .banner {
    margin: var(--space-sm) var(--space-xxl) 0;
  }
}

.editor-header {
  display: flex;
  align-items: flex-start;
  gap: var(--space-sm);
  padding: var(--space-xl) var(--space-xxl) var(--space-xs);

  & > .type-badge {
    width: var(--control-height);
    height: var(--control-height);
  }
}

.time-fields {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  gap: var(--space-sm);

  & > .field-error {
    width: 100%;
  }
}

.editor-actions {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  margin-left: auto;

  /* A fixed width keeps the chips from wrapping when the text changes. */
  & > [role='status'] {
    width: 15ch;
    text-align: end;
    white-space: nowrap;
  }
}

.date-time-label {
  display: grid;
  gap: var(--space-sm);

  & input {
    outline-offset: -2px;
  }
}

.editor-fields {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: var(--space-lg);
  overflow-y: auto;
  padding: var(--space-md) var(--space-xxl) var(--space-xl);
}

.title-input {
  width: 100%;
  outline: none;
  font: var(--font-display);
  letter-spacing: var(--tracking-display);
  text-overflow: ellipsis;
}

.body-editor {
  position: relative;
  display: grid;
  flex: 1 0 0;
  grid-template: minmax(0, 1fr) / repeat(2, minmax(0, 1fr));
  column-gap: var(--space-xxl);
  min-height: 14rem;

  & > .field-error {
    grid-column: 1 / -1;
    margin-top: var(--space-sm);
  }
}

.source-column {
  display: flex;
  flex-direction: column;
  border-radius: var(--radius-lg);
  background: var(--color-background);

  &:has(textarea:focus) {
    outline: 1px solid var(--color-axis);
  }

  &:has([aria-invalid='true']) {
    outline: 1px solid var(--color-danger);
  }
}

.body-input-frame {
  position: relative;
  flex: 1;
  overflow: hidden;
}

.body-input {
  position: absolute;
  width: 100%;
  height: 100%;
  padding: var(--space-lg);
  outline: none;
  font: var(--font-numeric);
  font-size: 0.875rem;
  line-height: 1.5rem;
  overflow-wrap: break-word;
  resize: none;
  scroll-padding: var(--space-lg);
  white-space: pre-wrap;
}

.body-input-mirror {
  visibility: hidden;
}

.body-toolbar {
  display: flex;
  align-items: center;
  padding: var(--space-xs) var(--space-sm) var(--space-sm);

  & .numeric-text {
    margin-left: var(--space-sm);
  }
}

.preview-toggle {
  position: absolute;
  right: var(--space-sm);
  bottom: var(--space-sm);
  display: none;
  grid-area: 1 / 1 / 2 / 2;
}

@media (width < 70rem) {
  .editor-header {
    flex-wrap: wrap;
  }

  .time-fields {
    flex-basis: 100%;
    order: 1;
  }
}

@media (width < 40rem) {
  .record-pane {
    --space-xxl: var(--space-md);
  }

  .editor-actions kbd {
    display: none;
  }

  .editor-actions > [role='status'] {
    width: auto;
    font: var(--font-caption);
  }

  .body-editor {
    grid-template-columns: minmax(0, 1fr);
  }

  .body-editor[data-preview-selected='true'] .source-column,
  .body-editor[data-preview-selected='false'] .preview {
    display: none;
  }

  .preview-toggle {
    display: inline-flex;
  }
}
