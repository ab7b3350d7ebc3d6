import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { CredentialsForm } from '@/components/auth/CredentialsForm';
import { LanguageChoice } from '@/components/settings/LanguageChoice';
import { Frame } from '@/components/ui/Page';
import { Column } from '@/components/ui/Stack';
import { Txt } from '@/components/ui/Txt';
import { prefer } from '@/context/preferences';
import { authStrings } from '@/i18n/auth';
import { useStrings } from '@/i18n/strings';
import icon from '../../assets/icons/icon.png';

export function SignInScreen(): ReactElement {
  const t = useStrings(authStrings);
  return (
    <Frame>
      <Column gap={28} style={styles.body}>
        <Column gap={4} style={styles.brand}>
          <Image aria-hidden source={icon} style={styles.mark} />
          <Txt kind="result" role="heading" style={styles.name}>
            {t('brand')}
          </Txt>
          <Txt kind="section" tone="blueText">
            {t('brandLine')}
          </Txt>
          <Txt tone="muted" centered style={styles.tagline}>
            {t('tagline')}
          </Txt>
        </Column>
        <CredentialsForm />
      </Column>
      <View style={styles.language}>
        <LanguageChoice onChange={(language) => void prefer({ language })} />
      </View>
    </Frame>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, justifyContent: 'center', width: '100%', maxWidth: 420, alignSelf: 'center', paddingTop: 20 },
  brand: { alignItems: 'center' },
  mark: { width: 88, height: 88, marginBottom: 12, borderRadius: 26 },
  name: { textTransform: 'uppercase', letterSpacing: 1 },
  tagline: { marginTop: 8 },
  language: { width: 220, alignSelf: 'center' },
});
