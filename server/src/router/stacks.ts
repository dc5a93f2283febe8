/** Numbered stacks that keep their room when they are cleared. */
export class Stacks {
  readonly items: number[][];
  readonly sizes: number[];
  /** The highest stack that has had an item since they were cleared. */
  highest = 0;

  constructor(count: number) {
    this.items = Array.from({ length: count }, () => []);
    this.sizes = Array.from({ length: count }, () => 0);
  }

  push(stack: number, item: number): void {
    this.items[stack][this.sizes[stack]++] = item;
    if (stack > this.highest) this.highest = stack;
  }

  pop(stack: number): number {
    return this.items[stack][--this.sizes[stack]];
  }

  clear(): void {
    for (let stack = 0; stack <= this.highest; stack++) this.sizes[stack] = 0;
    this.highest = 0;
  }
}
