import type { ReactElement } from 'react';

import { RECORD_TYPES } from '@/lib/records/types';

import { DownloadDraftButton } from '../components/download-draft-button';
import { TypeBadge } from '../components/type-badge';
import { selectHasUnsavedChanges } from '../store/selectors';
import type { SessionEndReason } from '../store/session-slice';
import { usePageSelector } from '../store/store';
import { PinForm } from './pin-form';

const END_REASON_TITLES: Record<SessionEndReason, string> = {
  expired: 'Your session has ended',
  signedOut: 'You’re signed out',
};

export function PinScreen(): ReactElement {
  const endReason = usePageSelector((state) => state.session.endReason);
  const hasUnsavedChanges = usePageSelector(selectHasUnsavedChanges);
  return (
    <main className="pin-screen">
      <div className="type-strand" aria-hidden>
        {RECORD_TYPES.map((type) => (
          <TypeBadge key={type} type={type} />
        ))}
      </div>
      <h1>Daystrand</h1>
      <section className="pin-card">
        <h2>{endReason ? END_REASON_TITLES[endReason] : 'Connect to your phone'}</h2>
        <p className="secondary-text">Enter the PIN from Settings › PC Link on your phone.</p>
        <PinForm />
      </section>
      {hasUnsavedChanges ? (
        <>
          <p className="secondary-text">Your unsaved changes are kept. Connect to carry on.</p>
          <DownloadDraftButton />
        </>
      ) : (
        <p className="prompt-text">Everything stays on your phone.</p>
      )}
    </main>
  );
}
