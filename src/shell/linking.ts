import { getPathFromState, type LinkingOptions } from '@react-navigation/native';
import { basePath } from '@/platform/address';
import type { ParamList } from '@/state/routes';
import { ROUTE_GROUPS } from './route-groups';
import { isTab } from './tabs';

export function homePath(isDemo: boolean): string {
  return isDemo ? `${basePath}demo` : basePath;
}

export function isDemoPath(path: string): boolean {
  return `${path}/`.startsWith(`${homePath(true)}/`);
}

export function linkingFor(isDemo: boolean): LinkingOptions<ParamList> {
  const paths = ROUTE_GROUPS.flatMap((group) => Object.entries(group.paths));
  return {
    // With no prefix, a phone opens no link from another app.
    prefixes: [],
    getPathFromState(state, config) {
      const path = getPathFromState(state, config);
      // Without its last slash, the home address is outside the folder that opens offline.
      return `${path}/` === basePath ? basePath : path;
    },
    config: {
      path: homePath(isDemo).replace(/^\/|\/$/g, '') || undefined,
      // A screen opened by its address has the tabs behind it, so that Back has somewhere to go.
      initialRouteName: 'Tabs',
      screens: {
        Tabs: { screens: Object.fromEntries(paths.filter(([name]) => isTab(name))) },
        ...Object.fromEntries(paths.filter(([name]) => !isTab(name))),
      },
    },
  };
}
