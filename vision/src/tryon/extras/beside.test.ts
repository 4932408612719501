import { expect, it } from "vitest";
import { clipBox } from "../../geometry/box";
import { layTiles } from "./beside";

const PICTURE = { width: 683, height: 1024 };

it.each([1, 5, 6, 15])("lays %i cards inside the picture, apart, and clear of its middle half", (count) => {
  const tiles = layTiles(count, PICTURE, true);
  expect(tiles).toHaveLength(count);
  for (const tile of tiles) {
    expect(clipBox(tile, PICTURE)).toEqual(tile);
    expect(tile.left + tile.width < 0.25 * PICTURE.width || tile.left > 0.75 * PICTURE.width).toBe(true);
    const touching = tiles.filter(({ left, top }) => left === tile.left && Math.abs(top - tile.top) <= tile.height);
    expect(touching).toEqual([tile]);
  }
});
