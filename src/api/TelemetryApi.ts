import type { components } from './generated/schema';

export type UsageRequest = components['schemas']['UsageRequest'];
export type CrashReport = components['schemas']['CrashRequest'];

export interface TelemetryApi {
  sendUsage(request: UsageRequest): Promise<void>;
  sendCrashReport(report: CrashReport): Promise<void>;
}
