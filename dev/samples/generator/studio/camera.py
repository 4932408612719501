"""Lights a canvas from a window at the upper left, and takes its picture."""

import cv2
import numpy as np
from PIL import Image

from .backdrops import Backdrop
from .canvas import Canvas
from .fields import Field, blur, mix, ramp, swell, to_bytes

TO_WINDOW = np.array([-0.62, -0.5, 0.6], np.float32)
DAYLIGHT = np.array([0.7, 0.69, 0.67], np.float32)
ROOM_LIGHT = np.array([0.31, 0.315, 0.33], np.float32)


def settle(canvas: Canvas, slack: float) -> None:
    """Nobody lays cloth out straight: bends the piece a little, and lets its folds pull at pattern and outline."""
    x, y, raised = canvas.x, canvas.y, blur(canvas.folds, 0.15 * canvas.scale)
    down, across = np.gradient(blur(raised, 0.9 * canvas.scale), 1 / canvas.scale)
    maps = []
    for place, origin, slope in ((x, canvas.origin[0], across), (y, canvas.origin[1], down)):
        drift = 0.55 * swell(x / 32, y / 32, canvas.seed()) + 0.1 * swell(x / 6, y / 6, canvas.seed())
        maps.append(((place - origin + slack * drift - 0.5 * slope) * canvas.scale).astype(np.float32))
    maps[1] -= 0.55 * raised * canvas.scale
    canvas.colour = canvas.colour * canvas.cover[..., None]
    canvas.height = canvas.height + (canvas.folds + canvas.grain) * canvas.cover
    for layer in (canvas.colour, canvas.cover, canvas.height, canvas.gloss):
        layer[:] = cv2.remap(layer, maps[0], maps[1], cv2.INTER_CUBIC)
    canvas.colour = (canvas.colour / np.maximum(canvas.cover, 0.01)[..., None]).clip(0, 1)
    canvas.cover = canvas.cover.clip(0, 1)


def _window_share(height: Field, scale: float) -> Field:
    """How much of the window each point sees over what stands between them."""
    small = cv2.resize(height, None, fx=0.5, fy=0.5, interpolation=cv2.INTER_AREA)
    seen = np.zeros_like(small)
    bearings = np.arctan2(TO_WINDOW[1], TO_WINDOW[0]) + np.linspace(-0.55, 0.55, 7)
    for bearing in bearings:
        horizon = np.zeros_like(small)
        for step in np.geomspace(1, 8 * scale, 22).tolist():
            shift = np.array([[1, 0, -step * np.cos(bearing)], [0, 1, -step * np.sin(bearing)]])
            beyond = cv2.warpAffine(small, shift, small.shape[::-1], borderMode=cv2.BORDER_REPLICATE)
            horizon = np.maximum(horizon, (beyond - small) * (scale / 2 / step))
        seen += ramp(np.arctan(horizon), 1.2, 0.15) / len(bearings)
    return cv2.resize(blur(seen, 0.8), height.shape[::-1])


def _without_cliffs(slope: Field) -> Field:
    """A step between two layers has no face for the camera to see: lit as a slope, it would be drawn as an outline."""
    usual = cv2.medianBlur(slope.astype(np.float32), 5)
    return 2 * np.tanh((usual + (slope - usual) / (1 + (slope - usual) ** 2)) / 2)


def _light(colour: Field, height: Field, gloss: Field, scale: float) -> Field:
    down, across = (_without_cliffs(slope) for slope in np.gradient(height, 1 / scale))
    normal = np.dstack([-across, -down, np.ones_like(height)]) / np.sqrt(1 + across**2 + down**2)[..., None]
    seen = _window_share(height, scale)
    direct = ((normal @ TO_WINDOW + 0.15) / (TO_WINDOW[2] + 0.15)).clip(0) * (0.12 + 0.88 * seen)
    hollow = sum(np.tanh((blur(height, reach * scale) - height).clip(0) / reach) for reach in (0.2, 0.7, 2.5))
    ambient = np.exp(-0.9 * hollow) * (0.75 + 0.25 * normal[..., 2])
    halfway = TO_WINDOW + np.array([0, 0, 1], np.float32)
    facing = (normal @ (halfway / np.linalg.norm(halfway))).clip(0.3)
    shine = gloss * seen * (0.09 * facing**16 + 0.4 * gloss * facing**70) + 0.006 * direct**3
    return colour * (direct[..., None] * DAYLIGHT + ambient[..., None] * ROOM_LIGHT) + shine[..., None]


def develop(light: Field) -> Field:
    """Rolls highlights off as film does, so that white cloth keeps its folds."""
    return to_bytes(np.where(light > 0.7, 0.7 + 0.3 * np.tanh((light - 0.7) / 0.3), light))


def photograph(canvas: Canvas, backdrop: Backdrop) -> Image.Image:
    colour, floor = backdrop(canvas)
    height = canvas.height + (floor - 0.25) * (1 - canvas.cover)
    light = _light(mix(colour, canvas.colour, canvas.cover), height, canvas.gloss, canvas.scale)
    down, across = np.meshgrid(*(np.linspace(-1, 1, size, dtype=np.float32) for size in height.shape), indexing="ij")
    falloff = 1.02 - 0.045 * (across + down) - 0.05 * (across**2 + down**2)
    return Image.fromarray(develop(blur(light, 0.45) * falloff[..., None]))


def sticker(canvas: Canvas) -> Image.Image:
    light = _light(canvas.colour, canvas.height, canvas.gloss, canvas.scale)
    picture = Image.fromarray(np.dstack([develop(light), (canvas.cover * 255).astype(np.uint8)]))
    return picture.crop(picture.getbbox())
