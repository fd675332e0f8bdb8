import {
  createNavigationContainerRef,
  StackActions,
} from '@react-navigation/native';

/** Navigates from outside components. Check `isReady()` first. */
export const appNavigation =
  createNavigationContainerRef<ReactNavigation.RootParamList>();

/** Closes any pushed screens and shows a tab. */
export function openTab<Name extends keyof TabParamList>(
  screen: Name,
  params?: TabParamList[Name]
): void {
  if (!appNavigation.isReady()) return;
  appNavigation.dispatch(StackActions.popTo('Tabs', { screen, params }));
}
