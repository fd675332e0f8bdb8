import { t } from 'i18next';
import { create } from 'zustand';

export interface ToastAction {
  label: string;
  onPress: () => unknown;
}

export interface Toast {
  id: number;
  message: string;
  failed: boolean;
  action?: ToastAction;
}

interface ToastOptions {
  undo?: () => unknown;
  /** Any action other than Undo. */
  action?: ToastAction;
  failed?: boolean;
}

interface ToastState {
  toast: Toast | null;
  /** Heights of the bars at the foot of the screen, which a toast clears. */
  bars: Record<string, number>;
}

export const useToasts = create<ToastState>(() => ({ toast: null, bars: {} }));

let lastId = 0;

/** Shows one short message, in place of the one before. */
export function showToast(
  message: string,
  { undo, action, failed = false }: ToastOptions = {}
): void {
  useToasts.setState({
    toast: {
      id: ++lastId,
      message,
      failed,
      action: undo ? { label: t('common.undo'), onPress: undo } : action,
    },
  });
}

export function dismissToast(): void {
  useToasts.setState({ toast: null });
}

/** Keeps toasts above a bar, until the returned function is called. */
export function reserveBar(id: string, height: number): () => void {
  useToasts.setState(({ bars }) => ({ bars: { ...bars, [id]: height } }));
  return () =>
    useToasts.setState(({ bars: { [id]: _, ...bars } }) => ({ bars }));
}
