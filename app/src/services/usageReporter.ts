import {
  CRASH_MESSAGE_LENGTH,
  CRASH_STACK_LENGTH,
  truncateText,
  USAGE_BATCH_SIZE,
  type CrashReport,
  type UsageBatch,
} from '@solapa/contract';
import { focusManager } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { ignoreError } from '../utils/errors';
import type { Api } from './api/api';
import type { Unsubscribe } from './unsubscribe';
import { readJson, removeByPrefix, STORAGE_KEYS, writeJson } from './storage/jsonStorage';

const FLUSH_INTERVAL_MS = 30_000;

/** Sends usage and crashes without the token. A batch that cannot be sent is dropped. */
export class UsageReporter {
  private batch: UsageBatch = { screens: [], searches: [] };

  constructor(private readonly api: Api['usage']) {}

  start(): Unsubscribe {
    this.sendStoredCrash().catch(ignoreError);
    const timer = setInterval(() => this.flush(), FLUSH_INTERVAL_MS);
    const unsubscribe = focusManager.subscribe(() => this.flush());
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }

  recordScreenView(screenName: string): void {
    this.batch.screens.push(screenName);
    if (this.batch.screens.length >= USAGE_BATCH_SIZE) this.flush();
  }

  recordSearch(term: string, hasResults: boolean): void {
    this.batch.searches.push({ term, hasResults });
    if (this.batch.searches.length >= USAGE_BATCH_SIZE) this.flush();
  }

  /** Resolves once the report is stored, so that a fatal crash is sent at the next launch. */
  async reportCrash(error: unknown): Promise<void> {
    const stackFrames =
      error instanceof Error ? (error.stack ?? '').replace(error.message, '') : '';
    const report: CrashReport = {
      message: truncateText(String(error), CRASH_MESSAGE_LENGTH),
      stack: stackFrames.slice(0, CRASH_STACK_LENGTH),
      platform: Platform.OS,
    };
    await writeJson(STORAGE_KEYS.crash, report).catch(ignoreError);
    this.sendStoredCrash().catch(ignoreError);
  }

  private async sendStoredCrash() {
    const report = await readJson<CrashReport>(STORAGE_KEYS.crash);
    if (!report) return;
    await this.api.sendCrash(report);
    await removeByPrefix(STORAGE_KEYS.crash);
  }

  private flush() {
    if (this.batch.screens.length + this.batch.searches.length === 0) return;
    this.api.sendBatch(this.batch).catch(ignoreError);
    this.batch = { screens: [], searches: [] };
  }
}
