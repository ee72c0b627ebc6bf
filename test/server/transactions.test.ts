import { createPool, inTransaction } from '../../backend/core/database';
import { createScratchDatabase } from '../../dev/server/databases';

test('a statement that nobody waited for fails its whole transaction, with its own cause', async () => {
  const database = await createScratchDatabase();
  const pool = createPool(database.url, 1);
  await pool.query('create table weights (kg integer check (kg > 0))');
  const store = (first: number, second: number) =>
    inTransaction(pool, async (sql) => {
      await sql.rows('insert into weights values (1)');
      sql.send('insert into weights values ($1)', [first]);
      sql.send('insert into weights (kg) values ($1)', [second]);
    }).catch(({ constraint }) => constraint);

  const outcomes = [await store(-2, 3), await store(2, -3), await store(2, 3)];
  const { rows } = await pool.query('select kg from weights order by kg');
  await pool.end().then(database.drop);
  expect(outcomes).toEqual(['weights_kg_check', 'weights_kg_check', undefined]);
  expect(rows).toEqual([{ kg: 1 }, { kg: 2 }, { kg: 3 }]);
});
