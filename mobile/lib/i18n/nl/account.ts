import type en from '../en/account';
import type { Wording } from '../wording';

export default {} satisfies Wording<typeof en>;
