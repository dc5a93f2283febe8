import type en from '../en/departures';
import type { Wording } from '../wording';

export default {} satisfies Wording<typeof en>;
