import type en from '../en/disruptions';
import type { Wording } from '../wording';

export default {} satisfies Wording<typeof en>;
