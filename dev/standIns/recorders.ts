import type {
  CrashReporter,
  HapticsService,
} from '../../src/types/platformServices';

export interface RecordingHaptics extends HapticsService {
  feedbackTypes: string[];
}

export interface RecordingCrashReporter extends CrashReporter {
  errors: unknown[];
}

export function createRecordingHaptics(): RecordingHaptics {
  const feedbackTypes: string[] = [];
  return {feedbackTypes, triggerFeedback: type => feedbackTypes.push(type)};
}

export function createRecordingCrashReporter(): RecordingCrashReporter {
  const errors: unknown[] = [];
  return {errors, reportError: error => errors.push(error)};
}
