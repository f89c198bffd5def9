import type { Routes } from '../http/routes';

export const liveRoutes: Routes = () => {};
