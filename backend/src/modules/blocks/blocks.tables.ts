import type { Generated } from 'kysely';

export interface Block {
  blockerId: string;
  blockedId: string;
}

export interface BlockTables {
  blocks: Block & { createdAt: Generated<Date> };
}
