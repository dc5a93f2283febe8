import type en from '../en/saved';
import type { Wording } from '../wording';

export default {} satisfies Wording<typeof en>;
