import type en from '../en/map';
import type { Wording } from '../wording';

export default {} satisfies Wording<typeof en>;
