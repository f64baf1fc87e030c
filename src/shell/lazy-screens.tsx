import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import type { RouteGroup } from '@/state/routes';
import { ROUTE_GROUPS } from './route-groups';

type Screens = Record<string, ComponentType<object> | undefined>;

const loaded = new Map<RouteGroup, Screens>();

async function load(group: RouteGroup): Promise<Screens> {
  const screens = loaded.get(group) ?? ((await group.load()) as Screens);
  loaded.set(group, screens);
  return screens;
}

/** `React.lazy` would hold a screen back for 300 ms after its code arrived. */
function lazyScreen(group: RouteGroup, name: string): ComponentType<object> {
  return function LazyScreen(props): ReactElement | null {
    const [screens, setScreens] = useState(loaded.get(group));
    useEffect(() => {
      load(group).then(setScreens, (error: unknown) =>
        setScreens(() => {
          throw error;
        }),
      );
    }, []);
    const Screen = screens?.[`${name}Screen`];
    return Screen ? <Screen {...props} /> : null;
  };
}

export const SCREENS = ROUTE_GROUPS.flatMap((group) =>
  Object.keys(group.paths).map((name) => ({ name, component: lazyScreen(group, name) })),
);

/** Fetches screens' code ahead of need. One that fails is tried again, and reported, when it is opened. */
export async function preloadScreens(groups = ROUTE_GROUPS): Promise<void> {
  for (const group of groups) await Promise.allSettled([load(group)]);
}
