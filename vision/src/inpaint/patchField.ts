import { clamp } from "../geometry/scalar";
import { boxBlur } from "../image/blur";
import { depthInside } from "../image/distance";
import { type Level, softened } from "./pyramid";

/** A patch reaches this many pixels each way from its centre. */
const REACH = 4;
const SIDE = 2 * REACH + 1;
/** A real pixel counts this many times a made-up one when patches are compared. */
const KNOWN_WEIGHT = 3;
/** Scale and focus change with height in a photo, so a source's cost grows by this much per photo height up or down. */
const CLIMB_COST = 4;
/** And by this much to the side, so that something from across the photo is not seen twice. */
const DRIFT_COST = 3;
/** Each step deeper into the hole, a patch has this much of the say: the fill grows from the edge inward. */
const FADE = 0.7;
/** A copy is lightened or darkened by up to this many levels, so that a shadow or a wall fades without steps. */
const MOST_RELIGHTING = 14;
/** In levels: a source that misfits by this much gives half of its detail, or its own edges would show as specks. */
const FOREIGN = 12;
/** A patch paints most strongly at its centre, so that overlaps do not average the grain away. */
const BRUSH = Float32Array.from({ length: SIDE * SIDE }, (_, at) => {
  const [x, y] = [(at % SIDE) - REACH, Math.floor(at / SIDE) - REACH];
  return Math.exp(-(x * x + y * y) / 5);
});

/** Overlapping patches that cover a level's unknown pixels, each with the known patch that it copies (PatchMatch). */
export class PatchField {
  /** The centres of the patches, as pixel indexes in reading order. */
  private readonly targets: number[] = [];
  private readonly sources: number[] = [];
  private readonly isSource: Uint8Array;
  /** For the centre of each patch, the centre of its source; 0 elsewhere. */
  private readonly sourceOf: Int32Array;
  /** How deep in the hole each pixel lies. The finest level never needs it. */
  private depth?: Float32Array;

  constructor(
    readonly level: Level,
    private readonly spacing: number,
    private readonly random: () => number,
  ) {
    const { width, height } = level;
    const unknown = { width, height, data: new Float32Array(level.partial) };
    const unknownShare = boxBlur(unknown, REACH).data;
    this.isSource = new Uint8Array(width * height);
    this.sourceOf = new Int32Array(width * height);
    for (let y = REACH; y < height - REACH; y++) {
      const isRowOfPatches = this.snap(y, height) === y;
      for (let x = REACH, index = y * width + x; x < width - REACH; x++, index++) {
        if (unknownShare[index] === 0) {
          this.isSource[index] = 1;
          if (isRowOfPatches && x % spacing === 0) this.sources.push(index);
        } else if (isRowOfPatches && this.snap(x, width) === x) this.targets.push(index);
      }
    }
  }

  /** Starts from what the level of half this size has found. */
  inherit(coarse: PatchField): void {
    const { width, height, data, unknown } = this.level;
    const { width: coarseWidth, height: coarseHeight } = coarse.level;
    const [pixels, coarsePixels] = [data, coarse.level.data].map(({ buffer }) => new Uint32Array(buffer));
    for (let y = 0, index = 0; y < height; y++) {
      const row = Math.min(y >> 1, coarseHeight - 1) * coarseWidth;
      for (let x = 0; x < width; x++, index++) {
        if (unknown[index]) pixels[index] = coarsePixels[row + Math.min(x >> 1, coarseWidth - 1)];
      }
    }
    for (const target of this.targets) {
      const x = coarse.snap((target % width) >> 1, coarseWidth);
      const y = coarse.snap((target / width) >> 1, coarseHeight);
      const found = coarse.sourceOf[y * coarseWidth + x];
      const source = target + 2 * ((found % coarseWidth) - x + (Math.floor(found / coarseWidth) - y) * width);
      if (found && this.isSource[source]) this.sourceOf[target] = source;
    }
  }

  /** Each patch tries its neighbours' sources, then ever nearer ones at random. `way` is 1 forward and -1 backward. */
  search(way: number, farthest: number): void {
    const { targets, sourceOf, sources, random } = this;
    const { width, height } = this.level;
    if (sources.length === 0) return;
    const beside = way * this.spacing;
    const above = beside * width;
    // Rounding can give -0, which would turn every index that it is added to into a float.
    const leap = (reach: number): number => Math.round((2 * random() - 1) * reach) | 0;
    for (let at = 0; at < targets.length; at++) {
      const target = targets[way > 0 ? at : targets.length - 1 - at];
      let lowest = this.consider(target, sourceOf[target] || sources[Math.floor(random() * sources.length)], Infinity);
      if (sourceOf[target - beside]) lowest = this.consider(target, sourceOf[target - beside] + beside, lowest);
      if (sourceOf[target - above]) lowest = this.consider(target, sourceOf[target - above] + above, lowest);
      lowest = this.consider(target, target - (target % width) + Math.floor(random() * width), lowest);
      lowest = this.consider(target, (target % width) + Math.floor(random() * height) * width, lowest);
      for (let reach = farthest; reach >= 1; reach /= 2)
        lowest = this.consider(target, sourceOf[target] + leap(reach) + leap(reach) * width, lowest);
    }
  }

  /** Takes the source if it costs less than the `lowest` so far, and returns the lower cost. */
  private consider(target: number, source: number, lowest: number): number {
    if (source < 0 || source >= this.isSource.length || !this.isSource[source]) return lowest;
    if (source === this.sourceOf[target] && lowest < Infinity) return lowest;
    const cost = this.cost(target, source, lowest);
    if (cost >= lowest) return lowest;
    this.sourceOf[target] = source;
    return cost;
  }

  /** Paints the unknown pixels with the sources, and returns what they would make of every pixel that they cover. */
  paint(): Uint8ClampedArray {
    const { width, height, data, unknown, partial } = this.level;
    const depth = (this.depth ??= depthInside({ width, height, data: new Float32Array(partial) }).data);
    const sums = new Float32Array(data.length);
    const weights = new Float32Array(unknown.length);
    for (const target of this.targets) {
      if (!this.sourceOf[target]) continue;
      const shift = 4 * (this.sourceOf[target] - target);
      const say = FADE ** Math.min(depth[target] / this.spacing, 100);
      const red = this.relighting(target * 4, shift);
      const green = this.relighting(target * 4 + 1, shift);
      const blue = this.relighting(target * 4 + 2, shift);
      for (let row = 0, bristle = 0; row < SIDE; row++) {
        for (let index = target + (row - REACH) * width - REACH, end = index + SIDE; index < end; index++) {
          const weight = say * BRUSH[bristle++];
          const at = index * 4;
          weights[index] += weight;
          sums[at] += weight * (data[at + shift] + red);
          sums[at + 1] += weight * (data[at + shift + 1] + green);
          sums[at + 2] += weight * (data[at + shift + 2] + blue);
          sums[at + 3] += weight * data[at + shift + 3];
        }
      }
    }
    const painted = data.slice();
    for (let index = 0; index < weights.length; index++) {
      if (!weights[index]) continue;
      for (let at = index * 4; at < index * 4 + 4; at++) {
        painted[at] = sums[at] / weights[index];
        if (unknown[index]) data[at] = painted[at];
      }
    }
    return painted;
  }

  /** Softens the unknown pixels and gives them only the sources' fine detail, so that no step shows where copies meet. */
  paintDetail(): void {
    const { width, data, unknown } = this.level;
    const soft = softened(this.level);
    const sums = new Float32Array(data.length);
    for (const target of this.targets) {
      if (!this.sourceOf[target]) continue;
      const shift = 4 * (this.sourceOf[target] - target);
      const fit = 1 / (1 + this.misfit(soft, target * 4 + 1, shift) / FOREIGN ** 2);
      for (let row = 0, bristle = 0; row < SIDE; row++) {
        for (let at = 4 * (target + (row - REACH) * width - REACH), end = at + 4 * SIDE; at < end; at += 4) {
          const weight = BRUSH[bristle++];
          const from = at + shift;
          sums[at] += fit * weight * (data[from] - soft[from]);
          sums[at + 1] += fit * weight * (data[from + 1] - soft[from + 1]);
          sums[at + 2] += fit * weight * (data[from + 2] - soft[from + 2]);
          sums[at + 3] += weight;
        }
      }
    }
    for (let index = 0; index < unknown.length; index++) {
      if (!unknown[index]) continue;
      const weight = sums[index * 4 + 3] || 1;
      for (let at = index * 4; at < index * 4 + 3; at++) data[at] = soft[at] + sums[at] / weight;
    }
  }

  /** In squared levels: how much one channel of a patch differs from its source in shape, whatever their light. */
  private misfit(levels: Uint8ClampedArray, centre: number, shift: number): number {
    let [sum, squares] = [0, 0];
    for (let y = -REACH; y <= REACH; y += REACH) {
      for (let x = -REACH; x <= REACH; x += REACH) {
        const at = centre + 4 * (y * this.level.width + x);
        sum += levels[at] - levels[at + shift];
        squares += (levels[at] - levels[at + shift]) ** 2;
      }
    }
    return squares / 9 - (sum / 9) ** 2;
  }

  /** The nearest place for a patch's centre along one side of the level. */
  private snap(position: number, length: number): number {
    const last = length - 1 - REACH;
    return position >= last
      ? last
      : clamp(REACH + Math.round((position - REACH) / this.spacing) * this.spacing, REACH, last);
  }

  /** By how many levels one channel of a patch is lighter than its source, on average. */
  private relighting(centre: number, shift: number): number {
    const { width, data } = this.level;
    let sum = 0;
    for (let y = -REACH; y <= REACH; y += 2) {
      for (let x = -REACH; x <= REACH; x += 2) {
        const at = centre + 4 * (y * width + x);
        sum += data[at] - data[at + shift];
      }
    }
    return clamp(sum / (REACH + 1) ** 2, -MOST_RELIGHTING, MOST_RELIGHTING);
  }

  private cost(target: number, source: number, limit: number): number {
    const { width, height, data, unknown } = this.level;
    const shift = 4 * (source - target);
    const drift = (source % width) - (target % width);
    const climb = (source - target - drift) / width;
    const factor = 1 + (CLIMB_COST * Math.abs(climb) + DRIFT_COST * Math.abs(drift)) / height;
    let sum = SIDE * SIDE;
    for (let row = -REACH; row <= REACH && sum * factor < limit; row++) {
      for (let index = target + row * width - REACH, end = index + SIDE; index < end; index++) {
        const at = index * 4;
        const red = data[at] - data[at + shift];
        const green = data[at + 1] - data[at + shift + 1];
        const blue = data[at + 2] - data[at + shift + 2];
        const roughness = data[at + 3] - data[at + shift + 3];
        sum += (unknown[index] ? 1 : KNOWN_WEIGHT) * (red * red + green * green + blue * blue + roughness * roughness);
      }
    }
    return sum * factor;
  }
}
