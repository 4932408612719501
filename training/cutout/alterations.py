"""Changes to a real garment or its photo that make it harder to cut out, while its answer stays exact."""

import math
from dataclasses import replace
from random import choice, randint, uniform

import cv2
import numpy as np
from PIL import Image, ImageDraw, ImageFont

from common.masks import bounds, trace
from common.paint import blur, lit, mean_colour
from cutout.compose import any_colour, as_cover, chance, dyed, paste
from cutout.scene import Scene

STAMPS = ["2021/03/14  18:52", "14.03.2019 09:07", "'98 7 23", "SHOT ON MY PHONE\nAI DUAL CAMERA"]
STAMP_INKS = [(255, 255, 255), (255, 255, 255), (250, 225, 40), (255, 140, 20)]


def _end_of(garment: np.ndarray, heading: float, depth: float) -> tuple[np.ndarray, np.ndarray]:
    """How far each pixel lies short of the garment's farthest reach that way, in `depth`s, and what is near it."""
    rows, columns = (np.arange(count, dtype=np.float32) for count in garment.shape)
    along = columns * math.sin(heading) - rows[:, None] * math.cos(heading)
    short = (along[garment > 0.5].max() - along) / depth
    return short, cv2.blur((short < 1) * garment, (25, 25)) > 0.01


def with_trims(scene: Scene) -> Scene:
    """Hood, collar, cuffs or hem in another colour, often that of the room around them."""
    left, top, right, bottom = bounds(scene.garment)
    length, colour, stripes = max(right - left, bottom - top), any_colour(), choice([1, 1, 1, 3, 5])
    is_camouflaged = chance(0.55)
    for degrees in choice([[0], [0, 100, 260], [100, 260], [0, 180], [180], [0, 110, 180, 250]]):
        depth = length * choice([uniform(0.025, 0.07), uniform(0.05, 0.2)])
        short, around = _end_of(scene.garment, np.radians(degrees + uniform(-8, 8)), depth)
        if is_camouflaged:
            colour = mean_colour(scene.rgb, around * (1 - scene.solid)) * uniform(0.8, 1.2) + np.random.randn(3) * 7
        band = blur(((short < 1) & ((short * stripes).astype(np.int32) & 1 == 0)).astype(np.float32), 0.6)
        cloth = band * scene.garment * (1 - scene.cover)
        scene = dyed(scene, cloth, colour) if cloth.max() > 0.5 else scene
    return scene


def with_slits(piece: Scene) -> Scene:
    """A thin gap along each side, as between a hanging sleeve and the body."""
    _, top, _, bottom = bounds(piece.garment)
    cut = np.zeros_like(piece.garment)
    for side in (1, -1):
        rows = (top + (bottom - top - 1) * np.linspace(uniform(0.3, 0.5), uniform(0.7, 0.97), 24)).astype(int)
        edge = (piece.garment[rows, ::side] > 0.5).argmax(1)
        middle = np.polyval(np.polyfit(rows, edge, 2), rows) + (bottom - top) * uniform(0.07, 0.13)
        half = np.sin(np.linspace(0, np.pi, 24)) ** uniform(0.7, 1.5) * uniform(1, 6)
        slit = trace(cut.shape, [*np.stack([middle - half, rows], 1), *np.stack([middle + half, rows], 1)[::-1]])
        cut = np.maximum(cut, slit[:, ::side])
    rgb = lit(piece.rgb, 1 - uniform(0.2, 0.8) * blur(cut, 3))
    return replace(piece, rgb=rgb, solid=piece.solid * (1 - cut), garment=piece.garment * (1 - cut))


def with_stamp(scene: Scene) -> Scene:
    """The date or the phone's name, written by the camera into a corner that the garment may reach."""
    scene = scene.cropped(*np.add(bounds(scene.garment), np.random.uniform(0, 25, 4) * [-1, -1, 1, 1]))
    turns = choice([0, 0, 1, 3])
    sheet = Image.new("L", (scene.size[1], scene.size[0]) if turns else scene.size)
    inset, font = uniform(8, 22), ImageFont.load_default(randint(8, 17))
    x, anchor = choice([(inset, "ld"), (sheet.width - inset, "rd")])
    ImageDraw.Draw(sheet).text((x, sheet.height - inset), choice(STAMPS), 255, font, anchor, stroke_width=0.3)
    ink = np.ascontiguousarray(np.rot90(np.array(sheet, np.float32) / 255, turns))
    paste(scene, as_cover(Scene.of(np.broadcast_to(choice(STAMP_INKS), scene.rgb.shape), ink)))
    return replace(scene, cover=blur(cv2.dilate((ink > 0.3).astype(np.float32), np.ones((3, 3))), 0.6))
