import Camera01Icon from '@hugeicons/core-free-icons/Camera01Icon';
import KeyboardIcon from '@hugeicons/core-free-icons/KeyboardIcon';
import type { ReactElement } from 'react';

import { PhotoCapture } from '@/components/camera/PhotoCapture';
import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { LineSelector } from './LineSelector';
import type { CaptureProblem } from '../../capture/captureSteps';
import type { Passage } from '../../capture/passage';
import { useQuoteCapture } from '../../hooks/useQuoteCapture';

const TITLE = 'Scan from page';
const TYPE_LABEL = 'Type instead';

const PROBLEMS = {
  noText: {
    illustration: 'search',
    title: 'No text found',
    message: 'Hold the page flat, in good light, and close enough to fill the frame.',
  },
  recognitionFailed: {
    illustration: 'inkBlot',
    title: 'The page could not be read',
    message: 'Try another photo, or type the passage yourself.',
  },
} as const;

interface ProblemStepProps {
  problem: CaptureProblem;
  onRetake: () => void;
  onType: () => void;
}

function ProblemStep({ problem, onRetake, onType }: ProblemStepProps): ReactElement {
  useAnnouncement(PROBLEMS[problem].title);
  return (
    <Screen kind="form" title={TITLE}>
      <EmptyState {...PROBLEMS[problem]}>
        <Button icon={Camera01Icon} label="Retake" onPress={onRetake} />
        <Button variant="outlined" icon={KeyboardIcon} label={TYPE_LABEL} onPress={onType} />
      </EmptyState>
    </Screen>
  );
}

interface QuoteCaptureFlowProps {
  /** The text of `passage` is empty when the reader chose to type before selecting a line. */
  onFinish: (passage: Passage) => void;
  /** Replaces leaving the screen from the first step. */
  onCancel?: () => void;
}

/** The steps before the editor: photographing a page, and choosing its lines. */
export function QuoteCaptureFlow({ onFinish, onCancel }: QuoteCaptureFlowProps): ReactElement {
  const capture = useQuoteCapture(onCancel);
  const { step, pages, isRetake } = capture;
  const page = pages.at(-1);
  const finishCapture = (): void => onFinish(capture.passage);

  if (step === 'noText' || step === 'recognitionFailed')
    return <ProblemStep problem={step} onRetake={capture.retakePhoto} onType={finishCapture} />;
  if (step === 'lines' && page)
    return <LineSelector capture={capture} page={page} onFinish={finishCapture} />;

  return (
    <PhotoCapture
      title={TITLE}
      purpose="Endleaf reads the page from a photo, which never leaves your phone."
      instruction={
        page && !isRetake ? 'Now photograph the next page' : 'Fit the page inside the frame'
      }
      busyMessage="Reading the page…"
      alternative={{ label: TYPE_LABEL, onPress: finishCapture }}
      onPhoto={capture.recognizePhoto}
    />
  );
}
