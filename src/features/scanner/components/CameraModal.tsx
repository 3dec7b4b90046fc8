import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';

import type { Disclosure } from '@/hooks/useDisclosure';

interface CameraModalProps {
  disclosure: Disclosure;
  children: ReactNode;
}

/** Puts a camera screen over a form, which keeps its values and scroll position. */
export function CameraModal({ disclosure, children }: CameraModalProps): ReactElement {
  return (
    <Modal
      visible={disclosure.isOpen}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={disclosure.close}
    >
      {children}
    </Modal>
  );
}
