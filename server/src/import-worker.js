// Lets a worker thread load TypeScript when the server runs from source. The build emits the worker under this name.
import { register } from 'tsx/esm/api';

register();

export default (await import('./timetable/worker.ts')).default;
