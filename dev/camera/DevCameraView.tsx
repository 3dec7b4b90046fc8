import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useImperativeHandle, useState, type ReactElement } from 'react';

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
    >
      <option value="none">Point at…</option>
      {Object.entries(CAMERA_SAMPLES).map(([value, { label }]) => (
        <option key={value} value={value} label={label} />
      ))}
      <option value="file">Choose an image…</option>
    </select>
  );

  return (
    <>
      <style>{STYLE_SHEET}</style>
      <div className="dev-camera-scene" style={{ opacity: isTorchOn ? 1 : 0.8 }} />
      {frame && <img className="dev-camera-image" alt="" src={frame.uri} />}
      {menu}
    </>
  );
}

// Where the browser has anchor positioning, the image follows the app's viewfinder frame.
const STYLE_SHEET = `
[data-testid='camera-frame'] { anchor-name: --camera-frame; }
.dev-camera-scene {
  position: absolute; inset: 0; background: linear-gradient(160deg, #a08a6e, #4a4034);
}
.dev-camera-image {
  position: absolute; box-sizing: border-box; padding: 9px; border-radius: 20px;
  object-fit: contain; top: 15%; left: 10%; width: 80%; height: 55%;
  position-anchor: --camera-frame; top: anchor(top); left: anchor(left);
  width: anchor-size(width); height: anchor-size(height);
}
.dev-camera {
  position: absolute; top: calc(max(env(safe-area-inset-top), 12px) + 14px); right: 16px;
  z-index: 2; max-width: 28%; padding: 6px; border-radius: 6px; color-scheme: dark;
  font: 12px system-ui, sans-serif;
}`;
