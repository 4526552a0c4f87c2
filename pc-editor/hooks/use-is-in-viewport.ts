import { useEffect, useState } from 'react';

/** Returns whether the element that receives the returned ref is in the viewport. */
export function useIsInViewport(): [boolean, (element: Element | null) => void] {
  const [element, setElement] = useState<Element | null>(null);
  const [isInViewport, setIsInViewport] = useState(false);
  useEffect(() => {
    if (element === null) return;
    const observer = new IntersectionObserver((entries) =>
      setIsInViewport(entries.at(-1)?.isIntersecting ?? false),
    );
    observer.observe(element);
    return () => observer.disconnect();
  }, [element]);
  return [isInViewport, setElement];
}
