import { readAlerts } from './alerts.js';
import { readDashboard } from './figures.js';

export const dashboardRoutes = [
  {
    method: 'GET',
    url: '/dashboard',
    access: 'viewBusiness',
    summary: "Today's sales, open orders, low stock and receivables",
    handle: readDashboard,
  },
  {
    method: 'GET',
    url: '/alerts',
    access: 'browse',
    summary: 'What calls for attention, for banners and tab badges',
    handle: readAlerts,
  },
];
