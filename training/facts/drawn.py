"""Drawn accessories, for the kinds of which there are hardly any photos."""

from collections.abc import Callable

import cv2
import numpy as np
import numpy.typing as npt
from PIL import Image

from common.paint import blur

SIDE = 320
METALS = [(212, 175, 85), (195, 197, 202), (205, 150, 125), (120, 120, 125)]
LEATHERS = [(28, 26, 26), (40, 36, 36), (85, 50, 30), (150, 90, 45), (110, 35, 35), (30, 40, 70), (215, 205, 190)]
TURN = np.linspace(0, 2 * np.pi, 80)


def oval(x: float, y: float, across: float, down: float, angles: np.ndarray = TURN, boxy: float = 1) -> np.ndarray:
    circle = np.stack([np.cos(angles), np.sin(angles)], 1)
    return np.sign(circle) * np.abs(circle) ** (1 / boxy) * [across, down] + [x, y]


class Canvas:
    """Runs from -1 to 1 each way. Every shape is bevelled and casts a shadow on those under it."""

    def __init__(self, random: np.random.Generator, fabric: Image.Image) -> None:
        self.random, self.between = random, random.uniform
        self.pixels = np.zeros((SIDE, SIDE, 4), np.float32)
        self.fabric = np.pad(np.array(fabric), ((0, SIDE), (0, SIDE), (0, 0)), "reflect")[:SIDE, :SIDE]
        self.metal = random.choice(METALS) * self.grain(9, 0.2)
        self.leather = random.choice(LEATHERS) * self.grain(120, 0.06) * self.grain(5, 0.12)

    def grain(self, cells: int, strength: float) -> np.ndarray:
        noise = self.random.normal(1, strength, (cells, cells))
        return cv2.resize(noise, (SIDE, SIDE), interpolation=cv2.INTER_CUBIC)[..., None]

    def draw(self, paint: npt.ArrayLike, *shapes: npt.ArrayLike, line: float = 0) -> None:
        """Fills the shapes, or follows them with a line of this width."""
        ink = np.zeros((SIDE, SIDE), np.uint8)
        for shape in shapes:
            points = [((np.asarray(shape) + 1) * SIDE / 2).astype(np.int32)]
            if line:
                cv2.polylines(ink, points, False, 255, max(1, round(line * SIDE / 2)), cv2.LINE_AA)
            else:
                cv2.fillPoly(ink, points, 255, cv2.LINE_AA)
        cover = ink.astype(np.float32) / 255
        relief = blur(cover, 2)
        shadow = np.roll(relief, (2, 1), (0, 1))
        colour = np.asarray(paint, np.float32) + (170 * (relief - shadow))[..., None]
        self.pixels[..., :3] *= (1 - 0.5 * shadow)[..., None]
        self.pixels += (np.dstack([colour, np.full_like(cover, 255)]) - self.pixels) * cover[..., None]

    def picture(self) -> Image.Image:
        premultiplied = self.pixels.clip(0, 255).astype(np.uint8).tobytes()
        return Image.frombytes("RGBa", (SIDE, SIDE), premultiplied).convert("RGBA")


def _belt(canvas: Canvas) -> None:
    is_coiled = canvas.random.random() < 0.75
    half = canvas.between(0.08, 0.2) if is_coiled else canvas.between(0.03, 0.06)
    tilt = canvas.between(0.05, 0.55) * is_coiled
    radii = [0.9 - 0.11 * coil for coil in range(canvas.random.integers(1, 4))]
    for radius, angles, light in [(r, -TURN / 2, 0.7) for r in radii] + [(r, TURN / 2, 1) for r in radii[::-1]]:
        top, bottom = (oval(0, y, radius, radius * tilt, angles) for y in (-half, half))
        canvas.draw(canvas.leather * light, np.concatenate([top, bottom[::-1]]))
    start = canvas.between(1.5, 2.1) if is_coiled else 2.8
    holes = oval(0, 0, 0.9, 0.9 * tilt, np.linspace(0.55, 1.1, 4))
    canvas.draw((10, 10, 10), *(oval(x, y, 0.012, 0.012) for x, y in holes))
    x, y = 0.9 * np.cos(start), 0.9 * tilt * np.sin(start)
    canvas.draw(canvas.leather, oval(x + 2 * half, y, half * 0.3, half * 1.1, boxy=5))
    buckle = oval(x, y, half * canvas.between(0.9, 1.4), half * 1.15, boxy=canvas.between(1, 5))
    canvas.draw(canvas.metal, buckle, [(x - half * 1.2, y), (x + half * 0.3, y)], line=half * 0.25)


def _tie(canvas: Canvas) -> None:
    half = canvas.between(0.08, 0.17)
    if canvas.random.random() < 0.4:
        canvas.draw(canvas.fabric * 0.8, oval(0, -0.78, 0.15, 0.16), line=0.04)
    if canvas.random.random() < 0.6:
        x = canvas.between(0.1, 0.4)
        canvas.draw(canvas.fabric * 0.9, [(-0.03, -0.6), (0.04, -0.6), (x + 0.05, 0.5), (x, 0.58), (x - 0.06, 0.53)])
    canvas.draw(canvas.fabric, [(-0.045, -0.6), (0.045, -0.6), (half, 0.95 - half), (0, 0.95), (-half, 0.95 - half)])
    if canvas.random.random() < 0.75:
        canvas.draw(canvas.fabric, [(-0.085, -0.68), (0.085, -0.68), (0.045, -0.52), (-0.045, -0.52)])


def _scarf(canvas: Canvas) -> None:
    is_looped = canvas.random.random() < 0.65
    half, spread = canvas.between(0.1, 0.24), canvas.between(0, 0.4 if is_looped else 0.08)
    top, neck = (-0.55, half * canvas.between(0.8, 1.3)) if is_looped else (-0.9, 0)
    if is_looped:
        canvas.draw(canvas.fabric * 0.85, oval(0, top, neck + half * 0.3, 0.25, -TURN / 2), line=half * 1.4)
    for side in (-1, 1):
        x, y, start = side * spread, canvas.between(0.45, 0.8), side * neck
        tassels = [
            [(at, y), (at + canvas.between(-0.02, 0.02), y + 0.14)] for at in np.arange(x - half, x + half, 0.035)
        ]
        canvas.draw(canvas.fabric, *tassels, line=0.012)
        canvas.draw(canvas.fabric, [(start - half, top), (start + half, top), (x + half, y), (x - half, y)])
    if is_looped and canvas.random.random() < 0.5:
        canvas.draw(canvas.fabric, oval(0, top, neck + half * 0.5, 0.2, TURN / 2), line=half * 1.3)


def _glasses(canvas: Canvas) -> None:
    is_wire = canvas.random.random() < 0.4
    frame, rim = (canvas.metal, 0.015) if is_wire else (canvas.leather, canvas.between(0.04, 0.08))
    height, boxy, sway = canvas.between(0.2, 0.32), canvas.between(1, 2), canvas.between(-0.15, 0.15)
    reach, fold = canvas.between(0, 0.5), canvas.between(-0.2, 0.8)
    arms = [
        [(side * 0.82, -0.12), (side * fold + sway, -0.15 - reach), (side * (fold - 0.1) + sway, -reach)]
        for side in (-1, 1)
    ]
    canvas.draw(frame, *arms, line=rim)
    lenses = [oval(side * 0.43, 0, 0.33, height, boxy=boxy) for side in (-1, 1)]
    tint = canvas.random.choice(
        [(25, 25, 28), (25, 25, 28), (80, 50, 35), (35, 55, 45), (60, 90, 150), (235, 235, 235)]
    )
    canvas.draw(tint + np.linspace(-60, 60, SIDE)[:, None, None] * canvas.between(0, 2), *lenses)
    hinges = [[(side * 0.76, -0.12), (side * 0.83, -0.12)] for side in (-1, 1)]
    canvas.draw(frame, *lenses, *hinges, oval(0, -0.06, 0.11, 0.05, -TURN / 2), line=rim)


def _necklace(canvas: Canvas) -> None:
    bead = canvas.random.choice([0.012, 0.016, 0.025, 0.045])
    along = np.linspace(-1, 1, round(1.9 / bead))
    width = canvas.between(0.35, 0.7)
    is_closed = canvas.random.random() < 0.6
    hanging = np.stack([width * along, 0.55 - 1.4 * np.abs(along) ** canvas.between(1.1, 2)], 1)
    path = oval(0, -0.15, width, 0.7, along * np.pi) if is_closed else hanging
    stone = canvas.random.integers(20, 240, 3)
    beads = canvas.metal if bead < 0.04 else canvas.random.choice(np.array([(235, 228, 215), stone]))
    canvas.draw(canvas.metal, path, line=0.01)
    canvas.draw(beads, *(oval(x, y, bead, bead) for x, y in path))
    if canvas.random.random() < 0.7:
        across, down, boxy = canvas.between(0.06, 0.14), canvas.between(0.08, 0.18), canvas.between(0.4, 1.5)
        canvas.draw(canvas.metal, oval(0, 0.55 + down, across, down, boxy=boxy))
        canvas.draw(stone, oval(0, 0.55 + down, across * 0.6, down * 0.6, boxy=boxy))


def _watch(canvas: Canvas) -> None:
    radius, boxy = canvas.between(0.18, 0.55), canvas.random.choice([1, 1, 1, 2.5])
    half = radius * canvas.between(0.42, 0.6)
    if canvas.random.random() < 0.5:
        canvas.draw(canvas.leather, oval(0, 0, half, 0.95, boxy=5))
    else:
        canvas.draw(canvas.metal * 0.5, oval(0, 0, half, 0.9, boxy=8))
        for links in (np.arange(-0.9, 0.91, 0.2), np.arange(-0.8, 0.81, 0.2)):
            canvas.draw(canvas.metal, *(oval(0, y, half, 0.045, boxy=5) for y in links))
    canvas.draw(canvas.metal, oval(0, 0, radius, radius, boxy=boxy), oval(radius, 0, radius / 7, radius / 8, boxy=3))
    dial = canvas.random.choice([(240, 238, 232), (240, 238, 232), (22, 22, 25), (25, 45, 95)])
    canvas.draw(dial, oval(0, 0, radius * 0.85, radius * 0.85, boxy=boxy))
    hours = [[mark * 0.65, mark * 0.78] for mark in oval(0, 0, radius, radius, np.arange(12) * np.pi / 6)]
    hands = [[(0, 0), tip] for tip in oval(0, 0, radius * 0.6, radius * 0.6, canvas.random.choice(TURN, 3))]
    canvas.draw([255 - dial.mean()] * 3, *hours, *hands, line=radius / 30)


def _gloves(canvas: Canvas) -> None:
    paint = canvas.leather if canvas.random.random() < 0.5 else canvas.fabric
    gap, fan = canvas.between(0.15, 0.45), canvas.between(0.13, 0.18)
    for x, thumb in ((-gap, 1), (gap, canvas.random.choice([-1, 1]))):
        canvas.draw(paint, [(x + thumb * 0.15, 0.25), (x + thumb * 0.44, -0.1)], line=0.14)
        for finger, tip in enumerate((-0.48, -0.66, -0.72, -0.64)):
            offset = thumb * (finger - 1.5)
            canvas.draw(paint, [(x + offset * 0.12, 0), (x + offset * fan, tip)], line=0.12)
        canvas.draw(paint, oval(x, 0.14, 0.25, 0.36, boxy=1.8))
        canvas.draw(paint * 0.9, oval(x, 0.58, 0.21, canvas.between(0.14, 0.22), boxy=5))


def _bucket_hat(canvas: Canvas) -> None:
    crown, band, sag = canvas.between(0.4, 0.55), canvas.between(0.6, 0.72), canvas.between(0.04, 0.25)
    top, brim = -canvas.between(0.42, 0.6), canvas.between(0.25, 0.45)

    def ring(down: float) -> np.ndarray:
        return oval(0, down, float(np.interp(down, (top, 0, brim), (crown, band, 0.95))), sag + down / 8, TURN / 2)

    cloth = canvas.fabric * canvas.grain(7, 0.1)
    canvas.draw(cloth, np.concatenate([ring(-0.05), ring(brim)[::-1]]))
    canvas.draw(cloth * 0.85, *map(ring, np.linspace(0, brim, canvas.random.integers(2, 8), False)), line=0.004)
    canvas.draw(cloth, np.concatenate([ring(top), ring(0)[::-1]]))
    canvas.draw(cloth, oval(0, top, crown, canvas.between(0.1, 0.24)))


DRAWINGS: dict[str, Callable[[Canvas], None]] = {
    "belt": _belt,
    "tie": _tie,
    "scarf": _scarf,
    "glasses": _glasses,
    "necklace": _necklace,
    "watch": _watch,
    "gloves": _gloves,
    "hat": _bucket_hat,
}


def draw_accessory(kind: str, fabric: Image.Image, random: np.random.Generator) -> Image.Image:
    canvas = Canvas(random, fabric)
    DRAWINGS[kind](canvas)
    return canvas.picture()
