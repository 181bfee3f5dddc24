import type { PhotoCredit } from '@vadrouille/domain/photos/photo';

export function formatPhotoCredit({ author, license }: PhotoCredit): string {
  return `${author} · ${license}`;
}
