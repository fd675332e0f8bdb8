import { createContext, use, useMemo, useState, type ReactNode } from 'react';
import ImageViewing from 'react-native-image-viewing';
import { stage } from '@/theme/tokens';

export interface ViewerPagesProps {
  count: number;
  index: number;
  onIndex: (index: number) => void;
  onClose: () => void;
  /** The addresses of the pictures before, at and after `index`. */
  uris: readonly [Uri, Uri, Uri];
  label: string;
  header: ReactNode;
  footer: ReactNode;
}
type Uri = string | null | undefined;

const BLANK = { uri: '' };

// The viewer takes its bars as components, which must not change as it draws.
const Bars = createContext<{ header?: ReactNode; footer?: ReactNode }>({});
const Header = () => use(Bars).header;
const Footer = () => use(Bars).footer;

/** Full-screen pages to swipe and pinch. */
export function ViewerPages(props: ViewerPagesProps) {
  const { count, index, uris, onIndex, onClose } = props;
  const [before, shown, after] = uris;
  // The viewer starts afresh whenever this prop changes.
  const [firstIndex] = useState(index);
  const images = useMemo(
    () =>
      Array.from({ length: count }, (_, at) => {
        const uri = [before, shown, after][at - index + 1];
        return uri ? { uri, headers: {} } : BLANK;
      }),
    [count, index, before, shown, after]
  );
  return (
    <Bars value={props}>
      <ImageViewing
        visible
        images={images}
        imageIndex={firstIndex}
        keyExtractor={(_, at) => `${at} ${images[at]?.uri}`}
        backgroundColor={stage.ground}
        onImageIndexChange={onIndex}
        onRequestClose={onClose}
        HeaderComponent={Header}
        FooterComponent={Footer}
      />
    </Bars>
  );
}
