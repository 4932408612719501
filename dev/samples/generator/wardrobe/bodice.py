"""The parts that tops, outers and dresses share."""

from dataclasses import dataclass

import numpy as np

from ..studio.canvas import Canvas
from ..studio.fabrics import Fabric, woven
from ..studio.paths import Path, Point, both, box, curve, join, offset, spline, symmetric
from ..studio.prints import lettering
from ..studio.sewing import folds, seam, shade, stitch


@dataclass(frozen=True)
class Bodice:
    """The right half of a pattern. The top of the shoulder seam is at y = 0."""

    neckline: str
    shoulder: Point
    side: str

    @property
    def neck(self) -> Path:
        return curve(self.neckline)

    @property
    def armhole(self) -> Path:
        (x0, y0), (x1, y1) = self.shoulder, curve(self.side)[0]
        return spline((x0, y0), (x0 - 0.4, y0 + (y1 - y0) * 0.55), (x1, y1))

    @property
    def hem(self) -> Path:
        x, y = curve(self.side)[-1]
        return spline((-x, y), (0, y + x * 0.05), (x, y))

    @property
    def back_neck(self) -> Path:
        x, y = self.neck[-1]
        return spline((-x, y), (0, y + 1.6), (x, y))


def inside_back(canvas: Canvas, cut: Bodice, lining: Fabric) -> None:
    neckline = symmetric(cut.neck)
    opening = join(cut.back_neck, offset(neckline, 1.5)[-12:12:-1])
    canvas.panel(opening, lining, 0.25, rumple=0.7)
    shade(canvas, opening, 0.85, 0.1)
    shade(canvas, join(offset(neckline, -2), offset(neckline, 2)[::-1]), 0.55, 1)
    canvas.panel(box(-2.1, 3.2, 2.1, 4.9), woven("#e6dfcf"), 0.06)
    lettering(canvas, "penderie", (0, 4), 0.75, "#4a4238")


def front(canvas: Canvas, cut: Bodice, fabric: Fabric, lift: float = 0.9, rumple: float = 1) -> None:
    side, hem = curve(cut.side), cut.hem
    half = join(cut.neck, cut.armhole, side, hem[: len(hem) // 2 : -1])
    canvas.panel(symmetric(half), fabric, lift, lift * 1.1, rumple)
    (x, y), bottom = side[0], side[-1, 1]
    for flip in ((1, 1), (-1, 1)):
        armpit, belly = spline((x, y - 5), (x + 1, y + 7)), spline((x * 0.3, y + 6), (x * 0.7, (y + bottom) / 2 + 10))
        folds(canvas, armpit * flip, belly * flip, 3, lift * 0.9, 0.6 * rumple)


def sleeves(
    canvas: Canvas, cut: Bodice, fabric: Fabric, outer: str, inner: str, lift: float = 0.9, rumple: float = 1
) -> tuple[Path, Path]:
    """Both sleeves, from their edges below the shoulder and the armpit. Returns their ends, each left to right."""
    (x0, y0), (x1, y1) = cut.armhole[[0, -1]]
    top, under = curve(f"{x0},{y0} {outer}"), curve(f"{x1},{y1} {inner}")
    run = top[-1] + under[-1] - top[0] - under[0]
    outline = join(top, under[::-1], cut.armhole[::-1] - (0.9, 0))
    for sign in (1, -1):
        flip = (sign, 1)
        canvas.panel(outline * flip, fabric, lift, lift * 1.1, rumple, sign * np.arctan2(*run))
        count = 2 + len(under) // 110
        folds(canvas, under * flip, top[len(top) // 6 : -len(top) // 5] * flip, count, lift * 0.7, 0.55 * rumple)
    end = spline(under[-1], top[-1])
    return end, both(end)[1][::-1]


def set_in_seams(canvas: Canvas, cut: Bodice, pucker: float = 0.035) -> None:
    shoulder = spline(cut.neck[-1], cut.shoulder) + np.array([0, 1.1])
    for line in (*both(cut.armhole), *both(shoulder)):
        seam(canvas, line, pucker)


def crew_neck(canvas: Canvas, cut: Bodice, fabric: Fabric, width: float) -> None:
    canvas.band(offset(cut.back_neck, width * 0.42), width * 0.9, fabric)
    neckline = symmetric(cut.neck)
    canvas.band(neckline, width, fabric, 0.35, 4)
    seam(canvas, offset(neckline, width / 2))


def shirt_collar(canvas: Canvas, fabric: Fabric, thread: str, size: float = 1) -> None:
    stand = symmetric(curve("0,-0.6 4,-0.7 6.5,-0.9")) * size
    canvas.band(stand, 4.4 * size, fabric)
    shade(canvas, symmetric(curve("0,-1.4 6.5,-1.8 | 5,4 0,8")) * size, 0.75, 0.6)
    stitch(canvas, stand, thread, (-0.6, 1.9))
    for leaf in both(curve("0.3,7.4 4.2,3 6.3,-3.1 | 7.8,-2.2 9.5,1.5 9,7 7.2,12.8 | 3.6,9.6 0.3,7.4") * size):
        canvas.panel(leaf, fabric, 0.75, 0.45, turn=0.9 * np.sign(leaf[0, 0]))
        stitch(canvas, leaf[len(leaf) // 3 :], thread, (0.45 * np.sign(leaf[0, 0]),))
