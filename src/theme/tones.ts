import type {ColorName} from './colors';

/** The colour pair of each semantic tone. */
export const tones = {
  neutral: {foreground: 'secondary', background: 'neutralTint'},
  accent: {foreground: 'accent', background: 'accentTint'},
  success: {foreground: 'onSuccessTint', background: 'successTint'},
  warning: {foreground: 'onWarningTint', background: 'warningTint'},
  error: {foreground: 'onErrorTint', background: 'errorTint'},
  pro: {foreground: 'onPro', background: 'pro'},
  solid: {foreground: 'onAccent', background: 'accent'},
} satisfies Record<string, {foreground: ColorName; background: ColorName}>;

export type Tone = keyof typeof tones;
