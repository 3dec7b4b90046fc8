import FileImportIcon from '@hugeicons/core-free-icons/FileImportIcon';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatNumber, joinDetails } from '@/domain/formatting';
import type { PickedDocument } from '@/services/DocumentPicker';
import { useLayout } from '@/themes/layout';

import { ListCard } from './Card';
import { ListRow } from './ListRow';
import { Button } from '../controls/Button';

const KILOBYTE = 1024;

interface PickedFileCardProps {
  document: PickedDocument;
  /** Shown before the size. Absent until the file has been recognised. */
  description?: string;
  onChangeFile: () => void;
}

function formatFileSize(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / KILOBYTE);
  return kilobytes < KILOBYTE
    ? `${formatNumber(kilobytes)}\u00A0KB`
    : `${(kilobytes / KILOBYTE).toFixed(1)}\u00A0MB`;
}

export function PickedFileCard({
  document,
  description,
  onChangeFile,
}: PickedFileCardProps): ReactElement {
  const { isLargeText } = useLayout();
  const changeButton = (
    <Button
      variant="text"
      label="Change"
      accessibilityLabel="Change file"
      onPress={onChangeFile}
      style={isLargeText && styles.stackedButton}
    />
  );
  return (
    <ListCard>
      <ListRow
        icon={isLargeText ? undefined : FileImportIcon}
        title={document.name}
        caption={joinDetails([description, formatFileSize(document.byteCount)])}
        numberOfLines={2}
        trailing={isLargeText ? null : changeButton}
      />
      {isLargeText && changeButton}
    </ListCard>
  );
}

const styles = StyleSheet.create({ stackedButton: { alignSelf: 'flex-start' } });
