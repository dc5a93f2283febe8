import type en from '../en/journey';
import type { Wording } from '../wording';

export default {} satisfies Wording<typeof en>;
