*,
*::before,
*::after {
  box-sizing: border-box;
  margin: 0;
  scrollbar-color: var(--color-axis) transparent;
  scrollbar-width: thin;
}

:root {
  --control-height: 2.125rem;
  --space-compact: calc((var(--space-xs) + var(--space-sm)) / 2);
  --focus-ring: 2px solid var(--color-link);
  /* A control's background is one step from its container's. */
  --control-color: var(--color-surface);
}

body {
  background: var(--color-background);
  color: var(--color-text-primary);
  font: var(--font-body);
  overflow-wrap: anywhere;
}

h1 {
  font: var(--font-display);
  letter-spacing: var(--tracking-display);
}

h2 {
  font: var(--font-title);
}

ul {
  padding: 0;
  list-style: none;
}

a,
.label-text {
  color: var(--color-link);
}

button,
input,
select,
textarea {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

button,
select {
  cursor: pointer;
  text-align: start;
}

::placeholder {
  color: var(--color-text-secondary);
  opacity: 1;
}

:focus-visible {
  outline: var(--focus-ring);
  outline-offset: 2px;
}

kbd {
  padding: 2px var(--space-compact);
  border-radius: var(--radius-sm);
  background: var(--color-control-background);
  color: var(--color-text-secondary);
  font: var(--font-numeric);
  white-space: nowrap;
}

.secondary-text {
  color: var(--color-text-secondary);
  font: var(--font-secondary);
}

.numeric-text {
  color: var(--color-text-secondary);
  font: var(--font-numeric);
}

.section-label {
  color: var(--color-text-secondary);
  font: var(--font-label);
  letter-spacing: var(--tracking-label);
  text-transform: uppercase;
}

.prompt-text {
  color: var(--color-text-secondary);
  font-style: italic;
}

.done-text {
  color: var(--color-text-secondary);
  text-decoration: line-through;
}

.truncated-text {
  overflow: hidden;
  max-width: 10rem;
  text-overflow: ellipsis;
}

.field-error {
  color: var(--color-danger);
  font: var(--font-control);
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

.icon {
  display: inline-flex;
  flex: none;
  width: 1.125em;
  height: 1.125em;
}

/* The classes of the ionicons package's markup. */
.ionicon {
  width: 100%;
  fill: currentColor;
  stroke: currentColor;
}

.ionicon-fill-none {
  fill: none;
}

.ionicon-stroke-width {
  stroke-width: 32px;
}

.mood-face {
  flex: none;
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 1.4;
}

.type-badge {
  display: grid;
  flex: none;
  width: var(--space-xxxl);
  height: var(--space-xxxl);
  border-radius: var(--radius-md);
  background: var(--type-tint);
  color: var(--type-foreground);
  place-items: center;
}

@media (prefers-reduced-motion: reduce) {
  :root {
    --easing: step-start;
  }
}
