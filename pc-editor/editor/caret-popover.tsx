import { useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';

interface CaretPopoverProps {
  textarea: HTMLTextAreaElement;
  offset: number;
  children: ReactNode;
}

/** A textarea does not report where a character is, so a hidden copy of its text is measured. */
function measureCharacter(textarea: HTMLTextAreaElement, offset: number): DOMRect {
  const mirror = document.createElement('div');
  const marker = document.createElement('span');
  mirror.className = 'body-input body-input-mirror';
  mirror.dir = 'auto';
  mirror.style.width = `${textarea.clientWidth}px`;
  mirror.style.top = `${-textarea.scrollTop}px`;
  marker.textContent = textarea.value.charAt(offset);
  mirror.append(textarea.value.slice(0, offset), marker);
  textarea.after(mirror);
  const bounds = marker.getBoundingClientRect();
  mirror.remove();
  return bounds;
}

/** Shows its children below the character at `offset`, or above it near the window's bottom. */
export function CaretPopover({ textarea, offset, children }: CaretPopoverProps): ReactElement {
  const popoverRef = useRef<HTMLDivElement>(null);

  useLayoutEffect(() => {
    const popover = popoverRef.current;
    if (popover === null) return;
    const { left, top, bottom } = measureCharacter(textarea, offset);
    const fitsBelow = bottom + popover.offsetHeight < window.innerHeight;
    popover.style.left = `${Math.min(left, window.innerWidth - popover.offsetWidth)}px`;
    popover.style.top = fitsBelow ? `${bottom}px` : 'auto';
    popover.style.bottom = fitsBelow ? 'auto' : `${window.innerHeight - top}px`;
  }, [textarea, offset]);

  return (
    <div ref={popoverRef} className="popover caret-popover">
      {children}
    </div>
  );
}
