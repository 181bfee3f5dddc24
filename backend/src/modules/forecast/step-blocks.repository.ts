import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/database';
import { prepareStatement } from '../../infrastructure/database/prepared-statements';
import type { StepBlock } from './step-blocks';

export interface BlockKey {
  runId: string;
  blockIndex: number;
}

/** Omits the blocks of a run that has been replaced. */
export async function selectStepBlocks(
  database: Database,
  keys: readonly BlockKey[],
): Promise<(BlockKey & StepBlock)[]> {
  const query = sql<BlockKey & StepBlock>`
    SELECT run_id, block_index, data
    FROM unnest(
      ${keys.map(({ runId }) => runId)}::uuid[], ${keys.map(({ blockIndex }) => blockIndex)}::int[]
    ) AS keys (run_id, block_index)
    JOIN forecast_step_blocks USING (run_id, block_index)`;
  return (await prepareStatement(query).execute(database)).rows;
}

export async function insertStepBlocks(
  transaction: Database,
  runId: string,
  blocks: readonly StepBlock[],
): Promise<void> {
  await transaction
    .insertInto('forecastStepBlocks')
    .values(blocks.map((block) => ({ ...block, runId })))
    .execute();
}
