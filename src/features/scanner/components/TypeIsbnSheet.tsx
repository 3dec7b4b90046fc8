import { useState, type ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { Stack } from '@/components/layout/Stack';
import type { OverlayProps } from '@/components/overlays/Overlay';
import { Sheet } from '@/components/overlays/Sheet';
import { useActionAfterClose } from '@/components/overlays/useActionAfterClose';
import { INVALID_ISBN_MESSAGE, parseIsbn, type Isbn } from '@/domain/isbn';

import { IsbnTextField } from './IsbnTextField';

interface IsbnFormProps {
  onIsbn: (isbn: Isbn) => void;
}

function IsbnForm({ onIsbn }: IsbnFormProps): ReactElement {
  const [text, setText] = useState('');
  const [rejectedText, setRejectedText] = useState<string | null>(null);

  function submitText(): void {
    const isbn = parseIsbn(text);
    if (isbn) onIsbn(isbn);
    else setRejectedText(text);
  }

  return (
    <Stack>
      <IsbnTextField
        autoFocus
        enterKeyHint="search"
        hint="It is by the barcode, or on the copyright page."
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
        error={text === rejectedText ? INVALID_ISBN_MESSAGE : undefined}
      />
      <Button label="Look up" onPress={submitText} />
    </Stack>
  );
}

export function TypeIsbnSheet({
  isOpen,
  onClose,
  onIsbn,
}: OverlayProps & IsbnFormProps): ReactElement {
  const { closeThenRun, runPendingAction } = useActionAfterClose(onClose);
  return (
    <Sheet title="Type the ISBN" isOpen={isOpen} onClose={onClose} onClosed={runPendingAction}>
      <IsbnForm onIsbn={(isbn) => closeThenRun(() => onIsbn(isbn))} />
    </Sheet>
  );
}
