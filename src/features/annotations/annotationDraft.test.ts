import { changeDraft, createAnnotationDraft, validateAnnotationInput } from './annotationDraft';

const { initialInput } = createAnnotationDraft(null);

it('removes a draft that is changed back to its initial input', () => {
  const draft = { initialInput, input: { ...initialInput, text: 'Typed' } };
  expect(changeDraft(draft, { text: '' })).toBeNull();
});

it('resets the origin when scanned text is erased', () => {
  const input = { ...initialInput, text: 'Scanned', location: '108', origin: 'ocr' } as const;
  expect(changeDraft({ initialInput, input }, { text: '' })?.input.origin).toBe('typed');
});

it('names the limit of a field that is too long', () => {
  const input = { ...initialInput, text: 'Typed', location: '9'.repeat(201) };
  expect(validateAnnotationInput('quote', input)).toEqual({
    location: 'Use at most 200 characters',
  });
});
