import { useDeferredValue, useEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { QuestionDialog } from '@/components/ui/QuestionDialog';
import { ToastBar } from '@/components/ui/ToastBar';
import { onDismissKey } from '@/services/dismissKey';
import { useOverlays } from '@/stores/overlays';
import { useQuestions } from '@/stores/questions';
import { themedStyles } from '@/theme/styles';
import { AfterFirstFrame } from './AfterFirstFrame';
import { Backstage } from './Backstage';
import { Box } from './Box';

/** Stacks sheets over the app, a question over those, and toasts over all. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const overlays = useOverlays();
  // Taking a sheet apart and waking the page are slow, so what Save did shows first.
  const closing = useDeferredValue(overlays).filter(
    ({ id }) => !overlays.some(open => open.id === id)
  );
  const question = useQuestions(all => all[0]);
  const topId = question?.id ?? overlays.at(-1)?.id;
  const covered = topId !== undefined;

  useEffect(() => {
    if (!covered) return undefined;
    return onDismissKey(() => {
      const [asked] = useQuestions.getState();
      if (asked) asked.answer(null);
      else useOverlays.getState().at(-1)?.dismiss();
    });
  }, [covered]);

  useEffect(() => {
    if (question) Keyboard.dismiss();
  }, [question]);

  return (
    <Box style={styles.page}>
      <Backstage hidden={covered || closing.length > 0}>{children}</Backstage>
      {[...overlays, ...closing].map((sheet, at) => (
        <Backstage
          key={sheet.id}
          hidden={sheet.id !== topId}
          closed={at >= overlays.length}
        >
          {sheet.content}
        </Backstage>
      ))}
      {question && <QuestionDialog key={question.id} question={question} />}
      <AfterFirstFrame>
        <ToastBar overSheet={covered} />
      </AfterFirstFrame>
    </Box>
  );
}

const useStyles = themedStyles(palette => ({
  page: { flex: 1, backgroundColor: palette.page },
}));
