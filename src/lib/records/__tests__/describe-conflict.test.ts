import { describeErasedAttachments } from '../describe-conflict';

const FIRST_PHOTO = { id: 'first', kind: 'photo' } as const;
const SECOND_PHOTO = { id: 'second', kind: 'photo' } as const;
const VOICE_MEMO = { id: 'voice', kind: 'audio' } as const;

it('names what only the other version has, although both have one photo', () => {
  const keptVersion = { attachments: [FIRST_PHOTO] };
  const otherVersion = { attachments: [SECOND_PHOTO, VOICE_MEMO] };
  expect(describeErasedAttachments(keptVersion, otherVersion)).toBe(
    'Keeping only this version erases 1 photo and 1 voice memo.',
  );
});

it('returns null if the kept version has every attachment', () => {
  const keptVersion = { attachments: [FIRST_PHOTO, VOICE_MEMO] };
  expect(describeErasedAttachments(keptVersion, { attachments: [VOICE_MEMO] })).toBeNull();
});
