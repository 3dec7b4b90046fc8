import CompassIcon from '@hugeicons/core-free-icons/CompassIcon';
import InformationCircleIcon from '@hugeicons/core-free-icons/InformationCircleIcon';
import RefreshIcon from '@hugeicons/core-free-icons/RefreshIcon';
import WifiOff02Icon from '@hugeicons/core-free-icons/WifiOff02Icon';
import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { ListCard } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/services/useServices';
import { useLayout } from '@/themes/layout';

import { RequestFailure } from './RequestFailure';
import type { RequestStatus } from '../hooks/useRecommendations';

interface RequestButtonProps {
  status: RequestStatus;
  disabled: boolean;
  onPress: () => void;
}

/** The button that sends the request, below the last failure; or why no request can be sent. */
export function RequestButton({ status, ...buttonProps }: RequestButtonProps): ReactElement {
  const { recommendationClient } = useServices();
  const isOnline = useIsOnline();
  const { isLargeText } = useLayout();

  if (recommendationClient === null) {
    return (
      <ListCard>
        <ListRow
          icon={InformationCircleIcon}
          title="Recommendations are not available"
          caption="This version of Endleaf has no recommendation service, so nothing is sent."
        />
      </ListCard>
    );
  }
  if (!isOnline) {
    return (
      <ListCard>
        <ListRow
          icon={WifiOff02Icon}
          title="Recommendations need a connection"
          caption="Ask again when you are back online."
        />
      </ListCard>
    );
  }
  if (status !== 'idle' && status !== 'loading' && status !== 'success') {
    return (
      <RequestFailure failure={status}>
        <Button label="Try again" icon={RefreshIcon} {...buttonProps} />
      </RequestFailure>
    );
  }
  return (
    <Button
      label="Get recommendations"
      icon={isLargeText ? undefined : CompassIcon}
      isBusy={status === 'loading'}
      {...buttonProps}
    />
  );
}
