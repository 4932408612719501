"""What is done to panels once they lie on the canvas: seams, stitches, folds, fastenings and wear."""

import numpy as np

from .canvas import Canvas
from .fabrics import STEEL, Fabric, rib, smooth
from .fields import blur, mix, noise, ramp, rgb, turned, wave
from .paths import Path, Point, ellipse, inset, offset, spline


def seam(canvas: Canvas, line: Path, pucker: float = 0.035) -> None:
    window, along, aside, inside = canvas.strip(line, 2)
    groove = np.exp(-((aside / 0.1) ** 2)) * inside
    ripples = noise(along * 1.4, np.sign(aside) * 9 + aside * 0.3, canvas.seed() % 8)
    canvas.grain[window] += pucker * ripples * np.exp(-abs(aside) / 0.8) * inside * (1 - groove) - 0.05 * groove
    canvas.colour[window] *= 1 - 0.22 * groove[..., None]


def stitch(canvas: Canvas, line: Path, thread: str, rows: tuple[float, ...] = (0,), pitch: float = 0.42) -> None:
    """Topstitching at each of the distances in `rows` from the line."""
    width = max(0.04, 0.6 / canvas.scale)
    window, along, aside, inside = canvas.strip(line, max(map(abs, rows)) * 1.5 + 0.5)
    dashes = ramp(wave(along, pitch), -1, -0.3)
    for row in rows:
        cover = np.exp(-(((aside - row) / width) ** 2)) * inside * dashes
        canvas.paint(window, cover * 0.035 / width, rgb(thread))
        canvas.grain[window] += 0.018 * cover - 0.028 * np.exp(-(((aside - row) / 0.14) ** 2)) * inside


def topstitch(canvas: Canvas, line: Path, thread: str, rows: tuple[float, ...] = (0.3,), pucker: float = 0.035) -> None:
    seam(canvas, line, pucker)
    stitch(canvas, line, thread, rows)


def patch(canvas: Canvas, outline: Path, fabric: Fabric, thread: str, lift: float = 0.14) -> None:
    """A pocket, flap or lapel, stitched round its edge."""
    canvas.panel(outline, fabric, lift, 0.15 + lift / 3)
    stitch(canvas, inset(outline, 0.4), thread)


def fold(canvas: Canvas, start: Point, end: Point, width: float, height: float) -> None:
    """A ridge that bows a little, is steeper on one side and dies away at both ends."""
    (x0, y0), (x1, y1) = start, end
    window = canvas.window(np.array([start, end]), width * 6 + 2)
    length = float(np.hypot(x1 - x0, y1 - y0))
    along, aside = turned(canvas.x[window] - float(x0), canvas.y[window] - float(y0), -np.arctan2(y1 - y0, x1 - x0))
    arch = np.sin(np.clip(along / length, 0, 1) ** 0.8 * np.pi).clip(0)
    bow, steepness, phase = canvas.random.normal(0, (0.04, 0.3, 3)).clip(-0.5, 0.5).tolist()
    aside = (aside - bow * length * arch - 0.25 * width * np.sin(along / 3.5 + phase * 6)) / (
        width * (0.6 + 0.4 * arch)
    )
    profile = np.exp(0.8 - np.hypot(aside * (1 + steepness * np.tanh(aside * 2)), 0.8)) * ramp(abs(aside), 5, 2)
    canvas.folds[window] += height * arch**1.5 * profile


def folds(canvas: Canvas, starts: Path, ends: Path, count: int, width: float, height: float) -> None:
    """Uneven folds that run from one line to another."""
    random = canvas.random
    for share in (np.arange(count) + random.uniform(0.15, 0.85, count)) / count:
        far = np.clip(share + random.normal(0, 0.45 / count), 0, 0.999)
        start, end = starts[int(share * len(starts))], ends[int(far * len(ends))]
        size = random.uniform(0.6, 1.3)
        fold(canvas, start, start + (end - start) * random.uniform(0.75, 1.1), width * size, height * size)


def shade(canvas: Canvas, outline: Path, factor: float, softness: float) -> None:
    window, cover = canvas.shape(outline, softness * 3)
    canvas.colour[window] *= 1 + (factor - 1) * blur(cover, softness * canvas.scale)[..., None]


def tint(canvas: Canvas, outline: Path, colour: str, strength: float = 1, softness: float = 0.03) -> None:
    window, cover = canvas.shape(outline, softness * 3)
    canvas.paint(window, blur(cover, softness * canvas.scale) * strength, rgb(colour))


def stonewash(canvas: Canvas, strength: float) -> None:
    """Denim loses its dye wherever it stands proud, and keeps it in the hollows."""
    relief = blur(canvas.height + 0.5 * canvas.folds + 2.5 * canvas.grain, 0.08 * canvas.scale)
    proud = np.tanh((relief - blur(relief, 0.7 * canvas.scale)) * 9) * strength
    faded = canvas.colour * np.array([2.3, 2.0, 1.65], np.float32)
    canvas.colour = mix(canvas.colour, faded, np.maximum(proud, proud * 0.4))


def button(canvas: Canvas, centre: Point, radius: float, colour: str) -> None:
    canvas.panel(ellipse(centre, radius, radius), smooth(colour, 0.5), lift=0.25, edge=0.08)
    canvas.band(ellipse(centre, radius * 0.85, radius * 0.85), radius * 0.3, smooth(colour, 0.7), 0.18, 2)
    for corner in ((-1, -1), (-1, 1), (1, -1), (1, 1)):
        shade(canvas, ellipse(centre, radius / 8, radius / 8) + np.multiply(corner, radius / 4.5), 0.3, 0.03)


def stud(canvas: Canvas, centre: Point, radius: float, metal: Fabric) -> None:
    canvas.solid(ellipse(centre, radius, radius), metal, 0.9)
    shade(canvas, ellipse(centre, radius * 0.45, radius * 0.45), 0.5, 0.05)


def zip_fastener(canvas: Canvas, line: Path, tape: str) -> None:
    canvas.band(line, 1.4, smooth(tape), -0.1)
    canvas.band(line, 0.6, rib("#9c9d9f", 0.4)._replace(gloss=1), 0.15, 2)
    for side in (-0.75, 0.75):
        seam(canvas, offset(line, side))
    x, y = line[8]
    canvas.band(spline((x, y), (x + 0.5, y + 2.8)), 0.8, STEEL, 0.3, 3)
