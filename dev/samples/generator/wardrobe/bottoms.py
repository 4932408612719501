import numpy as np

from ..studio.canvas import Canvas
from ..studio.fabrics import BRASS, Fabric, denim, felt, rib, woven
from ..studio.fields import blur, ramp, swell
from ..studio.paths import Path, both, curve, ellipse, join, mirror, offset, spline, symmetric
from ..studio.sewing import button, fold, folds, shade, stitch, stonewash, stud, topstitch


def _legs(canvas: Canvas, cloth: Fabric, thread: str, outseam: str, inseam: str, pocket: str) -> tuple[Path, Path]:
    """Trousers from the right leg's seams, each given downwards. Returns the hems, each left to right."""
    outer, inner = curve(outseam), curve(inseam)
    waist, crotch = outer[0, 0], inner[0, 1]
    back = spline((-waist + 0.3, 1.6), (0, 0.8), (waist - 0.3, 1.6))
    canvas.band(back, 4, cloth, 0.25)
    stitch(canvas, back, thread, (-1.6,))
    shade(canvas, ellipse((0, 1.4), waist, 1.6), 0.6, 0.5)
    canvas.panel(symmetric(join(spline((0, 4), outer[0]), outer, inner[::-1])), cloth, 1.3, 1.6, 0.9)
    hem = spline(inner[-1], outer[-1])
    for sign in (1, -1):
        flip = (sign, 1)
        topstitch(canvas, offset(inner, -0.9) * flip, thread, (-0.3 * sign,), 0.05)
        topstitch(canvas, offset(outer, 0.7) * flip, thread, (-0.9 * sign,), 0.06)
        topstitch(canvas, offset(hem, -1.8) * flip, thread, (0.1,), 0.07)
        mouth = curve(pocket) * flip
        window, _, aside, inside = canvas.strip(mouth, 3)
        canvas.height[window] += 0.3 * ramp(aside * sign, -0.1, 0.15) * ramp(aside * sign, 2.6, 0) * inside
        topstitch(canvas, mouth, thread, (0.3 * sign, 0.9 * sign))
        lap, hip = spline((1, crotch - 7), (1, crotch + 3)), spline((waist + 2, crotch - 12), (waist, crotch + 9))
        folds(canvas, lap * flip, hip * flip, 4, 0.55, 0.3)
    topstitch(canvas, spline((0, 5), (0, crotch)), thread, (-0.3,), 0.05)
    stitch(canvas, curve(f"3.8,5.6 3.8,{crotch - 12} | 3,{crotch - 8.6} 0.2,{crotch - 7}"), thread, (0, 0.6))
    waistband = spline((-waist, 2), (0, 3.8), (waist, 2))
    canvas.band(waistband, 4, cloth, 0.55, 14)
    topstitch(canvas, offset(waistband, 2), thread, (-0.4, -3.6), 0.05)
    for loop in (*both(curve("8.4,1.4 8.2,6.8")), *both(spline((waist - 1.8, 0.4), (waist - 1.6, 5.6)))):
        canvas.band(loop, 1.2, cloth, 0.35)
        stitch(canvas, loop, thread, (-0.3, 0.3))
    return hem, mirror(hem)[::-1]


def jeans(canvas: Canvas) -> None:
    outseam, inseam = "19,3.6 22.6,20 23.4,40 22.8,66 23.4,102", "0,28 2.2,36 5,66 7,102.6"
    _legs(canvas, denim("#405877"), "#cf9d58", outseam, inseam, "10,5.6 12.4,11 20.8,13")
    for flip in ((1, 1), (-1, 1)):
        window, thigh = canvas.shape(ellipse((13, 44), 4.4, 25) * flip, 10)
        canvas.colour[window] *= 1 + blur(thigh, 3 * canvas.scale)[..., None] * np.array([1.5, 1.15, 0.75], np.float32)
        folds(canvas, curve("4,56 6,98") * flip, curve("24,60 24,96") * flip, 5, 0.8, 0.5)
    stitch(canvas, curve("-18.6,7 -13,7.6 | -13.2,11"), "#cf9d58", (0, 0.5))
    stonewash(canvas, 0.8)
    stud(canvas, (1, 3.8), 1, BRASS)
    for centre in ((10.4, 6.6), (-10.4, 6.6), (20, 13.4), (-20, 13.4)):
        stud(canvas, centre, 0.45, BRASS)


def wide_trousers(canvas: Canvas) -> None:
    outseam, inseam = "17,3.6 22.4,22 26,58 30,103", "0,32 1.2,42 2,70 2.8,104.4"
    _legs(canvas, woven("#e2d6bf", 0.035), "#bfb195", outseam, inseam, "14,5.4 16.6,13 21.4,19.6")
    for sign in (1, -1):
        fold(canvas, (sign * 8, 3), (sign * 11, 44), 0.55, 0.8)
        fold(canvas, (sign * 12, 4), (sign * 15.5, 30), 0.45, 0.5)
        folds(canvas, curve("5,120 30,120") * (sign, 1), curve("6,30 19,30") * (sign, 1), 3, 1.5, 1.4)
    button(canvas, (1.2, 3.8), 0.95, "#7b5a3a")


def tailored_trousers(canvas: Canvas) -> None:
    outseam, inseam = "18.6,3.6 22.8,21 23,44 21.8,70 21,98", "0,29 2,38 4.6,68 6.6,98.4"
    _legs(canvas, felt("#4a4b50"), "#38393d", outseam, inseam, "15,5.4 17.6,13 22,19.6")
    for crease in both(curve("10.4,8 12.2,40 13.8,98")):
        window, along, aside, inside = canvas.strip(crease, 5)
        canvas.height[window] += 0.55 * np.exp(-abs(aside) / 1.2) * inside * ramp(along, 0, 14)
    button(canvas, (1.2, 3.8), 0.9, "#242326")


def chino_shorts(canvas: Canvas) -> None:
    cloth, thread = woven("#c4ab84"), "#9c8460"
    for hem in _legs(canvas, cloth, thread, "19,3.6 23.4,20 27.4,42", "0,29 1.4,36 3,46", "14.6,5.4 17.4,13 22.6,18.6"):
        canvas.band(offset(hem, -1.4), 3.8, cloth, 0.6, 10)
        folds(canvas, offset(hem, 4), offset(hem, -26), 2, 1, 0.7)
    button(canvas, (1.2, 3.8), 0.9, "#5a402a")


def pleated_skirt(canvas: Canvas) -> None:
    satin, apex = woven("#a85c3d", 0.012, 0.22), -62
    canvas.band(curve("-16,1.4 0,0.8 16,1.4"), 3, rib("#7d3d24"))
    canvas.panel(symmetric(curve("0,4 16.4,3 | 21,17 28,48 34,76 | 18,79.4 0,80.4")), satin, 1.2, 1.6, 0.4)
    x, y = canvas.x, canvas.y
    pleat = (np.arctan2(x, y - apex) * 58 + 0.16 * swell(x / 5, y / 50, 2)) % 1
    canvas.folds += np.minimum(pleat / 0.72, (1 - pleat) / 0.28) * ramp(y, 4, 7) * (0.3 + y / 95)
    folds(canvas, curve("-36,98 36,98"), curve("-13,14 13,14"), 5, 2.4, 1.3)
    canvas.band(curve("-16.4,2 0,3.2 16.4,2"), 4, rib("#a05638", 0.5), 0.6, 10)
