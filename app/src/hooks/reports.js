import { shareCsv } from '../services/shareFile';
import { withQuery } from '../services/transport';
import { api, clock } from '../stores/api';
import { resourceQuery, TRANSIENT, useScreenQuery } from './queryClient';

// A year's register is many megabytes.
const DOWNLOAD_TIMEOUT_MS = 5 * 60_000;

export const useDashboard = () => useScreenQuery(resourceQuery(['dashboard'], '/dashboard'));

export function useReport(name, params) {
  const path = withQuery(`/reports/${name}`, params);
  return useScreenQuery({ ...resourceQuery(['report', path], path), ...TRANSIENT });
}

async function shareExport(businessId, path, fileName) {
  const text = await api.get(path, { businessId, asText: true, timeoutMs: DOWNLOAD_TIMEOUT_MS });
  // Decoding drops the byte order mark, without which Excel misreads Hindi and Tamil names.
  await shareCsv(fileName, text.replace(/^\uFEFF?/, '\uFEFF'));
}

export const shareSalesRegister = (businessId, { from, to }) =>
  shareExport(
    businessId,
    withQuery('/reports/sales-register.csv', { from, to }),
    `sales-register-${from}-to-${to}.csv`,
  );

export const shareBalances = (businessId) =>
  shareExport(businessId, '/reports/balances.csv', `balances-${clock.today()}.csv`);
