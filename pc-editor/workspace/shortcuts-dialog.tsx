import type { ReactElement } from 'react';

import { Button } from '../components/button';
import { Dialog } from '../components/dialog';
import { formatShortcut } from './shortcut-keys';

type Shortcut = [description: string, ...keys: string[]];

const SHORTCUT_GROUPS: Record<string, Shortcut[]> = {
  Timeline: [
    ['New record', 'N'],
    ['Search', '/', formatShortcut('K')],
    ['Next record', '↓', 'J'],
    ['Previous record', '↑', 'K'],
    ['Open it', 'Enter'],
    ['Go to the editor', 'E'],
    ['These shortcuts', '?'],
  ],
  Editor: [
    ['Save', formatShortcut('S')],
    ['Bold', formatShortcut('B')],
    ['Tag or person', '#', '@'],
    ['Next list item or row', 'Enter'],
    ['Tick a row', formatShortcut('Enter')],
    ['Move a row', 'Alt+↑', 'Alt+↓'],
    ['Go to the timeline', 'Esc'],
  ],
};

interface ShortcutsDialogProps {
  onDismiss: () => void;
}

export function ShortcutsDialog({ onDismiss }: ShortcutsDialogProps): ReactElement {
  return (
    <Dialog title="Keyboard shortcuts" className="dialog-medium" onDismiss={onDismiss}>
      <div className="columns">
        {Object.entries(SHORTCUT_GROUPS).map(([groupName, shortcuts]) => (
          <section key={groupName}>
            <h3 className="section-label">{groupName}</h3>
            <ShortcutList shortcuts={shortcuts} />
          </section>
        ))}
      </div>
      <div className="dialog-actions">
        <Button variant="primary" onClick={onDismiss}>
          Done
        </Button>
      </div>
    </Dialog>
  );
}

interface ShortcutListProps {
  shortcuts: Shortcut[];
}

export function ShortcutList({ shortcuts }: ShortcutListProps): ReactElement {
  return (
    <dl className="shortcut-list">
      {shortcuts.map(([description, ...keys]) => (
        <div key={description}>
          <dt>{description}</dt>
          {keys.map((key) => (
            <dd key={key}>
              <kbd>{key}</kbd>
            </dd>
          ))}
        </div>
      ))}
    </dl>
  );
}
