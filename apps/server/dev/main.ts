import closeWithGrace from 'close-with-grace';
import { startFromEnvironment } from './start-from-environment';

const server = await startFromEnvironment();
closeWithGrace(() => server.close());
console.log(`Server: ${server.url}  Controls: ${server.url}/dev`);
