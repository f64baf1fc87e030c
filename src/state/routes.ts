import {
  createNavigationContainerRef,
  useNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { isLocalDate, type LocalDate } from '@/core/time';

export type TabName = 'Today' | 'Programs' | 'Meds' | 'Records' | 'Trends';

type TabParams = Record<Exclude<TabName, 'Trends'>, undefined> & { Trends: { days?: string } | undefined };

/** Each feature adds its screens here, from its `routes.ts`. Parameters come from URLs, so they are untrusted strings. */
export interface RouteParams extends TabParams {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
}

export type RouteName = keyof RouteParams;
export type ParamList = { [Name in RouteName]: RouteParams[Name] };
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<ParamList, Name>;
export type Navigator = NativeStackNavigationProp<ParamList>;

/** Screens that load together, and the URL of each. */
export interface RouteGroup {
  paths: Partial<Record<RouteName, string>>;
  load(): Promise<object>;
}

/** `load` gives a module that exports each route's component as `<Name>Screen`. */
export function defineRoutes<Name extends RouteName>(
  paths: Record<Name, string>,
  load: () => Promise<{ [Each in NoInfer<Name> as `${Each}Screen`]: ComponentType<ScreenProps<Each>> }>,
): RouteGroup {
  return { paths, load };
}

/** For code outside any screen, such as the handler of a tapped reminder. */
export const navigationRef = createNavigationContainerRef<ParamList>();

export function useNavigator(): Navigator {
  return useNavigation() as unknown as Navigator;
}

export function dateParam(text: string | undefined): LocalDate | null {
  return text && isLocalDate(text) ? text : null;
}
