// One start builds the reference files and fills Node's compile cache, which parallel tests would each do otherwise.
import { spawnServer } from '../../apps/server/testing/server-process.ts';

await (await spawnServer()).close();
