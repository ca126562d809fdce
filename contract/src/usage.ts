import { object, type InferType } from 'yup';
import {
  booleanField,
  INVALID_MESSAGE,
  listField,
  optionalTextField,
  REQUIRED_MESSAGE,
  textField,
} from './fields';
import { LENGTHS } from './limits';

export const USAGE_RETENTION_DAYS = 90;
export const USAGE_BATCH_SIZE = 50;
export const CRASH_MESSAGE_LENGTH = 500;
export const CRASH_STACK_LENGTH = 8000;

const screenName = textField({ min: 1, max: 40 }).matches(/^[A-Za-z]+$/, INVALID_MESSAGE);

const searchSchema = object({
  term: textField(LENGTHS.search),
  hasResults: booleanField().defined(REQUIRED_MESSAGE),
})
  .typeError(INVALID_MESSAGE)
  .nonNullable(INVALID_MESSAGE);

export const usageSchema = object({
  screens: listField(screenName, USAGE_BATCH_SIZE).default([]),
  searches: listField(searchSchema, USAGE_BATCH_SIZE).default([]),
});
export type UsageBatch = InferType<typeof usageSchema>;

export const crashSchema = object({
  message: textField({ min: 1, max: CRASH_MESSAGE_LENGTH }),
  stack: optionalTextField({ min: 0, max: CRASH_STACK_LENGTH }),
  platform: textField({ min: 1, max: 20 }),
});
export type CrashReport = InferType<typeof crashSchema>;
