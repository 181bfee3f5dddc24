import type { Author } from '@vadrouille/domain/contributions/author';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { PressableScale } from '@/components/ui/PressableScale';
import { MIN_TOUCH_TARGET } from '@/theme/metrics';

export function openPublicProfile(id: string): void {
  router.navigate({ pathname: '/explorer/[id]', params: { id } });
}

interface AuthorLinkProps {
  /** Without an author, `children` are not a link. */
  author?: Author | null;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function AuthorLink({ author, style, children }: AuthorLinkProps): ReactElement {
  const { t } = useTranslation('explorers');
  if (!author) return <View style={style}>{children}</View>;
  return (
    <PressableScale
      accessibilityHint={t('openProfile')}
      style={[styles.link, style]}
      onPress={() => openPublicProfile(author.id)}
    >
      {children}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
});
