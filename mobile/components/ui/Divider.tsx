import { Box } from '@/components/layout/Box';
import { themedStyles } from '@/theme/styles';

export function Divider() {
  return <Box style={useStyles().line} />;
}

const useStyles = themedStyles(palette => ({
  line: { height: 1, backgroundColor: palette.border },
}));
