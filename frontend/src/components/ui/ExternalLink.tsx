import { Link } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorToken } from '@/theme/colors';
import { MIN_TOUCH_TARGET, spacing } from '@/theme/metrics';

import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

// URLs come from imported data: any other scheme could run a script or launch an app.
const WEB_URL_PATTERN = /^https?:\/\//i;

interface ExternalLinkProps {
  /** Null, or a scheme other than http and https, renders `label` as plain text. */
  url: string | null;
  label: string;
  color?: ColorToken;
}

export function ExternalLink({ url, label, color }: ExternalLinkProps): ReactElement {
  if (url === null || !WEB_URL_PATTERN.test(url)) {
    return (
      <View style={styles.row}>
        <Text variant="label" color={color ?? 'textSecondary'} style={styles.label}>
          {label}
        </Text>
      </View>
    );
  }
  return (
    <Link href={url} target="_blank" rel="noopener noreferrer" asChild>
      <PressableScale role="link" aria-label={label} style={styles.row}>
        <Text variant="label" color={color ?? 'accentText'} style={styles.label}>
          {label}
        </Text>
        <Icon name="open-in-new" size={16} color={color ?? 'accentText'} />
      </PressableScale>
    </Link>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_TARGET,
    paddingVertical: spacing.sm,
  },
  label: { flexShrink: 1 },
});
