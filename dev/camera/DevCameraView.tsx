import { useQuery } from '@tanstack/react-query';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';

import type { CameraViewProps } from '@/services/Camera';

import { CAMERA_SAMPLES, decodeBarcode } from './cameraSamples';
import { chooseFile } from '../services/browserPickers';

/** A phone reports a barcode again for as long as it stays in view. */
const BARCODE_INTERVAL_MS = 500;

type Subject = keyof typeof CAMERA_SAMPLES | 'none' | 'file';

interface Frame {
  image: Blob;
  uri: string;
  barcode: string | undefined;
}

async function loadFrame(subject: Subject): Promise<Frame | null> {
  if (subject === 'none') return null;
  const image =
    subject === 'file'
      ? await chooseFile('image/*')
      : new Blob([(await CAMERA_SAMPLES[subject].drawImage()).slice()]);
  return image && { image, uri: URL.createObjectURL(image), barcode: await decodeBarcode(image) };
}

/** Shows a sample or a chosen image in place of the camera's, and decodes its barcode. */
export function DevCameraView({
  ref,
  isTorchOn,
  onBarcode,
  onReady,
}: CameraViewProps): ReactElement {
  const [subject, setSubject] = useState<Subject>(onBarcode ? 'none' : 'firstPage');
  const { data: frame } = useQuery({
    queryKey: ['cameraFrame', subject],
    queryFn: () => loadFrame(subject),
  });
  const reportBarcode = useEffectEvent((code: string) => onBarcode?.(code));
  const reportReady = useEffectEvent(() => onReady?.());

  useEffect(() => {
    if (frame) reportReady();
    const barcode = frame?.barcode;
    if (barcode === undefined) return undefined;
    const intervalId = setInterval(() => reportBarcode(barcode), BARCODE_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [frame]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const photo = frame ?? (await loadFrame(subject));
      if (!photo) throw new Error(`The dev camera has no image for subject "${subject}"`);
      return URL.createObjectURL(photo.image);
    },
  }));

  const menu = (
    <select
      className="dev-camera"
      aria-label="Camera sees"
      value={subject}
      onChange={(event) => setSubject(event.target.value as Subject)}
      style={STYLES.menu}
    >
      <option value="none">Point camera at…</option>
      {Object.entries(CAMERA_SAMPLES).map(([value, { label }]) => (
        <option key={value} value={value} label={label} />
      ))}
      <option value="file">Choose an image…</option>
    </select>
  );

  return (
    <>
      <div style={{ ...STYLES.view, filter: isTorchOn ? 'brightness(1.2)' : undefined }}>
        {frame && <img alt="" src={frame.uri} style={STYLES.image} />}
      </div>
      {menu}
    </>
  );
}

const STYLES = {
  view: { position: 'absolute', inset: 0, background: 'linear-gradient(160deg, #8d7860, #3f362c)' },
  image: {
    position: 'absolute',
    top: '45%',
    left: '50%',
    translate: '-50% -50%',
    maxWidth: '77%',
    maxHeight: '55%',
    borderRadius: 10,
  },
  menu: {
    position: 'absolute',
    top: 'calc(max(env(safe-area-inset-top), 12px) + 56px)',
    left: '50%',
    zIndex: 2,
    translate: '-50%',
    padding: '6px 10px',
    borderRadius: 6,
    colorScheme: 'dark',
    font: '13px system-ui, sans-serif',
  },
} satisfies Record<string, CSSProperties>;
