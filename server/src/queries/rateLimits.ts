import type { Queryable } from '../core/database';

export async function incrementHitCount(pool: Queryable, key: string, windowMs: number) {
  const { rows } = await pool.query<{ hitCount: number; resetsAt: string }>(
    `INSERT INTO rate_limits AS existing (key, hit_count, resets_at)
     VALUES ($1, 1, now() + $2 * interval '1 millisecond')
     ON CONFLICT (key) DO UPDATE
        SET hit_count = CASE WHEN existing.resets_at > now() THEN existing.hit_count + 1 ELSE 1 END,
            resets_at = CASE WHEN existing.resets_at > now() THEN existing.resets_at ELSE excluded.resets_at END
     RETURNING hit_count AS "hitCount", resets_at AS "resetsAt"`,
    [key, windowMs],
  );
  return rows[0]!;
}

export async function decrementHitCount(pool: Queryable, key: string): Promise<void> {
  await pool.query('UPDATE rate_limits SET hit_count = greatest(hit_count - 1, 0) WHERE key = $1', [key]);
}

export async function deleteHitCount(pool: Queryable, key: string): Promise<void> {
  await pool.query('DELETE FROM rate_limits WHERE key = $1', [key]);
}
