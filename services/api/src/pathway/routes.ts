import type { Routes } from '../http/routes';

export const pathwayRoutes: Routes = () => {};
