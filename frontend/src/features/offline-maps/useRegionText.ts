import { MAX_REGION_BYTES, MAX_REGION_COUNT } from '@vadrouille/domain/offline/limits';
import { useTranslation } from 'react-i18next';

import { offlineMaps } from '@/i18n/areas/offlineMaps';
import { useErrorText } from '@/i18n/useErrorText';
import { useFormatters } from '@/i18n/useFormatters';

const BYTES_PER_MEGABYTE = 1_000_000;
/** Megabytes from which a size loses its decimal. */
const WHOLE_SIZE_THRESHOLD_MB = 10;

interface RegionText {
  formatSize: (sizeBytes: number) => string;
  /** Translates a `RegionValidationError`, or the `errorCode` of a download. */
  describeRegionError: (code: string) => string;
}

function isRegionCode(code: string): code is keyof typeof offlineMaps.en.errors {
  return Object.keys(offlineMaps.en.errors).includes(code);
}

export function useRegionText(): RegionText {
  const { t } = useTranslation('offlineMaps');
  const { formatNumber } = useFormatters();
  const { describeErrorCode } = useErrorText();

  function formatSize(sizeBytes: number): string {
    const sizeMb = sizeBytes / BYTES_PER_MEGABYTE;
    if (sizeMb >= 1000) return t('gigabytes', { size: formatNumber(sizeMb / 1000, 1) });
    const hasDecimal = sizeMb > 0 && sizeMb < WHOLE_SIZE_THRESHOLD_MB;
    return t('megabytes', { size: formatNumber(sizeMb, hasDecimal ? 1 : 0) });
  }

  function describeRegionError(code: string): string {
    if (!isRegionCode(code)) return describeErrorCode(code);
    return t(`errors.${code}`, {
      maxCount: MAX_REGION_COUNT,
      maxSize: formatSize(MAX_REGION_BYTES),
    });
  }

  return { formatSize, describeRegionError };
}
