import type {ColorName} from './colors';

/** The colour pair of each semantic tone. */
export const tones = {
  neutral: {foreground: 'secondary', background: 'neutralTint'},
  accent: {foreground: 'accent', background: 'accentTint'},
  success: {foreground: 'success', background: 'successTint'},
  warning: {foreground: 'warning', background: 'warningTint'},
  error: {foreground: 'error', background: 'errorTint'},
  pro: {foreground: 'onPro', background: 'pro'},
  solid: {foreground: 'onAccent', background: 'accent'},
} satisfies Record<string, {foreground: ColorName; background: ColorName}>;

export type Tone = keyof typeof tones;
