import type en from '../en/about';
import type { Wording } from '../wording';

export default {} satisfies Wording<typeof en>;
