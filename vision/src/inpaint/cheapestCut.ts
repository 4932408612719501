import { createMask, type Mask, maskFrom } from "../image/mask";

/**
 * The pixels that gain most together, where parting two neighbours costs the sum of their `ties` (a minimum cut). Gains
 * flow along the ties to pay for losses, and whatever can reach no unpaid loss is chosen. The search gives up, and
 * chooses none, as soon as they cannot gain the `least` that is asked.
 */
export const cheapestCut = (gains: Mask, { data: ties }: Mask, least = 0): Mask => {
  const { width, height } = gains;
  const left = gains.data.slice();
  const steps = Int32Array.of(-1, 1, -width, width);
  const room = new Float32Array(4 * left.length);
  for (let y = 0, index = 0; y < height; y++) {
    for (let x = 0; x < width; x++, index++) {
      if (x) room[4 * index] = room[4 * (index - 1) + 1] = ties[index] + ties[index - 1];
      if (y) room[4 * index + 2] = room[4 * (index - width) + 3] = ties[index] + ties[index - width];
    }
  }
  const [queue, away] = [new Int32Array(left.length), new Int32Array(left.length)];
  for (let hasFlowed = true; hasFlowed;) {
    let [count, spare] = [0, 0];
    for (let index = 0; index < left.length; index++) {
      away[index] = Number(left[index] < 0);
      if (away[index]) queue[count++] = index;
      else spare += left[index];
    }
    if (spare < least) return createMask(gains);
    for (let at = 0; at < count; at++) {
      for (let way = 0; way < 4; way++) {
        const from = queue[at] - steps[way];
        if (from < 0 || from >= left.length || away[from] || room[4 * from + way] <= 0) continue;
        away[from] = away[queue[at]] + 1;
        queue[count++] = from;
      }
    }
    hasFlowed = false;
    while (count--) {
      const from = queue[count];
      for (let way = 0; way < 4 && left[from] > 0; way++) {
        const to = from + steps[way];
        const flow = Math.min(left[from], room[4 * from + way]);
        if (flow <= 0 || away[to] !== away[from] - 1 || !away[to]) continue;
        left[from] -= flow;
        left[to] += flow;
        room[4 * from + way] -= flow;
        room[4 * to + (way ^ 1)] += flow;
        hasFlowed = true;
      }
    }
  }
  return maskFrom(gains, (index) => Number(!away[index]));
};
