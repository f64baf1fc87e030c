import { defineRoutes } from '@/state/routes';

export const trendsRoutes = defineRoutes({ Trends: 'trends' }, () => import('./screens'));
