import type { CrashReport, UsageBatch } from '@solapa/contract';
import type { HttpClient } from './httpClient';

export function createUsageEndpoints(http: HttpClient) {
  return {
    sendBatch: (batch: UsageBatch) => http.post('/usage', batch),
    sendCrash: (report: CrashReport) => http.post('/usage/crashes', report),
  };
}
