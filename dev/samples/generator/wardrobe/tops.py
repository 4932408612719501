import numpy as np

from ..studio.canvas import Canvas
from ..studio.fabrics import Fabric, cable_knit, felt, jersey, rib, stripes, tartan, woven
from ..studio.paths import both, curve, ellipse, join, offset, spline
from ..studio.prints import lettering
from ..studio.sewing import button, folds, patch, stitch, tint, topstitch
from .bodice import Bodice, crew_neck, front, inside_back, set_in_seams, shirt_collar, sleeves


def printed_t_shirt(canvas: Canvas) -> None:
    cut, cotton = Bodice("0,8.6 5.6,6.6 8.8,0", (22, 4.8), "25,26 24.6,46 25.4,68"), jersey("#f0efeb", 0.012)
    inside_back(canvas, cut, cotton)
    cuffs = sleeves(canvas, cut, cotton, "29,11.5 37.5,23", "26,28.6 27.4,31.6")
    front(canvas, cut, cotton)
    set_in_seams(canvas, cut)
    crew_neck(canvas, cut, rib("#f0efeb", 0.28), 2)
    for edge in (*cuffs, cut.hem):
        stitch(canvas, offset(edge, -2), "#cfcdc6", (0, -0.5))
    folds(canvas, cut.hem + np.array([0, 6]), curve("-14,34 20,40"), 4, 1.1, 0.7)
    tint(canvas, ellipse((0, 25), 7.5, 7.5)[120:], "#d9793f")
    for row, reach in enumerate((10.5, 8, 5)):
        x = np.linspace(-reach, reach, 120)
        swell = np.stack([x, 26 + row * 1.4 + 0.25 * np.cos(x * 1.8)], axis=1)
        tint(canvas, join(offset(swell, 0.32), offset(swell, -0.32)[::-1]), "#2f5278")
    lettering(canvas, "BONJOUR", (0, 33), 4.7, "#22334f")


def breton_top(canvas: Canvas) -> None:
    cut = Bodice("0,6.6 6.5,5 10.6,0", (20.5, 3.8), "23.5,23 22.6,42 24,61")
    cotton = jersey(stripes("#ede7d8", "#1f2b49", 2.5, 0.42))
    inside_back(canvas, cut, jersey("#ede7d8"))
    cuffs = sleeves(canvas, cut, cotton, "27,12 34,36 37,62", "26.2,41 28.4,63")
    front(canvas, cut, cotton)
    set_in_seams(canvas, cut)
    crew_neck(canvas, cut, rib("#1f2b49", 0.28), 1.4)
    for edge in (*cuffs, cut.hem):
        stitch(canvas, offset(edge, -1.8), "#c9c3b4", (0, -0.5))
    folds(canvas, cut.hem + np.array([0, 6]), curve("-18,32 12,28"), 4, 1.1, 0.8)


def tank_top(canvas: Canvas) -> None:
    cut, cotton = Bodice("0,13.5 6.6,10.4 9.6,0", (13.6, 0.9), "19.6,22 17.8,39 19.8,57"), rib("#323135", 0.5)
    inside_back(canvas, cut, cotton)
    front(canvas, cut, cotton)
    binding = jersey("#323135", 0.05)
    crew_neck(canvas, cut, binding, 1.3)
    for armhole in both(cut.armhole):
        canvas.band(armhole, 1.3, binding, 0.35)
    stitch(canvas, offset(cut.hem, -1.8), "#48474b", (0, -0.5))


def cable_sweater(canvas: Canvas) -> None:
    cut = Bodice("0,7.6 5.6,5.8 8.8,0", (23.5, 5.6), "25.5,27 25.4,44 24.8,54 23,58.5")
    wool, welt = cable_knit("#eadfc8"), rib("#e7dcc4", 0.85)
    inside_back(canvas, cut, rib("#dfd3ba", 0.5))
    canvas.band(offset(cut.hem, 2.4) * (0.98, 1), 7, welt, 0.8, 10)
    for cuff in both(curve("30,61.4 38.6,60.8")):
        canvas.band(cuff, 8, welt, 0.9, 10)
    sleeves(canvas, cut, wool, "31,14 38.5,35 40.5,52 38.8,58", "27.6,42 28.6,54 29.6,58.6", 1.5)
    front(canvas, cut, wool, 1.5)
    set_in_seams(canvas, cut)
    crew_neck(canvas, cut, welt, 3.4)


def _shirt(canvas: Canvas, cloth: Fabric, thread: str, buttons: str) -> None:
    cut = Bodice("0,8 4.6,5 7.4,0", (22, 5.4), "25,27 24,47 25,66 21,69.6 13,73")
    inside_back(canvas, cut, cloth)
    cuffs = sleeves(canvas, cut, cloth, "27.5,13 35,38 37.4,55 36.6,61", "26.6,44 27.8,61.6", rumple=1.2)
    front(canvas, cut, cloth, rumple=1.2)
    set_in_seams(canvas, cut, 0.05)
    for cuff in cuffs:
        folds(canvas, offset(cuff, 1), offset(cuff, -17), 3, 0.5, 0.55)
        canvas.band(offset(cuff, 2.6), 6, cloth, 0.6, 14)
        topstitch(canvas, cuff, thread, (0.4, 5))
        button(canvas, offset(cuff, 2.8)[len(cuff) // 2], 0.55, buttons)
    for yoke in both(curve("8,4.6 21.6,9")):
        topstitch(canvas, yoke, thread)
    placket = spline((0, 7.5), (0, 73.6))
    canvas.panel(join(offset(placket, 1.7), offset(placket, -1.7)[::-1]), cloth, 0.2, 0.15)
    stitch(canvas, placket, thread, (-1.2, 1.2))
    patch(canvas, curve("6.5,20 17.5,20 | 17.5,31 | 12,33 | 6.5,31 | 6.5,20"), cloth, thread)
    stitch(canvas, curve("6.8,22.6 17.2,22.6"), thread)
    shirt_collar(canvas, cloth, thread)
    for y in np.linspace(10, 64, 7):
        button(canvas, (0, y), 0.6, buttons)
    folds(canvas, curve("-23,78 23,78"), curve("-15,26 15,26"), 5, 1, 0.8)


def oxford_shirt(canvas: Canvas) -> None:
    _shirt(canvas, woven(stripes("#a3bfe0", "#dfe7f1", 0.8, 0.3, upright=True)), "#d9e2ee", "#f3f0e8")


def flannel_shirt(canvas: Canvas) -> None:
    sett = [("#a3362d", 2.2), ("#20283a", 0.5), ("#a3362d", 0.5), ("#20283a", 1.9), ("#cdbb98", 0.15)]
    _shirt(canvas, felt(tartan(sett)), "#5d2a28", "#d9cdb4")
