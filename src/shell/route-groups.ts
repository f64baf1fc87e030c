import { backupRoutes } from '@/features/backup';
import { checkInRoutes } from '@/features/check-in';
import { conditionsRoutes } from '@/features/conditions';
import { healthRoutes } from '@/features/health';
import { importRoutes } from '@/features/import';
import { medsRoutes } from '@/features/meds';
import { onboardingRoutes } from '@/features/onboarding';
import { programsRoutes } from '@/features/programs';
import { progressRoutes } from '@/features/progress';
import { recordsRoutes } from '@/features/records';
import { remindersRoutes } from '@/features/reminders';
import { reportRoutes } from '@/features/report';
import { settingsRoutes } from '@/features/settings';
import { syncRoutes } from '@/features/sync';
import { todayRoutes } from '@/features/today';
import { trendsRoutes } from '@/features/trends';
import type { RouteGroup } from '@/state/routes';

/** In the order in which they are fetched once the first screen shows. */
export const ROUTE_GROUPS: RouteGroup[] = [
  todayRoutes,
  onboardingRoutes,
  settingsRoutes,
  recordsRoutes,
  backupRoutes,
  checkInRoutes,
  trendsRoutes,
  programsRoutes,

  medsRoutes,
  progressRoutes,
  conditionsRoutes,
  remindersRoutes,
  healthRoutes,
  importRoutes,
  reportRoutes,
  syncRoutes,
];
