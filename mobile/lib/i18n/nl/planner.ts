import type en from '../en/planner';
import type { Wording } from '../wording';

export default {} satisfies Wording<typeof en>;
