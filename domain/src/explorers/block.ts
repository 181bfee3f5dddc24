import { z } from 'zod';

import { idSchema } from '../contributions/contribution';

export const BLOCKS_PER_HOUR = 60;

export const blockTargetSchema = z.object({ userId: idSchema });
