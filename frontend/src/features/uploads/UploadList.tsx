import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/metrics';

import { UploadCard } from './UploadCard';
import type { Upload } from './uploadsStore';

export function UploadList({ uploads }: { uploads: Upload[] }): ReactElement {
  return (
    <View style={styles.list}>
      {uploads.map((upload) => (
        <UploadCard key={upload.id} upload={upload} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.md } });
