import type { ReactElement } from 'react';

import { Icon } from '../components/icon';
import { useIsInViewport } from '../hooks/use-is-in-viewport';
import { api } from '../store/api';

interface PhotoProps {
  route: string;
  altText?: string;
}

/** Downloads only what is in view, so that a long timeline does not delay other requests. */
export function Photo({ route, altText = '' }: PhotoProps): ReactElement {
  const [isInViewport, viewportRef] = useIsInViewport();
  const { currentData: url, isError } = api.useGetFileUrlQuery(route, { skip: !isInViewport });
  return (
    <span ref={viewportRef} className="photo">
      {url && <img src={url} alt={altText} draggable={false} />}
      {isError && (
        <span role="img" aria-label="Photo unavailable" title="Photo unavailable">
          <Icon name="image-outline" />
        </span>
      )}
    </span>
  );
}
