"""Shoes. A pair is drawn as one shoe, toe down, and then doubled."""

from itertools import pairwise

import cv2
import numpy as np

from ..studio.canvas import Canvas
from ..studio.fabrics import BRASS, STEEL, Fabric, felt, leather, rib, smooth, woven
from ..studio.fields import blur, ramp, turned
from ..studio.paths import Path, both, curve, ellipse, inset, offset, spline, symmetric
from ..studio.prints import lettering
from ..studio.sewing import fold, patch, shade, stitch, stud, topstitch


def _pair_up(canvas: Canvas, gap: float, splay: float) -> None:
    """Replaces the shoe in the middle with two, `gap` to each side and turned out by `splay` degrees."""
    columns = canvas.cover.shape[1]
    canvas.colour *= canvas.cover[..., None]
    places = []
    for sign in (1, -1):
        x, y = turned(canvas.x - sign * gap, canvas.y - 14, sign * np.radians(splay))
        # A last curves towards the big toe.
        x += sign * 0.9 * ramp(y, 2, 17) - sign * 0.35 * np.exp(-((y / 5) ** 2))
        places.append((x * canvas.scale + columns / 2, (y + 14 - float(canvas.origin[1])) * canvas.scale))
    for layer in (canvas.height, canvas.grain, canvas.folds, canvas.gloss):
        layer *= canvas.cover > 0
    for layer in (canvas.colour, canvas.cover, canvas.height, canvas.grain, canvas.folds, canvas.gloss):
        layer[:] = sum(cv2.remap(layer, x, y, cv2.INTER_CUBIC) for x, y in places)
    canvas.colour /= np.maximum(canvas.cover, 0.01)[..., None]


def _opening(canvas: Canvas, outline: Path, insole: Fabric) -> None:
    canvas.solid(outline, insole, -0.45, base=2.2)
    window, cover = canvas.shape(outline, 3)
    canvas.colour[window] *= 1 - (cover * (0.2 + 0.55 * ramp(blur(cover, canvas.scale), 1, 0.45)))[..., None]


def trainers(canvas: Canvas) -> None:
    hide, thread, lace = leather("#efede8", 0.2, 0.008), "#b9b5ab", rib("#f6f4ef", 0.12)
    last = symmetric(curve("0,0 2.7,0.7 4.1,4 4.4,11 5.2,19 4.6,24.6 2.6,27.8 0,28.6"))
    canvas.panel(last, smooth("#e6dfd0", 0.1), 1.6, 0.12)
    canvas.solid(inset(last, 0.4), hide, 0.7, base=1.6)
    stitch(canvas, inset(last, 0.2), thread)
    topstitch(canvas, symmetric(curve("0,25.6 2.2,24.8 3.7,22 4.4,18")), thread, (0.2, 0.4), 0.004)
    for y, count in ((21.4, 5), (22.4, 4), (23.4, 3)):
        for x in np.arange(count) - (count - 1) / 2:
            shade(canvas, ellipse((x, y - 0.06 * x * x), 0.09, 0.09), 0.3, 0.02)
    collar = symmetric(curve("0,1.1 2.1,1.7 3.1,4.4 3,8 2.2,10.8"))
    _opening(canvas, collar, woven("#d8c6a8"))
    canvas.panel(symmetric(curve("0,8 1.8,8.3 2.6,9.6 2.4,14 2,19.4 | 0,19.6")), hide, 0.3, 0.4)
    canvas.panel(symmetric(curve("0,8.5 1.3,8.6 | 1.3,10.1 | 0,10.1")), woven("#35634c"), 0.05)
    lettering(canvas, "P", (0, 9.3), 1.2, "#efede8")
    canvas.band(collar, 0.95, hide, 0.55, 2)
    canvas.band(symmetric(curve("0,0.8 1.6,1.1 2.8,2.3")), 1.1, felt("#35634c"), 0.4, 3)
    for facing in both(curve("1.3,10.8 3,10.2 | 3.1,15 2.9,19.6 | 1,19.9 | 1.1,15 1.3,10.8")):
        patch(canvas, facing, hide, thread, 0.22)
    eyelets = np.linspace(11.5, 18.7, 6)
    for y in eyelets:
        for x in (-2.05, 2.05):
            stud(canvas, (x, y), 0.33, STEEL)
    for upper, lower in pairwise(eyelets):
        for crossing in both(spline((-2, lower), (0, (upper + lower) / 2 - 0.1), (2, upper))):
            canvas.band(crossing, 0.58, lace, 0.24, 3)
    for bow in ("0,11.4 2.4,10.4 4.3,11.8 2.8,12.6 0,11.4", "0,11.4 2.4,13.4 3.9,16.6"):
        for side in both(curve(bow)):
            canvas.band(side, 0.52, lace, 0.3, 3)
    canvas.solid(ellipse((0, 11.4), 0.5, 0.45), lace)
    _pair_up(canvas, 6.2, 4)


def loafers(canvas: Canvas) -> None:
    hide, thread = leather("#633a28", 0.7, 0.1), "#a8794f"
    last = symmetric(curve("0,0 2.5,0.7 3.8,4 4,11 4.9,18.6 4.2,24 2.3,27.5 0,28.3"))
    canvas.panel(last, leather("#33211a"), 1.2, 0.12)
    stitch(canvas, inset(last, 0.22), thread)
    canvas.solid(inset(last, 0.45), hide, 0.8, base=1.2)
    shade(canvas, ellipse((0, 27), 4, 2.6), 0.5, 1)
    collar = symmetric(curve("0,0.9 2,1.5 2.95,4.4 3,9 2.7,13.4"))
    _opening(canvas, collar, leather("#d2a572", 0.2))
    lettering(canvas, "penderie", (0, 6), 0.7, "#6b4526")
    canvas.band(collar, 0.5, hide, 0.4, 2)
    canvas.solid(symmetric(curve("0,11.4 2,11.7 3,13 3.2,16 | 0,16.4")), hide, 0.45, base=3.6)
    apron = symmetric(curve("0,26.2 1.7,25.5 3,22.4 3.4,18.6 3.1,14.6"))
    canvas.band(apron, 0.5, hide, 0.3, 2)
    topstitch(canvas, apron, thread, (-0.42, 0.42), 0.02)
    strap = symmetric(curve("0,15.9 2.2,15.7 4.2,15"))
    canvas.band(strap, 2.2, hide, 0.3)
    stitch(canvas, strap, thread, (-0.85, 0.85), 0.3)
    for link in (*both(ellipse((1.7, 15.8), 0.7, 0.5)), curve("-1.1,15.9 1.1,15.9")):
        canvas.band(link, 0.3, BRASS, 0.25, 2)
    for y in (18.6, 19.6):
        fold(canvas, (-3, y), (3, y + 0.2), 0.3, 0.06)
    _pair_up(canvas, 5.8, 4)


def chelsea_boot(canvas: Canvas) -> None:
    hide, thread, sole = leather("#946440", 0.45, 0.09), "#d6b07c", leather("#33251d", 0.15)
    canvas.band(curve("-11.4,3 -12.3,-1.6"), 1.3, rib("#3a2a20", 0.15), 0.8)
    upper = "-12,1.4 -6.6,1.5 -1.2,0.4 | -0.9,5 0.6,9 5,12.2 10.6,13.8 13.6,15.4 14.2,19 | 6,20.3 -4,19 -13.2,18.4 | "
    canvas.solid(curve(upper + "-13.8,14.4 -12.3,8 -12,1.4"), hide, 0.6, base=0.6)
    for burnish in (ellipse((13, 17), 3.6, 3.4), ellipse((-13.4, 16), 2.6, 4), ellipse((0, 19.4), 14, 1)):
        shade(canvas, burnish, 0.5, 1.3)
    gusset = curve("-9.4,1.55 -9.2,7 -8.2,10.8 -6.2,11.8 -4.3,10.6 -3.7,6.6 -3.8,1.05")
    canvas.panel(gusset, rib("#37281f", 0.2), -0.1)
    topstitch(canvas, gusset, thread, (0.3, 0.55), 0.008)
    topstitch(canvas, curve("-6.2,11.9 -6,15 -5.4,18.7"), thread, (0.25,), 0.008)
    stitch(canvas, curve("-12.7,11 -9.6,13.4 -8.4,18.4"), thread, (0, 0.25))
    for start, end in (((0.4, 7), (-3.4, 9)), ((2, 9.6), (-2.6, 12)), ((6, 12.2), (4.4, 16)), ((7.6, 12.8), (6.8, 16))):
        fold(canvas, start, end, 0.4, 0.14)
    canvas.panel(curve("-13.6,18.6 -5.2,19.2 | -5.4,22 | -13.3,22 | -13.6,18.6"), sole, 0.9, 0.2)
    welt = curve("-13.6,18.6 -4,19.1 5.6,20.2 11,19.8 14.8,18.8")
    canvas.band(offset(welt, 0.8), 1.4, sole, 0.3, 10)
    canvas.band(offset(welt, -0.2), 0.9, leather("#7a5230"), 0.7, 4)
    stitch(canvas, offset(welt, -0.2), thread)
