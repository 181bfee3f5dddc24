import { useMutation } from '@tanstack/react-query';
import type { Walk } from '@vadrouille/domain/walks/walk-geometry';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import type Svg from 'react-native-svg';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { PlaceAction } from '@/features/places/placeAction';
import { createFileName } from '@/services/files/createFileName';
import { saveFile } from '@/services/files/saveFile';

import { IMAGE_SIZE, WalkImage } from './WalkImage';

/** A phone renders the view at the density of its screen. */
const EXPORT_SIZE = Platform.select({
  web: { width: 3 * IMAGE_SIZE.width, height: 3 * IMAGE_SIZE.height },
});

async function renderPng(svg: Svg): Promise<Uint8Array<ArrayBuffer>> {
  const base64 = await new Promise<string>((resolve) => svg.toDataURL(resolve, EXPORT_SIZE));
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}

function WalkImageSheet({ walk, onClose }: { walk: Walk; onClose: () => void }): ReactElement {
  const { t } = useTranslation('walkImage');
  const svgRef = useRef<Svg>(null);
  const { mutate, isPending, isError } = useMutation({
    mutationFn: async () =>
      saveFile({
        name: createFileName(walk, 'png'),
        mimeType: 'image/png',
        content: await renderPng(svgRef.current!),
      }),
  });
  const footer = (
    <>
      {isError && <Banner tone="danger" message={t('failed')} />}
      <Button icon="share" label={t('share')} loading={isPending} onPress={mutate} />
    </>
  );
  return (
    <Sheet visible title={t('title')} footer={footer} onClose={onClose}>
      <View style={styles.preview}>
        <WalkImage walk={walk} svgRef={svgRef} />
      </View>
      <Text variant="caption" color="textSecondary" align="center">
        {t('note')}
      </Text>
    </Sheet>
  );
}

/** `walk` must have a track. */
export function useShareWalkImage(walk: Walk): PlaceAction {
  const { t } = useTranslation('walkImage');
  const [isOpen, setIsOpen] = useState(false);
  return {
    id: 'image',
    label: t('title'),
    icon: 'image',
    onPress: () => setIsOpen(true),
    overlay: isOpen && <WalkImageSheet walk={walk} onClose={() => setIsOpen(false)} />,
  };
}

const styles = StyleSheet.create({ preview: { alignItems: 'center' } });
