import BarcodeScanIcon from '@hugeicons/core-free-icons/BarcodeScanIcon';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { IconButton } from '@/components/controls/IconButton';
import { BarcodeScanner } from '@/features/scanner/components/BarcodeScanner';
import { CameraModal } from '@/features/scanner/components/CameraModal';
import { IsbnTextField } from '@/features/scanner/components/IsbnTextField';
import { useDisclosure } from '@/hooks/useDisclosure';

import type { BookFormControl } from '../../hooks/useBookForm';

export function IsbnField({ control }: { control: BookFormControl }): ReactElement {
  const scanner = useDisclosure();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: 'isbn' });

  return (
    <>
      <IsbnTextField
        ref={ref}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        error={fieldState.error?.message}
        trailing={
          <IconButton
            icon={BarcodeScanIcon}
            label="Scan the barcode"
            color="onSurfaceVariant"
            onPress={scanner.open}
          />
        }
      />
      <CameraModal disclosure={scanner}>
        <BarcodeScanner
          alternative={{ label: 'Manual entry', onPress: scanner.close }}
          onClose={scanner.close}
          onIsbn={({ isbn13 }) => {
            onChange(isbn13);
            scanner.close();
          }}
        />
      </CameraModal>
    </>
  );
}
