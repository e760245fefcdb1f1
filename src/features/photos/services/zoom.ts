export type Size = { width: number; height: number };

/** The scale, and how far the photo's centre lies from the frame's. */
export type Zoom = { scale: number; x: number; y: number };

export const FITTED: Zoom = { scale: 1, x: 0, y: 0 };

const MAX_SCALE = 5;

function clamp(value: number, least: number, most: number): number {
  'worklet';
  return Math.min(most, Math.max(least, value));
}

/** Scales about a point of the frame, so that what is under the fingers stays there. */
export function zoomAbout(
  zoom: Zoom,
  factor: number,
  point: { x: number; y: number },
  frame: Size,
): Zoom {
  'worklet';
  const scale = clamp(zoom.scale * factor, 1, MAX_SCALE);
  const growth = scale / zoom.scale;
  return {
    scale,
    x: zoom.x * growth + (point.x - frame.width / 2) * (1 - growth),
    y: zoom.y * growth + (point.y - frame.height / 2) * (1 - growth),
  };
}

/** Stops the photo's edges at the frame's. `shape` is its width over its height. */
export function keepInFrame({ scale, x, y }: Zoom, frame: Size, shape: number): Zoom {
  'worklet';
  const width = Math.min(frame.width, frame.height * shape) * scale;
  const slackX = Math.max(0, width - frame.width) / 2;
  const slackY = Math.max(0, width / shape - frame.height) / 2;
  return { scale, x: clamp(x, -slackX, slackX), y: clamp(y, -slackY, slackY) };
}
