import { type ComponentProps, type ReactElement, useRef } from 'react';
import {
  type LayoutChangeEvent,
  type ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { MAX_CONTENT_WIDTH, spacing } from '@/theme/metrics';

import { Chip } from './Chip';
import { HorizontalRow } from './HorizontalRow';

/** More chips than this would fill a sheet when wrapped. */
const WRAPPED_MAX_COUNT = 16;

type ChipProps = ComponentProps<typeof Chip>;

interface ChipPickerProps<Value> {
  label: string;
  options: readonly (Pick<ChipProps, 'label' | 'icon' | 'iconTint'> & { value: Value })[];
  value: Value | null;
  /** `checkbox` is for a selection that a second press clears. */
  chipRole?: 'radio' | 'checkbox';
  onSelect: (value: Value) => void;
}

/** Selects one option. The chips scroll under the screen margins, or wrap in a wide window. */
export function ChipPicker<Value extends string>({
  label,
  options,
  value: selectedValue,
  chipRole = 'radio',
  onSelect,
}: ChipPickerProps<Value>): ReactElement {
  const rowRef = useRef<ScrollView>(null);
  const isWideWindow = useWindowDimensions().width > MAX_CONTENT_WIDTH;

  /** The initial selection can be outside the row's viewport. */
  function scrollToChip({ nativeEvent }: LayoutChangeEvent): void {
    const x = Math.max(0, nativeEvent.layout.x - spacing.xxl);
    rowRef.current?.scrollTo({ x, animated: false });
  }

  const chips = options.map(({ value, ...chipProps }) => (
    <Chip
      key={value}
      {...chipProps}
      role={chipRole}
      selected={value === selectedValue}
      onPress={() => onSelect(value)}
      onLayout={(event) => value === selectedValue && scrollToChip(event)}
    />
  ));

  return isWideWindow && options.length <= WRAPPED_MAX_COUNT ? (
    <View role="group" aria-label={label} style={styles.wrapped}>
      {chips}
    </View>
  ) : (
    <View style={styles.scrolled}>
      <HorizontalRow ref={rowRef} label={label}>
        {chips}
      </HorizontalRow>
    </View>
  );
}

const styles = StyleSheet.create({
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scrolled: { marginHorizontal: -spacing.lg },
});
