import FileImportIcon from '@hugeicons/core-free-icons/FileImportIcon';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/controls/Button';
import { ListCard } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { formatNumber, joinDetails } from '@/domain/formatting';
import type { ImportSourceType } from '@/domain/importJob';
import type { PickedDocument } from '@/services/DocumentPicker';
import { useLayout } from '@/themes/layout';

import { SOURCE_DESCRIPTIONS } from '../../importMessages';

const KILOBYTE = 1024;

interface FileCardProps {
  document: PickedDocument;
  /** Absent until the file has been recognised. */
  source?: ImportSourceType;
  onChangeFile: () => void;
}

function formatFileSize(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / KILOBYTE);
  return kilobytes < KILOBYTE
    ? `${formatNumber(kilobytes)} KB`
    : `${(kilobytes / KILOBYTE).toFixed(1)} MB`;
}

export function FileCard({ document, source, onChangeFile }: FileCardProps): ReactElement {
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
        caption={joinDetails([
          source && SOURCE_DESCRIPTIONS[source].name,
          formatFileSize(document.byteCount),
        ])}
        numberOfLines={2}
        trailing={isLargeText ? null : changeButton}
      />
      {isLargeText && changeButton}
    </ListCard>
  );
}

const styles = StyleSheet.create({ stackedButton: { alignSelf: 'flex-start' } });
