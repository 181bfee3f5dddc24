import type { Generated } from 'kysely';

export interface Block {
  blockerId: string;
  blockedId: string;
}

declare module '../../infrastructure/database/tables' {
  interface Tables {
    blocks: Block & { createdAt: Generated<Date> };
  }
}
