// A worker process whose parent owns the clock: each message is a time at which to poll.
import { readConfig } from '../config/config';
import { NO_JITTER, createPoller } from '../polling/poller';
import { openServices } from '../services';
import { manualClock } from './manualClock';

const clock = manualClock();
const poller = createPoller(await openServices(readConfig(process.env), { clock }), { random: NO_JITTER });

process.on('message', async (time: number) => {
  clock.set(time);
  await poller.pollDue();
  process.send!('done');
});
process.once('disconnect', () => process.exit());
process.send!('ready');
