import type { QrScannerProps, Unsubscribe } from '@/device';

const SCAN_EVERY_MS = 200;

function decodeFrame(video: HTMLVideoElement): string | undefined {
  const { videoWidth: width, videoHeight: height } = video;
  if (width === 0) {
    return undefined;
  }
  const jsQR: typeof import('jsqr').default = require('jsqr');
  const pen = new OffscreenCanvas(width, height).getContext('2d')!;
  pen.drawImage(video, 0, 0);
  return jsQR(pen.getImageData(0, 0, width, height).data, width, height)?.data;
}

/** Shows the camera in the video and reports each QR code that it sees. */
export function watchCamera(
  video: HTMLVideoElement,
  { onScan, onUnavailable }: Pick<QrScannerProps, 'onScan' | 'onUnavailable'>,
): Unsubscribe {
  const opening = navigator.mediaDevices
    .getUserMedia({ video: { facingMode: 'environment' } })
    .then(
      stream => (video.srcObject = stream),
      (error: Error) =>
        onUnavailable(error.name === 'NotAllowedError' ? 'denied' : 'noCamera'),
    );
  const timer = setInterval(() => {
    const text = decodeFrame(video);
    if (text) {
      onScan(text);
    }
  }, SCAN_EVERY_MS);

  return () => {
    clearInterval(timer);
    // Or the last frame would be read again when scanning resumes.
    video.srcObject = null;
    opening.then(stream => stream?.getTracks().forEach(track => track.stop()));
  };
}
