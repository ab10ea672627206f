import { randomUUID } from 'node:crypto';

import { createDemoRooms } from '@/dev/demo/demoRooms';
import { getRoomErrorCode } from '@/lib/api/roomError';
import { DEVELOPMENT_SERVER_PORT } from '@/lib/serverUrl';

const serverUrl = `http://127.0.0.1:${DEVELOPMENT_SERVER_PORT}`;

const seedRooms = async (): Promise<void> => {
  const rooms = await createDemoRooms({
    serverUrl,
    creatorParticipantId: randomUUID(),
    zikirMemberCount: 200,
  });
  console.log('Enter a code under Rooms > Join, with a nickname that the room does not have yet:');
  for (const { code, title, status } of rooms) console.log(`  ${code}  ${title} (${status})`);
};

seedRooms().catch((error: unknown) => {
  console.error(
    getRoomErrorCode(error) === 'unreachable'
      ? `No server answers at ${serverUrl}: run "npm run dev" in another terminal first.`
      : `Seeding failed: ${String(error)}`,
  );
  process.exitCode = 1;
});
