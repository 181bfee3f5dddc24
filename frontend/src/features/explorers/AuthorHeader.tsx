import type { Author } from '@vadrouille/domain/contributions/author';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/metrics';

import { AuthorLink } from './AuthorLink';

interface AuthorHeaderProps {
  author: Author | null;
  caption: string;
  trailing?: ReactNode;
}

export function AuthorHeader({ author, caption, trailing }: AuthorHeaderProps): ReactElement {
  const { t } = useTranslation('community');
  const name = author?.displayName ?? null;
  return (
    <AuthorLink author={author} style={styles.header}>
      <Avatar name={name} size={40} />
      <View style={styles.texts}>
        <View style={styles.nameRow}>
          <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
            {name ?? t('unnamedAuthor')}
          </Text>
          {trailing}
        </View>
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      </View>
    </AuthorLink>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  // `trailing` wraps under a long name.
  nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { flexGrow: 1, maxWidth: '100%' },
  texts: { flex: 1 },
});
