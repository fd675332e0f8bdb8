import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribe(listener: () => void) {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach(one => one.remove());
}

export const useKeyboardOpen = (): boolean =>
  useSyncExternalStore(subscribe, () => Keyboard.isVisible());
