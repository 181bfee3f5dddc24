import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii, spacing } from '@/theme/metrics';

/** Shared by the card and its skeleton, so that the list does not shift when it loads. */
export const usePlaceCardStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    ...shadows.card,
    flexDirection: 'row',
    minHeight: 100,
    overflow: 'hidden',
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  fullHeight: { flexGrow: 1 },
  image: { width: '30%', maxWidth: 160 },
  body: { flex: 1, justifyContent: 'center', gap: spacing.xxs, padding: spacing.md },
  // The badge is drawn above the name, and follows it in reading order.
  heading: { flexDirection: 'column-reverse', gap: spacing.xs },
  badgeRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingRight: spacing.xxl },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  trailingFact: { marginLeft: 'auto' },
  figures: { flexShrink: 1 },
  footerLocality: { flex: 1, minWidth: 48 },
  fact: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  favoriteButton: { position: 'absolute', top: spacing.xxs, right: spacing.xxs },
}));
