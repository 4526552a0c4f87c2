import type { ReactElement } from 'react';

import { splitWebUrl } from '@/lib/markdown/links';
import { markdownParser } from '@/lib/markdown/parser';

import { UrlCard } from './url-card';
import { useOpenUrl } from './use-open-url';

interface LinkCardProps {
  url: string;
}

/** Shows only what the URL itself says: nothing is fetched. */
export function LinkCard({ url }: LinkCardProps): ReactElement {
  const openUrl = useOpenUrl();
  const { domain, path } = splitWebUrl(markdownParser.normalizeLinkText(url));
  return (
    <UrlCard
      role="link"
      icon="link-outline"
      title={domain}
      subtitle={path}
      actionIcon="open-outline"
      onPress={() => openUrl(url)}
    />
  );
}
