"""Printed patterns and lettering."""

from pathlib import Path as FilePath

import cv2
import numpy as np
from PIL import Image, ImageDraw, ImageFont
from scipy.stats.qmc import PoissonDisk

from .canvas import Canvas
from .fabrics import Dye
from .fields import GAMMA, Field, noise, rgb, turned
from .paths import Point, ellipse

FONTS = FilePath(__file__).parents[4] / "node_modules/@expo-google-fonts/plus-jakarta-sans"
FONT = FONTS / "800ExtraBold/PlusJakartaSans_800ExtraBold.ttf"


def lettering(canvas: Canvas, text: str, centre: Point, size: float, colour: str) -> None:
    sheet = Image.new("L", canvas.cover.shape[::-1])
    place = tuple((centre - canvas.origin) * canvas.scale)
    ImageDraw.Draw(sheet).text(place, text, 255, ImageFont.truetype(FONT, size * canvas.scale), "mm")
    ink = np.clip(0.98 + 0.012 * noise(canvas.x * 9, canvas.y * 9), 0, 1)
    canvas.paint(np.s_[:, :], np.asarray(sheet) / 255 * ink, rgb(colour))


def floral(ground: str, leaf: str, petals: tuple[str, ...], heart: str) -> Dye:
    side, scale = 130, 24
    sheet = Image.new("RGB", (side * scale, side * scale), ground)
    pen, random = ImageDraw.Draw(sheet), np.random.default_rng(4)

    def blade(root: Field, angle: float, reach: float, length: float, width: float, colour: str) -> None:
        x, y = ellipse((reach, 0), length, width)[::10].T
        pen.polygon(((np.stack(turned(x, y, angle), axis=1) + root) * scale).ravel().tolist(), colour)

    for root in PoissonDisk(2, radius=4.1 / side, rng=random).fill_space() * side:
        size, angle = random.choice([0.45, 0.75, 1.1]), random.uniform(0, 7)
        for lean in (0, 0.7, 3.3):
            blade(root, angle + lean, 0.9 + size, 0.75, 0.24, leaf)
        colour = str(random.choice(petals))
        for petal in range(7):
            blade(root, angle + petal * 2 * np.pi / 7, 0.7 * size, random.uniform(0.5, 0.6) * size, 0.26 * size, colour)
        blade(root, 0, 0, 0.3 * size, 0.3 * size, heart)
    cloth = (np.asarray(sheet.reduce(2), np.float32) / 255) ** GAMMA

    def dye(u: Field, v: Field) -> Field:
        return cv2.remap(cloth, (u + side / 2) * scale / 2, v * scale / 2, cv2.INTER_LINEAR, borderMode=cv2.BORDER_WRAP)

    return dye
