import type { Database } from 'better-sqlite3';
import { readRailNetwork } from '../guide/read.ts';

export async function build(db: Database): Promise<void> {
  db.exec('CREATE TABLE rail (network)');
  db.prepare('INSERT INTO rail VALUES (?)').run(JSON.stringify(await readRailNetwork()));
}
