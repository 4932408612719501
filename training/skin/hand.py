"""A hand at ease, in centimetres from the wrist: x toward the little finger, y down it and z out of its back."""

from dataclasses import dataclass
from itertools import pairwise
from typing import NamedTuple

import numpy as np

from common.paint import blur
from skin.sculpt import cone, melt, normals_at, openness_at, trace

# As HAND in vision/src/tryon/body/skin/skinShapes.ts.
WIDTH, HEIGHT, WRIST, PIXELS_PER_CM = 68, 132, (38, 24), 6.4
# In pixels: the ends of a pocket's mouth, as there, and how far its middle sags.
POCKET, POCKET_SAG = ((13, 52), (61, 69)), 4

# From the first finger to the little one: its knuckle and its length.
FINGERS = [((-2.25, 7.9, 0), 7.6), ((-0.4, 8.1, 0.3), 8.3), ((1.3, 7.7, 0.1), 7.8), ((2.7, 6.9, -0.4), 6.3)]


class Digit(NamedTuple):
    joints: np.ndarray
    radii: np.ndarray
    # The way that its nail faces.
    back: np.ndarray


def finger(knuckle: tuple[float, float, float], length: float, splay: float, bends: np.ndarray) -> Digit:
    """Angles are in degrees, with a bend for each of the three joints."""
    curl, aside = np.radians(np.cumsum(bends)), np.radians(splay)
    bones = np.column_stack([np.full(3, np.sin(aside)), np.cos(curl), -np.sin(curl)]) * [[0.49], [0.3], [0.21]]
    joints = knuckle + length * np.vstack([np.zeros(3), bones.cumsum(axis=0)])
    radii = np.array([1.1, 0.98, 0.82, 0.66]) * (length / 8.8) ** 0.5
    return Digit(joints, radii, np.array([0, np.sin(curl[-1]), np.cos(curl[-1])]))


def nearness(points: np.ndarray, spots: list[np.ndarray], reach: float) -> np.ndarray:
    shares: np.ndarray = np.exp(-((points[:, None] - spots) ** 2).sum(axis=2).min(axis=1) / reach**2)
    return shares


@dataclass(frozen=True)
class Hand:
    fingers: list[Digit]
    thumb: Digit

    def distance(self, points: np.ndarray) -> np.ndarray:
        def flesh(digit: Digit) -> np.ndarray:
            bones = zip(pairwise(digit.joints), pairwise(digit.radii), strict=True)
            return melt([cone(points, *ends, radii) for ends, radii in bones], 0.03)

        def rod(start: list[float], end: np.ndarray, radii: tuple[float, float]) -> np.ndarray:
            return cone(points, np.array(start), end, radii)

        knuckles = [each.joints[0] for each in self.fingers]
        forearm = melt([rod([x, -9, 0], np.array([x, 5, 0]), (1.95, 1.15)) for x in (-0.75, 0.75)], 1.2)
        palm = melt([rod([0.4 * end[0], 2.8, -0.1], end, (1.05, 0.9)) for end in knuckles], 0.8)
        heel = rod([1.2, 2.8, -0.8], knuckles[-1] - (0.2, 1, 0.4), (1.2, 0.9))
        web = cone(points, self.thumb.joints[1] + (0.3, 0.5, 0.6), knuckles[0] - (0, 1.4, 0.4), (0.5, 0.6))
        body = melt([forearm, palm, heel, web, flesh(self.thumb)], 0.9)
        return melt([body, melt([flesh(each) for each in self.fingers], 0.1)], 0.5)

    def markings(self, points: np.ndarray) -> tuple[np.ndarray, np.ndarray]:
        """How light and how red the skin is: nails and tendons are paler, and joints and fingertips redder."""
        digits = [*self.fingers, self.thumb]
        nails = [each.joints[3] + 0.1 * (each.joints[2] - each.joints[3]) + 0.66 * each.back for each in digits]
        on_nail = (3 * nearness(points, nails, 0.6) - 0.9).clip(0, 1)
        joints = [each.joints[at] + (0, 0.3, 0.9) for each in self.fingers for at in (0, 1)]
        on_joint = nearness(points, [*joints, self.thumb.joints[2] + self.thumb.back], 0.8)
        tendons = [cone(points, np.array([0, 0.5, 1.6]), each.joints[0] + (0, 0, 1.2), (0, 0)) for each in self.fingers]
        on_tendon = np.exp(-((np.min(tendons, axis=0) / 0.4) ** 2)) * (points[:, 1] / 7).clip(0, 1)
        light = 1 + 0.13 * on_nail - 0.06 * on_joint + 0.05 * on_tendon
        return light, 0.7 * on_joint + np.interp(points[:, 1], (3, 15), (0, 0.9))

    def seen_from(self, degrees: float) -> np.ndarray:
        """Turned from its back toward its thumb, five maps: the normal's x and y, light, redness and cover."""
        cos, sin = np.cos(np.radians(degrees)), np.sin(np.radians(degrees))
        right, down, to_camera = np.array([[cos, 0, sin], [0, 1, 0], [-sin, 0, cos]])
        rows, columns = np.indices((HEIGHT, WIDTH)).reshape(2, -1, 1) + 0.5
        plane = ((columns - WRIST[0]) * right + (rows - WRIST[1]) * down) / PIXELS_PER_CM
        points, missed = trace(self.distance, plane, to_camera)
        normals = normals_at(self.distance, points)
        light, redness = self.markings(points)
        light *= np.interp(openness_at(self.distance, points, normals), (0.1, 0.95), (0.4, 1))
        # The palm's side faces the body, and lies in its shade.
        light *= np.interp(-points[:, 2] + 0.9 * points[:, 0], (-0.5, 5), (1, 0.62))
        cover = (1 - 2 * missed * PIXELS_PER_CM).clip(0, 1)
        maps = np.column_stack([normals @ right, normals @ down, light, redness, cover])
        # The maps run on just past the outline, so that its pixels blend with their like.
        is_near = (missed * PIXELS_PER_CM < 3).reshape(HEIGHT, WIDTH, 1)
        return np.where(is_near, blur(maps.reshape(HEIGHT, WIDTH, -1), 0.6), 0)


def posed_hand(bends: list[tuple[int, int, int]], splay: float, thumb: list[tuple[float, float, float]]) -> Hand:
    """`splay` is in degrees between neighbouring fingers, and `thumb` holds its two outer joints and its tip."""
    fingers = [
        finger(knuckle, length, splay * (at - 1.6), np.array(bend))
        for at, ((knuckle, length), bend) in enumerate(zip(FINGERS, bends, strict=True))
    ]
    joints = np.array([(-0.9, 1.4, -0.5), *thumb])
    return Hand(fingers, Digit(joints, np.array([1.25, 0.95, 0.88, 0.7]), np.array([-0.95, 0.1, 0.3])))


def in_pocket(maps: np.ndarray) -> np.ndarray:
    """Hides all but the thumb below the mouth of a pocket, and shades the way in."""
    rows, columns = np.indices((HEIGHT, WIDTH)) + 0.5
    (inner_x, inner_y), (outer_x, outer_y) = POCKET
    along = (columns - inner_x) / (outer_x - inner_x)
    inside = rows - inner_y - along * (outer_y - inner_y) - 4 * POCKET_SAG * along * (1 - along)
    on_thumb = np.interp(columns, (15.5, 18), (1, 0)) * (rows < 77)
    shade = np.interp(inside, (-20, -5, 0), (0, 0.08, 0.3)) * np.interp(columns, (13, 22), (0, 1))
    maps[..., 2] *= 1 - shade
    maps[..., 4] *= np.maximum(on_thumb, np.interp(inside, (-1, 1), (1, 0)))
    return maps


def draw_hands() -> dict[str, np.ndarray]:
    """Two hands that hang, so that a pair are no mirror images, one on the hip and one in a pocket."""
    loose = [(9, 24, 15), (14, 33, 19), (18, 42, 22), (18, 48, 24)]
    curled = [(13, 31, 18), (18, 42, 24), (22, 50, 26), (23, 56, 28)]
    resting = [(14, 16, 8), (18, 22, 10), (18, 28, 12), (12, 32, 16)]
    flat = posed_hand([(8, 8, 4)] * 4, 0, [(-3, 3.8, -1), (-4, 5.8, -1), (-3.9, 7.3, -1)])
    return {
        "handLoose": posed_hand(loose, -1, [(-2.3, 4.6, -1.9), (-2.5, 7.2, -2.3), (-2.4, 9.2, -2.7)]).seen_from(62),
        "handCurled": posed_hand(curled, -1, [(-2.3, 4.6, -1.6), (-2.8, 7.2, -2.0), (-2.6, 9.2, -2.1)]).seen_from(44),
        "handResting": posed_hand(resting, 3, [(-2.2, 4.6, -2.2), (-2.0, 6.6, -4), (-1.2, 7.8, -5)]).seen_from(20),
        "handInPocket": in_pocket(flat.seen_from(25)),
    }
