import { html } from '../../core';

import type { Html } from '../../core';

// The white border that scanners need, in modules.
const QUIET_ZONE = 4;

/** Drawn once and shown by `<use href="#qr">`, so that a full sheet stays small. */
export function qrSymbol(text: string): Html {
  const { create }: typeof import('qrcode') = require('qrcode');
  const { size, data } = create(text).modules;
  const strokes = Array.from({ length: size }, (_, row) =>
    [
      ...data
        .subarray(row * size, (row + 1) * size)
        .join('')
        .matchAll(/1+/g),
    ].map(run => `M${run.index} ${row}.5h${run[0].length}`),
  );
  const side = size + 2 * QUIET_ZONE;
  return html`<svg class="unseen" aria-hidden="true">
    <symbol id="qr" viewBox="${-QUIET_ZONE} ${-QUIET_ZONE} ${side} ${side}">
      <path d="${strokes}" stroke="#000" shape-rendering="crispEdges" />
    </symbol>
  </svg>`;
}
