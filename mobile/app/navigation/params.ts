import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type * as routes from '@/app/routes';
import type { Route, TabName } from '@/app/routes/route';

type Routes = typeof routes;
type AllParams = {
  [Name in keyof Routes]: Routes[Name] extends Route<infer Params>
    ? Params
    : never;
};

export type TabParams = Pick<AllParams, TabName>;
export type StackParams = Omit<AllParams, TabName> & {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
};

/** The `route` and `navigation` that a screen is given. */
export type ScreenProps<Name extends keyof AllParams> = StackScreenProps<
  AllParams & StackParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merged into the library's interface
    interface RootParamList extends StackParams {}
  }
  type TabParamList = TabParams;
}
