import type { CSSProperties } from 'react';
import type { BitmapProps } from './Bitmap';

export function Bitmap({ uri, label = '', fit = 'cover' }: BitmapProps) {
  return (
    <img
      key={uri}
      src={uri}
      alt={label}
      decoding="async"
      draggable={false}
      style={{ ...fill, objectFit: fit }}
    />
  );
}

const fill: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
};
