import { TEST_CODE, TEST_PASSWORD } from './MemoryApi';
import { startMemoryServer } from './startMemoryServer';
import { MEMORY_API_PORT } from './switches';

void startMemoryServer(MEMORY_API_PORT).then(({ url }) =>
  console.log(`In-memory API: ${url}  Any address, password ${TEST_PASSWORD}, code ${TEST_CODE}`),
);
