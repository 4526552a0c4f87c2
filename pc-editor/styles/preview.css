.preview {
  overflow-y: auto;
  padding-top: var(--space-xs);
  border-radius: var(--radius-sm);

  & > .prompt-text {
    margin-top: var(--space-md);
  }

  & :is(p, h1, h2, h3, h4, h5, h6) {
    unicode-bidi: plaintext;
  }

  & :is(h3, h4, h5, h6) {
    font: var(--font-item-title);
  }

  & :is(code, pre) {
    background: var(--color-background);
    font: var(--font-numeric);
  }

  & code {
    padding: 2px var(--space-xs);
    border-radius: var(--space-xs);
  }

  & pre {
    padding: 0 var(--space-md);
    white-space: pre-wrap;

    &[data-first='true'] {
      padding-top: var(--space-md);
      border-top-left-radius: var(--radius-md);
      border-top-right-radius: var(--radius-md);
    }

    &[data-last='true'] {
      padding-bottom: var(--space-md);
      border-bottom-right-radius: var(--radius-md);
      border-bottom-left-radius: var(--radius-md);
    }
  }

  & hr {
    height: 2px;
    border: 0;
    background: var(--color-axis);
  }

  & table {
    width: 100%;
    border-collapse: collapse;
    font: var(--font-secondary);
    table-layout: fixed;
  }

  & :is(th, td) {
    padding: var(--space-compact) var(--space-sm);
  }

  & tr:nth-child(odd) {
    background: var(--color-background);
  }
}

.preview-section {
  content-visibility: auto;
  contain-intrinsic-size: auto 60rem;

  &:empty {
    height: 60rem;
  }
}

.preview-block {
  display: flex;
  padding-top: var(--gap);

  & > :not(.gutter) {
    flex: 1;
    min-width: 0;
  }
}

.gap-none {
  --gap: 0px;
}

.gap-tight {
  --gap: var(--space-compact);
}

.gap-normal {
  --gap: var(--space-md);
}

.gutter {
  flex: none;
  min-width: 1.875rem;
  padding-right: var(--space-xs);
  color: var(--color-text-secondary);

  & .checkbox {
    outline-offset: -2px;
  }
}

.gutter-bullet {
  padding-left: var(--space-compact);
}

.gutter-quote {
  min-width: var(--space-lg);
  border-left: 3px solid var(--color-axis);

  &[data-continued='true'] {
    margin-top: calc(-1 * var(--gap));
  }
}

.link-card {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  padding: var(--space-md) var(--space-lg);
  border-radius: var(--radius-lg);
  outline-offset: -2px;
  background: var(--color-background);
  color: var(--color-text-secondary);
  font: var(--font-secondary);
  text-decoration: none;

  &:hover {
    background: var(--color-control-background);
  }

  & strong {
    display: block;
    color: var(--color-text-primary);
    font: var(--font-control);
  }
}
