import Copy01Icon from '@hugeicons/core-free-icons/Copy01Icon';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/controls/IconButton';
import type { Note } from '@/domain/records';

import { useCopyText } from '../hooks/useCopyText';

export function CopyNoteButton({ note }: { note: Note }): ReactElement {
  const copyText = useCopyText('Note copied');
  return <IconButton icon={Copy01Icon} label="Copy note" onPress={() => copyText.run(note.text)} />;
}
