import numpy as np

from ..studio.canvas import Canvas
from ..studio.fabrics import BRASS, STEEL, bent, felt, leather, rib, smooth, straw, tartan, tortoiseshell, woven
from ..studio.paths import both, box, curve, ellipse, offset, spline, symmetric
from ..studio.prints import lettering
from ..studio.sewing import fold, folds, patch, seam, stud, tint, topstitch


def beanie(canvas: Canvas) -> None:
    wool = rib("#c2973f", 0.62)
    crown = bent(wool, lambda x, y: (x / (0.25 + 0.75 * np.tanh((y.clip(0) + 0.4) / 5.5)), y))
    canvas.solid(symmetric(curve("0,0 5,1.3 9,6 10.5,12 10.5,18")), crown, 0.45)
    for dart in both(curve("0.5,0.2 3,2.6 4.6,6.6")):
        seam(canvas, dart)
    cuff = symmetric(curve("0,12.6 6,12.7 10.6,13 | 11.1,14 11,19.6 10.4,20.6 | 6,20.3 0,20.2"))
    canvas.panel(cuff, bent(wool, lambda x, y: (14 * np.arcsin((x / 14).clip(-1, 1)), y)), 1.1, 0.7, 0.3)
    patch(canvas, box(3.4, 15.2, 6.6, 18), leather("#5d3a22", 0.2), "#c9a77a")
    lettering(canvas, "P", (5, 16.6), 1.6, "#c9a77a")


def straw_hat(canvas: Canvas) -> None:
    """Seen from the front and a little above."""
    brim = symmetric(curve("0,8.6 10,9 16,10.4 17.8,12.2 15.6,14.6 8.6,16.6 0,17.2"))
    canvas.solid(brim, bent(straw("#dcc493"), lambda x, y: (x, np.hypot(x / 2.2, (y - 11.6) * 1.5))), 0.3, base=1)
    canvas.band(offset(brim, 0.1), 0.4, rib("#cdb27d", 0.15), 0.2, 2)
    crown = symmetric(curve("0,0.6 3,0.1 5.6,0.4 7.2,2.6 8.4,7 9,12 | 5,13.5 0,14"))
    canvas.solid(crown, bent(straw("#e2cb9c"), lambda x, y: (x, y + 0.022 * x**2)), 0.75)
    for sign in (1, -1):
        fold(canvas, (sign * 2.6, 0.4), (sign * 5, 9), 1.3, -1)
    ribbon = symmetric(curve("0,10.7 5,10.2 8.7,8.8 | 9.1,12.1 | 5,13.6 0,14.1"))
    canvas.panel(ribbon, rib("#23262e", 0.12)._replace(gloss=0.3), 0.3, 0.1)
    canvas.band(curve("6.6,9.6 6.9,13.2"), 1.2, woven("#23262e", gloss=0.3), 0.3, 3)


def leather_bag(canvas: Canvas) -> None:
    hide, strap, thread = leather("#9b5a2f", 0.45, 0.06), leather("#7d4523", 0.5), "#dcb784"
    canvas.band(symmetric(curve("0,-15.6 4.6,-13.4 7.4,-6 8,1")) + np.array([0.9, 0]), 1.3, strap, 0.7, 2)
    canvas.panel(symmetric(curve("0,-0.4 15.6,-0.6 | 16.4,10 16,22")), leather("#5f331a"), 0.8, 0.8)
    body = symmetric(curve("0,0.6 14.4,0.2 | 16,11 17,21 16.2,24 13.4,25 0,25.3"))
    canvas.panel(body, hide, 2.6, 2.2, 0.35)
    canvas.band(body, 0.45, strap, 0.35, 2)
    flap = symmetric(curve("0,0.4 14.5,0.1 | 15.2,6 14.8,10.6 11.6,12.8 0,13.8"))
    canvas.panel(flap, hide, 0.7, 0.3)
    topstitch(canvas, flap, thread, (0.55,), 0)
    canvas.band(symmetric(curve("0,-14.2 4.6,-12.2 7.4,-5 8,3")), 1.4, strap, 0.9, 2)
    for sign in (1, -1):
        canvas.band(ellipse((sign * 8, 3.4), 1.15, 1.05), 0.36, BRASS, 0.4, 2)
        patch(canvas, curve("6.9,4 9.1,4 | 9.2,7 8,8.6 6.8,7 6.9,4") * (sign, 1), strap, thread, 0.3)
        stud(canvas, (sign * 8, 6.2), 0.36, BRASS)
    patch(canvas, symmetric(curve("0,9.6 1.6,9.6 | 1.6,16 1.1,17.4 0,17.8")), strap, thread, 0.4)
    canvas.band(ellipse((0, 14.8), 1.05, 0.8), 0.5, BRASS, 0.3, 2)
    canvas.band(curve("-0.8,14.8 0.8,14.8"), 0.5, BRASS, 0.4, 2)


def sunglasses(canvas: Canvas) -> None:
    acetate = smooth(tortoiseshell, 1)
    frame = "0,0.75 1.2,0.45 3.6,0 6,0.2 7.2,0.45 | 7.2,1.5 | 6.7,2.2 6,4.2 3.9,5.15 1.8,4.3 0.85,2.3 0.5,1.65 0,1.55"
    canvas.panel(symmetric(curve(frame)), acetate, 0.3, 0.14)
    for lens in both(curve("3.7,0.55 5.7,0.85 6.2,2 5.6,3.9 3.9,4.7 2.1,3.9 1.3,2 1.8,0.9 3.7,0.55")):
        canvas.solid(lens, smooth("#1b211e", 0.45), 0.08, base=0.12)
        tint(canvas, ellipse((lens[:, 0].mean(), 3.6), 1.3, 0.6), "#4a4f3f", 0.6, 0.35)
        tint(canvas, curve("-1.5,1.2 -0.4,1 | -1,2.9 | -1.7,2.6") + lens.mean(0) * (1, 0), "#c8d4dc", 0.1, 0.1)
    for x in (-6.85, -6.55, 6.55, 6.85):
        canvas.solid(ellipse((x, 0.95), 0.09, 0.09), STEEL)


def checked_scarf(canvas: Canvas) -> None:
    """Folded at the middle, as it lies round a neck."""
    sett = [("#27463c", 2.4), ("#1d2740", 2), ("#d8cdb2", 0.25), ("#1d2740", 0.7), ("#9c3a30", 0.25)]
    wool = felt(tartan(sett))
    canvas.panel(symmetric(curve("0,0 7,0.6 12,3.6 | 9,11 | 0,8.6")), wool, 0.9, 1.2, 0.6)
    folds(canvas, curve("-14,2 -12,9"), curve("14,2 12,9"), 3, 0.6, 0.7)
    for sign, end in ((1, 68), (-1, 74)):
        for index, x in enumerate(np.linspace(3.4, 19.6, 19)):
            sway = canvas.random.normal(0, 0.3)
            tassel = spline((x, end - 1), (x + sway / 2, end + 3), (x + sway * 1.6, end + 6.5 + sway))
            canvas.band(tassel * (sign, 1), 0.62, rib(sett[index // 3 % 2][0], 0.5), 0.3, 2)
        tail = curve(f"7.6,0.7 13.4,5 17,18 19,44 20,{end} | 3,{end} | 3.6,44 5.4,22 6.4,9 7.6,0.7")
        canvas.panel(tail * (sign, 1), wool, 1.2, 1.2, 0.8)
        folds(canvas, curve("7,-2 12,1") * (sign, 1), curve("5,66 19,66") * (sign, 1), 3, 0.9, 1.3)
