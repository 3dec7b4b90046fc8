import type { ReactElement } from 'react';

import { useAction } from '@/hooks/useAction';
import { useServices } from '@/services/useServices';

import { useCameraPermission } from './useCameraPermission';
import { Button } from '../controls/Button';
import { EmptyState } from '../feedback/EmptyState';
import { ErrorState } from '../feedback/ErrorState';
import { Screen } from '../layout/Screen';

interface LabelledAction {
  label: string;
  onPress: () => void;
}

export interface CameraFlowProps {
  title: string;
  /** One sentence that says why the camera is needed. */
  purpose: string;
  /** The way to continue without a camera. */
  alternative: LabelledAction;
  /** Replaces going back. */
  onClose?: () => void;
}

interface CameraUnavailableProps {
  flow: CameraFlowProps;
  heading: string;
  message: string;
  action: LabelledAction;
  secondaryAction?: LabelledAction;
}

export function CameraUnavailable({
  flow,
  heading,
  message,
  action,
  secondaryAction,
}: CameraUnavailableProps): ReactElement {
  return (
    <Screen kind="form" title={flow.title} onBack={flow.onClose}>
      <EmptyState illustration="camera" title={heading} message={message}>
        <Button {...action} />
        {secondaryAction && <Button variant="outlined" {...secondaryAction} />}
        <Button variant="outlined" {...flow.alternative} />
      </EmptyState>
    </Screen>
  );
}

/** Renders `children` once the camera permission is granted, and a whole screen until then. */
export function CameraPermissionGate({
  children,
  ...flow
}: CameraFlowProps & { children: ReactElement }): ReactElement {
  const { camera } = useServices();
  const { data: permission, isError, refetch } = useCameraPermission();
  const requestPermission = useAction(async () => {
    await camera.requestPermission();
    await refetch();
  }, 'The camera could not be opened. Try again.');
  const openSettings = useAction(() => camera.openSettings(), 'Settings could not be opened.');

  switch (permission) {
    case 'granted':
      return children;
    case 'undetermined':
      return (
        <CameraUnavailable
          flow={flow}
          heading="Use your camera"
          message={`${flow.purpose} Your phone will ask for permission next.`}
          action={{ label: 'Continue', onPress: requestPermission.run }}
        />
      );
    case 'denied':
      return (
        <CameraUnavailable
          flow={flow}
          heading="Camera not allowed"
          message={`${flow.purpose} You can still allow it.`}
          action={{ label: 'Ask again', onPress: requestPermission.run }}
          secondaryAction={{ label: 'Open Settings', onPress: openSettings.run }}
        />
      );
    case 'blocked':
      return (
        <CameraUnavailable
          flow={flow}
          heading="Camera access is off"
          message={`${flow.purpose} You can turn it on in your phone’s Settings.`}
          action={{ label: 'Open Settings', onPress: openSettings.run }}
        />
      );
    case undefined:
      return (
        <Screen kind="form" title={flow.title} onBack={flow.onClose}>
          {isError && <ErrorState onRetry={() => void refetch()} />}
        </Screen>
      );
  }
}
