import { StyleSheet } from 'react-native';
import { inter } from '@/platform/fonts';

export const TYPE = StyleSheet.create({
  title: { ...inter('900'), fontSize: 26, lineHeight: 32, letterSpacing: -0.4 },
  sheetTitle: { ...inter('900'), fontSize: 20, lineHeight: 26 },
  heading: { ...inter('800'), fontSize: 18, lineHeight: 24 },
  rowTitle: { ...inter('700'), fontSize: 16, lineHeight: 22 },
  button: { ...inter('800'), fontSize: 16, lineHeight: 22 },
  body: { ...inter('400'), fontSize: 14, lineHeight: 20 },
  strong: { ...inter('700'), fontSize: 14, lineHeight: 20 },
  caption: { ...inter('400'), fontSize: 12, lineHeight: 17 },
  tab: { ...inter('600'), fontSize: 11, lineHeight: 15 },
  section: { ...inter('800'), fontSize: 11, lineHeight: 15, letterSpacing: 1.5, textTransform: 'uppercase' },
  label: { ...inter('800'), fontSize: 11, lineHeight: 15, letterSpacing: 0.5, textTransform: 'uppercase' },
  figure: { ...inter('900'), fontSize: 24, lineHeight: 30, fontVariant: ['tabular-nums'] },
  result: { ...inter('900'), fontSize: 32, lineHeight: 38, fontVariant: ['tabular-nums'] },
  reps: { ...inter('900'), fontSize: 48, lineHeight: 56, fontVariant: ['tabular-nums'] },
  timer: { ...inter('900'), fontSize: 72, lineHeight: 80, letterSpacing: -2, fontVariant: ['tabular-nums'] },
});

export type TextKind = keyof typeof TYPE;
