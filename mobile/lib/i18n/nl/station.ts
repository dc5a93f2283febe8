import type en from '../en/station';
import type { Wording } from '../wording';

export default {} satisfies Wording<typeof en>;
