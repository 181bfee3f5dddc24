import { z } from 'zod';

const bannerTextSchema = z.object({
  title: z.string().trim().min(1).max(60),
  message: z.string().trim().min(1).max(140),
});

export const sponsorBannerSchema = z.object({
  url: z.url({ protocol: /^https$/, error: 'must be an https URL' }),
  fr: bannerTextSchema,
  en: bannerTextSchema,
  imageUrl: z.string().startsWith('/sponsors/').nullable().describe('Relative to the API origin.'),
});
export type SponsorBanner = z.infer<typeof sponsorBannerSchema>;

export const sponsorListSchema = z.object({ items: z.array(sponsorBannerSchema) });
