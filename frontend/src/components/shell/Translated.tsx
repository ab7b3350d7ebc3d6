import type { Language } from '@hoops/core/player/terms.ts';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LanguageContext } from '@/i18n/strings';

/** The app's one `useTranslation`: each call copies the i18next instance, which is too slow for every row of a list. */
export function Translated({ children }: { children: ReactNode }): ReactElement {
  return <LanguageContext value={useTranslation().i18n.language as Language}>{children}</LanguageContext>;
}
