import { findLicenseUrl } from '@vadrouille/domain/catalogue/license-url';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorToken } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

import { ExternalLink } from './ExternalLink';

interface LicenseLinksProps {
  /** Each distinct licence gets a link. Other names are left out. */
  names: readonly string[];
  color?: ColorToken;
  /** Precedes the links, on the same row. */
  children?: ReactNode;
}

export function LicenseLinks({
  names,
  color = 'textSecondary',
  children,
}: LicenseLinksProps): ReactElement {
  return (
    <View style={styles.row}>
      {children}
      {[...new Set(names)].map((name) => {
        const url = findLicenseUrl(name);
        return url && <ExternalLink key={name} label={name} url={url} color={color} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
});
