import { accountRoutes } from '../account/routes.js';
import { authRoutes } from '../auth/routes.js';
import { businessRoutes } from '../business/routes.js';
import { categoryRoutes } from '../categories/routes.js';
import { dashboardRoutes } from '../dashboard/routes.js';
import { invoiceRoutes } from '../invoices/routes.js';
import { memberRoutes } from '../members/routes.js';
import { orderRoutes } from '../orders/routes.js';
import { partyRoutes } from '../parties/routes.js';
import { paymentRoutes } from '../payments/routes.js';
import { productRoutes } from '../products/routes.js';
import { reportRoutes } from '../reports/routes.js';
import { stockRoutes } from '../stock/routes.js';
import { waitingBillRoutes } from '../waiting-bills/routes.js';

const serviceRoutes = [
  {
    method: 'GET',
    url: '/health',
    access: 'anyone',
    summary: 'Whether the backend is reachable',
    // Many phones share one carrier address, and each checks its connection here.
    config: { rateLimit: false },
    handle: () => ({ ok: true }),
  },
  {
    method: 'GET',
    url: '/openapi.json',
    access: 'anyone',
    summary: 'This description',
    handle: ({ describeApi }) => describeApi(),
  },
];

export const routes = [
  ...serviceRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...businessRoutes,
  ...memberRoutes,
  ...categoryRoutes,
  ...productRoutes,
  ...stockRoutes,
  ...partyRoutes,
  ...paymentRoutes,
  ...invoiceRoutes,
  ...waitingBillRoutes,
  ...orderRoutes,
  ...dashboardRoutes,
  ...reportRoutes,
];
