import {
  useRef,
  useState,
  type ComponentProps,
  type KeyboardEvent,
  type ReactElement,
  type ReactNode,
} from 'react';

import { Button } from './button';

interface PopoverButtonProps extends ComponentProps<typeof Button> {
  panelLabel: string;
  /** The content must take the focus, since the panel closes when the focus leaves it. */
  renderPanel: (closePanel: () => void) => ReactNode;
}

export function PopoverButton({
  panelLabel,
  renderPanel,
  ...buttonProps
}: PopoverButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [button, setButton] = useState<HTMLButtonElement | null>(null);
  const anchorRef = useRef<HTMLDivElement>(null);

  function closePanel(): void {
    setIsOpen(false);
    button?.focus();
  }

  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key !== 'Escape' || !isOpen) return;
    event.preventDefault();
    closePanel();
  }

  return (
    <div
      ref={anchorRef}
      className="popover-anchor"
      // Safari does not focus a clicked button, so the anchor takes the focus in its place.
      tabIndex={-1}
      onKeyDown={handleKeyDown}
      onBlur={(event) => {
        if (!anchorRef.current?.contains(event.relatedTarget)) setIsOpen(false);
      }}
    >
      <Button
        ref={setButton}
        aria-haspopup="dialog"
        aria-expanded={isOpen}
        onClick={() => setIsOpen(!isOpen)}
        {...buttonProps}
      />
      {isOpen && (
        <div ref={keepInViewport} className="popover" role="dialog" aria-label={panelLabel}>
          {renderPanel(closePanel)}
        </div>
      )}
    </div>
  );
}

function keepInViewport(panel: HTMLElement | null): void {
  if (panel === null) return;
  const overflowWidth = panel.getBoundingClientRect().right - document.documentElement.clientWidth;
  if (overflowWidth > 0) panel.style.left = `calc(${-overflowWidth}px - var(--space-xxxl))`;
}
