import { createPool, inTransaction } from '../../backend/core/database';
import { createScratchDatabase } from '../../dev/server/databases';

test('a statement first used on an empty table does not scan it once it has grown', async () => {
  const database = await createScratchDatabase();
  const pool = createPool(database.url, 1);
  try {
    const counts = await inTransaction(pool, async (sql) => {
      const lookUp = (id: number) => sql.rows('select * from growing where id = $1', [id]);
      await sql.rows('create table growing (id integer primary key, note text)');
      await sql.rows('analyze growing');
      for (let id = 0; id < 10; id += 1) await lookUp(id);
      await sql.rows('insert into growing select generate_series(1, 1000)');
      await lookUp(500);
      return sql.rows('select seq_tup_read as scanned from pg_stat_xact_user_tables');
    });
    expect(counts).toEqual([{ scanned: 0 }]);
  } finally {
    await pool.end();
    await database.drop();
  }
});
