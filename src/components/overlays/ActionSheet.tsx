import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import type { OverlayProps } from './Overlay';
import { Sheet } from './Sheet';
import { useActionAfterClose } from './useActionAfterClose';
import { ListRow, type ListRowProps } from '../layout/ListRow';

export interface SheetAction extends ListRowProps {
  onPress: () => void;
}

interface ActionSheetProps extends Omit<OverlayProps, 'onClosed'> {
  title: string;
  actions: readonly SheetAction[];
}

/** A sheet of rows. The chosen action runs after the sheet has closed, so it may open another. */
export function ActionSheet({ title, actions, isOpen, onClose }: ActionSheetProps): ReactElement {
  const { closeThenRun, runPendingAction } = useActionAfterClose(onClose);
  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose} onClosed={runPendingAction}>
      <View>
        {actions.map((action, index) => (
          <Fragment key={action.title}>
            {index > 0 && <Divider bold />}
            <ListRow {...action} onPress={() => closeThenRun(action.onPress)} />
          </Fragment>
        ))}
      </View>
    </Sheet>
  );
}
