import { unstable_createElement as tag } from 'react-native-web';
import { pageClass } from '@/theme/pageClass';
import type { WordsProps } from './Words';

const words = pageClass('words');
const oneLine = pageClass('one-line');
const someLines = pageClass('some-lines');

/** A bare tag, without the hooks and contexts of React Native Web's Text. */
export function Words({
  numberOfLines: lines,
  maxFontSizeMultiplier,
  style,
  ...rest
}: WordsProps) {
  const cut = lines === 1 ? oneLine : [someLines, { WebkitLineClamp: lines }];
  return tag('div', { ...rest, style: [words, !!lines && cut, style] });
}
