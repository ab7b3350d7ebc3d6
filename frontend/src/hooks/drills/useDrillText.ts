import type { Drill, DrillText } from '@hoops/core/catalog/drill.ts';
import { mirrorText } from '@hoops/core/catalog/mirrorWords.ts';
import { useMemo } from 'react';
import { useLanguage } from '@/i18n/strings';
import { useMirroredDrills } from './useMirroredDrills';

/** A drill's text in the reader's language, with left and right as its diagram shows them. */
export function useDrillText({ text }: Drill): DrillText {
  const language = useLanguage();
  const [mirrored] = useMirroredDrills();
  return useMemo(() => (mirrored ? mirrorText(text[language], language) : text[language]), [text, language, mirrored]);
}
