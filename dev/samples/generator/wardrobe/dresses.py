from ..studio.canvas import Canvas
from ..studio.fabrics import Fabric, woven
from ..studio.fields import ramp, swell
from ..studio.paths import both, curve, offset, symmetric
from ..studio.prints import floral
from ..studio.sewing import button, folds, seam
from .bodice import Bodice, crew_neck, front, inside_back, set_in_seams, sleeves

WAIST = 38


def _flared_skirt(canvas: Canvas, half: str, cloth: Fabric, gathers: int) -> None:
    canvas.panel(symmetric(curve(half)), cloth, 1.1, 1.4, 0.5)
    drop = (canvas.y - WAIST).clip(0)
    ray = canvas.x / (drop + 48)
    canvas.folds += swell(ray * 19, drop / 90, canvas.seed()) * ramp(drop, -8, 70) * ramp(drop, 0, 4) * 1.25
    folds(canvas, curve(f"-16,{WAIST - 1} 16,{WAIST - 1}"), curve("-24,72 24,72"), gathers, 0.5, 0.6)


def floral_dress(canvas: Canvas) -> None:
    cut = Bodice("0,15 4.8,8 8,0", (18.5, 4.6), f"21,22 18.8,31 16.6,{WAIST}")
    cloth = woven(floral("#2c5a45", "#6f9a72", ("#f1e9d6", "#f1e9d6", "#e8b7a2"), "#d9a23c"), 0.015)
    plain = woven("#28523f")
    inside_back(canvas, cut, woven("#4b705d"))
    _flared_skirt(canvas, f"0,{WAIST} 16.6,{WAIST - 1} | 22,53 29,84 34,110 | 18,113.4 0,114.4", cloth, 13)
    for cuff in sleeves(canvas, cut, cloth, "24.4,9.6 32,22.6", "22,24.6 23.2,27.6"):
        folds(canvas, offset(cuff, 4), offset(cuff, -15), 3, 0.7, 0.7)
    front(canvas, cut, cloth)
    set_in_seams(canvas, cut)
    crew_neck(canvas, cut, plain, 1)
    folds(canvas, curve(f"-15,{WAIST + 1} 15,{WAIST + 1}"), curve("-15,20 15,20"), 8, 0.5, 0.5)
    canvas.band(cut.hem, 3, plain, 0.6, 4)
    for tie in (
        "0,39 -3,48 -4,62",
        "0,39 3.4,47 6,58",
        "0,38.6 -5,35.6 -8,38 -5,40.4 0,39",
        "0,38.6 5,36 7.6,39 4.6,41 0,39",
    ):
        canvas.band(curve(tie), 1.7, plain, 0.5, 3)
    canvas.band(curve("0,37.4 0,40.4"), 2.2, plain, 0.7, 2)
    for y in (18, 23.5, 29):
        button(canvas, (0, y), 0.6, "#e9dfc8")


def sleeveless_dress(canvas: Canvas) -> None:
    cut, crepe = Bodice("0,8 6.6,6 10.2,0", (16, 2.2), f"20.6,21 18.6,30 16.4,{WAIST}"), woven("#742f3c", 0.02, 0.15)
    inside_back(canvas, cut, woven("#5f1f2d", gloss=0.3))
    _flared_skirt(canvas, f"0,{WAIST} 16.4,{WAIST - 1} | 22,52 28,74 32.6,93 | 17,96.6 0,97.6", crepe, 6)
    front(canvas, cut, crepe, 1.1, 0.6)
    crew_neck(canvas, cut, crepe, 0.9)
    for princess_seam in both(curve(f"15.8,13 10,22 8,{WAIST}")):
        seam(canvas, princess_seam)
    canvas.band(cut.hem, 3.6, crepe, 0.55, 10)
