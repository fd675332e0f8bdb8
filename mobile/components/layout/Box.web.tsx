import { unstable_createElement as tag } from 'react-native-web';
import { pageClass } from '@/theme/pageClass';
import type { BoxProps } from './Box';

const box = pageClass('box');

/** A bare tag, without the dozen hooks that each View runs on the web. */
export function Box({ accessible, collapsable, style, ...rest }: BoxProps) {
  return tag('div', { ...rest, style: [box, style] });
}
