import type en from '../en/feedback';
import type { Wording } from '../wording';

export default {} satisfies Wording<typeof en>;
