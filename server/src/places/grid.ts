import { degreeM, type Point } from '@perron/domain/geo';

/** The globe in numbered cells of equal degrees. */
export class Grid {
  readonly #columns: number;

  constructor(readonly perDegree: number) {
    this.#columns = 360 * perDegree;
  }

  cellAt(lat: number, lon: number): number {
    return Math.floor((lat + 90) * this.perDegree) * this.#columns + Math.floor((lon + 180) * this.perDegree);
  }

  centre(cell: number): Point {
    return {
      lat: (Math.floor(cell / this.#columns) + 0.5) / this.perDegree - 90,
      lon: ((cell % this.#columns) + 0.5) / this.perDegree - 180,
    };
  }

  /** The cell itself, and those up to so many rows and columns away. */
  around(cell: number, rows = 1, columns = 1): number[] {
    const cells = [];
    for (let row = -rows; row <= rows; row++) {
      for (let column = -columns; column <= columns; column++)
        cells.push(cell + row * this.#columns + column);
    }
    return cells;
  }

  /** How far the point is from the nearest part of the cell. */
  gapM(cell: number, point: Point): number {
    const centre = this.centre(cell);
    const { north, east } = degreeM(point.lat);
    const beyond = (degrees: number) => Math.max(0, Math.abs(degrees) - 0.5 / this.perDegree);
    return Math.hypot(beyond(centre.lat - point.lat) * north, beyond(centre.lon - point.lon) * east);
  }

  within(reachM: number, point: Point): number[] {
    // Towards a pole, cells grow so thin that there would be no end to them.
    const { north, east } = degreeM(Math.min(85, Math.abs(point.lat)));
    const span = (lengthM: number) => Math.ceil((reachM / lengthM) * this.perDegree);
    return this.around(this.cellAt(point.lat, point.lon), span(north), span(east)).filter(
      (cell) => this.gapM(cell, point) <= reachM,
    );
  }
}

/** A few city blocks: 870 m tall, and 530 m wide in the Netherlands. */
export const BLOCKS = new Grid(128);
