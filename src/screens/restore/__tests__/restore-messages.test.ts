import { describeMerge } from '../restore-messages';

describe('describeMerge', () => {
  it.each([
    [3, 2, 1, 'Adds 3 records, brings back 2 you deleted and updates 1.'],
    [1, 0, 1200, 'Adds 1 record and updates 1,200.'],
    [0, 5, 0, 'Brings back 5 records you deleted.'],
    [0, 0, 0, 'Changes nothing'],
  ])(
    'words %i added, %i deleted and %i updated',
    (addedCount, undeletedCount, updatedCount, text) => {
      expect(describeMerge({ addedCount, undeletedCount, updatedCount })).toContain(text);
    },
  );
});
