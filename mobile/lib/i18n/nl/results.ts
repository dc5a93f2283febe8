import type en from '../en/results';
import type { Wording } from '../wording';

export default {} satisfies Wording<typeof en>;
