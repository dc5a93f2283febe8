/** A file cannot be used at all. The message is for the operator. */
export class FeedError extends Error {}

export interface Problem {
  file: string;
  line: number;
  text: string;
}

const MOST_LISTED_PER_FILE = 100;

/** Faults that cost a row or a trip, while the rest loads. */
export class Problems {
  readonly listed: Problem[] = [];
  count = 0;
  readonly #perFile = new Map<string, number>();

  add(file: string, line: number, text: string): void {
    const earlier = this.#perFile.get(file) ?? 0;
    this.#perFile.set(file, earlier + 1);
    this.count++;
    if (earlier < MOST_LISTED_PER_FILE) this.listed.push({ file, line, text });
  }
}

export const problemLine = ({ file, line, text }: Problem) => `${file} line ${line}: ${text}`;

/** A value of the feed as a message shows it: short, and without control characters. */
export const quoted = (value: string) => JSON.stringify(value.length > 80 ? `${value.slice(0, 80)}…` : value);
