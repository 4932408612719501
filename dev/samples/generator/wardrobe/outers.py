import numpy as np

from ..studio.canvas import Canvas
from ..studio.fabrics import BRASS, STEEL, denim, felt, leather, woven
from ..studio.fields import noise, ramp, wave
from ..studio.paths import both, box, curve, mirror, offset, symmetric
from ..studio.sewing import button, folds, patch, stitch, stonewash, stud, topstitch, zip_fastener
from .bodice import Bodice, front, inside_back, set_in_seams, shirt_collar, sleeves


def long_coat(canvas: Canvas) -> None:
    cut = Bodice("0,27 4.4,13 7.4,0", (22, 5.4), "24.5,28 23.6,46 26,76 28.5,108")
    wool, thread, horn = felt("#b08a62"), "#8d673f", "#43301f"
    inside_back(canvas, cut, woven("#6d4c30", gloss=0.3))
    cuffs = sleeves(canvas, cut, wool, "27,11 34.5,40 38,67", "25.6,46 27.4,68.4", 1.8, 0.8)
    front(canvas, cut, wool, 1.7, 0.6)
    set_in_seams(canvas, cut, 0.02)
    overlap = curve("-8.6,40 -8.8,75 -9,109.2")
    window, _, aside, inside = canvas.strip(overlap, 9)
    canvas.height[window] += 0.5 * ramp(aside, 0.1, -0.3) * ramp(aside, -7, 0) * inside * ramp(canvas.y[window], 39, 42)
    topstitch(canvas, overlap, thread, (-0.9,), 0.01)
    canvas.band(symmetric(curve("0,-0.6 4,-0.7 6.4,-0.8")), 4.4, wool, 0.5, 3)
    for collar in both(curve("6,-3 8.6,-1.8 12,4 14.4,10.4 | 9.6,12.4 | 4.8,11 | 5.9,4 6,-3")):
        patch(canvas, collar, wool, thread, 1)
    lapel = curve("5,9.6 10,12.8 | 16.4,13.6 | 9,26 -8.6,41 | -0.5,26 5,9.6")
    patch(canvas, mirror(curve("5,9.6 10,12.8 | 16.4,13.6 | 9,26 1.5,33 | -0.5,26 | 2.6,18 5,9.6")), wool, thread, 0.9)
    patch(canvas, lapel, wool, thread, 1)
    for flap in both(curve("11.5,59 23,60.4 | 22.8,65.6 | 11.2,64.2 | 11.5,59")):
        patch(canvas, flap, wool, thread, 0.45)
    for y in (43, 54, 65):
        for x in (-5.8, 5.8):
            button(canvas, (x, y), 1.35, horn)
    for cuff in cuffs:
        canvas.band(offset(cuff, -6), 3.2, wool, 0.35)
        button(canvas, offset(cuff, -6)[len(cuff) // 2], 1, horn)
    folds(canvas, curve("-28,124 28,124"), curve("-17,58 17,58"), 5, 2, 1.5)


def denim_jacket(canvas: Canvas) -> None:
    cut, cloth, thread = Bodice("0,9 5,5.4 8,0", (23, 5.6), "25.5,27 24.6,41 23.4,53"), denim("#66819e"), "#d2a25e"
    inside_back(canvas, cut, denim("#8195ab"))
    cuffs = sleeves(canvas, cut, cloth, "29,13 37,36 38.6,58", "27.2,42 28.6,58.6", 1.3, 1.3)
    front(canvas, cut, cloth, 1.2)
    seams = ("2,16 22.4,16", "8.4,21 8.8,36 9.6,54", "17,21 15.6,36 13.6,54", "8,1.6 23,6.8")
    for line in (cut.armhole, *map(curve, seams), curve("7,20 7.4,29 | 12.7,31.4 | 18,29 | 18.4,20")):
        for side in both(line):
            topstitch(canvas, side, thread, (0.25, 0.85), 0.06)
    for edge in (*cuffs, cut.hem):
        canvas.band(offset(edge, 1.6), 4.2, cloth, 0.6, 12)
        topstitch(canvas, offset(edge, -0.4), thread, (0.4, 3.6), 0.06)
    canvas.panel(box(-1.9, 9, 1.9, 57.8), cloth, 0.3)
    for line in both(curve("1.8,9 1.8,57.8")):
        topstitch(canvas, line, thread, (0.35 * np.sign(line[0, 0]),), 0.05)
    for flap in both(curve("6.6,16.6 18.8,16.6 | 18.8,20.4 | 12.7,23 | 6.6,20.4 | 6.6,16.6")):
        patch(canvas, flap, cloth, thread, 0.35)
    shirt_collar(canvas, cloth, thread, 1.15)
    stonewash(canvas, 0.6)
    for centre in (*((0, y) for y in np.linspace(13, 55.6, 6)), (12.7, 20.6), (-12.7, 20.6), (36, 60), (-36, 60)):
        stud(canvas, centre, 0.85, BRASS)


def quilted_gilet(canvas: Canvas) -> None:
    cut, shell = Bodice("0,7 5.6,5 8.6,0", (19, 4), "25.5,28 25,45 25.6,63"), woven("#66684a", 0.012, 0.3)
    inside_back(canvas, cut, woven("#b8683a", gloss=0.3))
    front(canvas, cut, shell, 2, 0.4)
    pitch = 8
    rows = canvas.y + canvas.x**2 * 0.002
    loft = abs(wave(rows + pitch / 2, 2 * pitch))
    gathers = noise(canvas.x * 1.1, rows * 0.12 + rows // pitch * 7) * (1 - loft) * ramp(loft, 0, 0.25)
    canvas.height += (1.5 * loft**0.65 + 0.16 * gathers) * canvas.cover * ramp(canvas.height, 0.5, 2)
    for y in range(pitch, 64, pitch):
        stitch(canvas, symmetric(curve(f"0,{y} 12,{y - 0.29} 25,{y - 1.25}")), "#3e422a")
    for edge in (*both(cut.armhole), cut.hem):
        canvas.band(edge, 1.3, woven("#4b5033"), 0.4, 3)
    canvas.band(symmetric(curve("0,-1 4,-1.2 8,-1.6")), 5.4, woven("#4b5033"), 0.5, 3)
    for collar in both(curve("0.3,11 0.6,5 | 4.8,1.6 7.2,-4.3 | 9.4,-3 10.6,1.4 7.4,7.6 0.3,11")):
        canvas.solid(collar, shell, 0.7)
    for line in (curve("0,6 0,64.6"), *both(curve("15,41 17.6,55"))):
        zip_fastener(canvas, line, "#34371f")


def biker_jacket(canvas: Canvas) -> None:
    cut, hide = Bodice("0,19 4.6,9 7.6,0", (21, 4.6), "23.5,25 21.6,40 22.6,52"), leather("#262426", 0.55)
    thread = "#504d4d"
    inside_back(canvas, cut, woven("#5a2429", gloss=0.3))
    cuffs = sleeves(canvas, cut, hide, "26.6,11 34.6,36 36,61", "25.4,41 27.2,61.6", 1.7, 1.4)
    front(canvas, cut, hide, 1.6)
    set_in_seams(canvas, cut, 0.05)
    for flip in ((1, 1), (-1, 1)):
        folds(canvas, curve("24,31 26,47") * flip, curve("34,29 37,46") * flip, 6, 0.55, 0.5)
        topstitch(canvas, curve("20.6,18 17.6,30 17.6,48") * flip, thread)
        zip_fastener(canvas, curve("12,32 15,44") * flip, "#161516")
    for edge in (*cuffs, cut.hem):
        topstitch(canvas, offset(edge, -4.4), thread, (0.4, 3.8), 0.05)
    zip_fastener(canvas, curve("-6.6,25 -5.4,38 -3,53"), "#161516")
    canvas.band(symmetric(curve("0,-0.6 4,-0.7 6.4,-0.8")), 4.2, hide, 0.6, 3)
    collar, lapel = "6,-2.8 9,-1.6 13.4,3.4 17,9.4 | 10,11.4 | 5,9 | 6,3 6,-2.8", "5,8.4 10,11.8 | 16.4,15.6 | "
    for leaf in (
        *both(curve(collar)),
        mirror(curve(lapel + "2,25 | 0,19 | 5,8.4")),
        curve(lapel + "-7,26 | 0,18 5,8.4"),
    ):
        canvas.panel(leaf, hide, 0.8, 0.6, 0.7)
    for x, y in ((14.4, 8.5), (13.2, 15.4), (19, 50.2)):
        for sign in (1, -1):
            stud(canvas, (sign * x, y), 0.65, STEEL)
