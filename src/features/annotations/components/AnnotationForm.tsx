import Camera01Icon from '@hugeicons/core-free-icons/Camera01Icon';
import FavouriteIcon from '@hugeicons/core-free-icons/FavouriteIcon';
import type { ReactElement } from 'react';

import { BookRow } from '@/components/books/BookRow';
import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { LabelsField } from '@/components/fields/LabelsField';
import { TextField } from '@/components/fields/TextField';
import { Screen } from '@/components/layout/Screen';
import { Stack } from '@/components/layout/Stack';

import { QuoteCaptureFlow } from './capture/QuoteCaptureFlow';
import { DraftNotice } from './DraftNotice';
import { useAnnotationEditor, type AnnotationEditorOptions } from '../hooks/useAnnotationEditor';

const TEXT_FIELDS = {
  note: { label: 'Note (required)', placeholder: 'What do you want to remember?', variant: 'body' },
  quote: { label: 'Quote (required)', placeholder: 'Type or paste the passage', variant: 'quote' },
} as const;

export function AnnotationForm(options: AnnotationEditorOptions): ReactElement {
  const { target, book, annotation } = options;
  const editor = useAnnotationEditor(options);
  if (editor.isScanning)
    return <QuoteCaptureFlow onFinish={editor.finishScan} onCancel={editor.cancelScan} />;

  const { input, errors, textInputRef, isDraftRestored, changeInput, discardDraft, saveDraft } =
    editor;
  const isQuote = target.type === 'quote';
  const favoriteButton = (
    <IconButton
      icon={FavouriteIcon}
      label={input.favorite ? 'Remove from favourites' : 'Add to favourites'}
      color={input.favorite ? 'accent' : 'onSurface'}
      isIconFilled={input.favorite}
      onPress={() => changeInput({ favorite: !input.favorite })}
    />
  );

  return (
    <Screen
      kind="form"
      title={`${annotation ? 'Edit' : 'New'} ${target.type}`}
      actions={isQuote && favoriteButton}
      footer={<Button label="Save" isBusy={saveDraft.isRunning} onPress={saveDraft.run} />}
    >
      <Stack>
        <BookRow book={book} numberOfLines={1} />
        {isDraftRestored && (
          <DraftNotice title="Draft restored" actionLabel="Discard" onPress={discardDraft} />
        )}
        {isQuote && (
          <Button
            variant="outlined"
            icon={Camera01Icon}
            label="Scan from page"
            onPress={editor.startScan}
          />
        )}
        <TextField
          {...TEXT_FIELDS[target.type]}
          ref={textInputRef}
          minHeight={180}
          autoFocus={input.text === ''}
          value={input.text}
          error={errors.text}
          hint={
            input.origin === 'ocr' && !annotation ? 'Check the text against the page.' : undefined
          }
          onChangeText={(text) => changeInput({ text })}
        />
        <TextField
          label="Page or location"
          placeholder="42, or Chapter 3"
          value={input.location}
          error={errors.location}
          onChangeText={(location) => changeInput({ location })}
        />
        {isQuote && (
          <TextField
            label="Comment"
            placeholder="Why this passage matters to you"
            minHeight={80}
            value={input.comment}
            error={errors.comment}
            onChangeText={(comment) => changeInput({ comment })}
          />
        )}
        <LabelsField kind="tag" value={input.tags} onChange={(tags) => changeInput({ tags })} />
      </Stack>
    </Screen>
  );
}
