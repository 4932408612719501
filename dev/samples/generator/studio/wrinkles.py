"""Wrinkles from a thin sheet with more cloth than room, left to buckle on a floor (Föppl-von Kármán)."""

from functools import cache

import numpy as np
from scipy.fft import irfft2, rfft2
from scipy.ndimage import map_coordinates

from .fields import Field, turned

CELLS = 256
CELL_SIZE = 0.34
# The tile is enlarged this many times, so that its cells do not show as facets.
SMOOTHING = 4
# Relative to the sheet's resistance to stretching. Stiffness rounds the folds; weight and friction make them smaller.
STIFFNESS, WEIGHT, FRICTION = 0.0015, 9e-6, 0.02


@cache
def _buckled_tile() -> Field:
    random = np.random.default_rng(1)
    kx, ky = np.meshgrid(np.fft.rfftfreq(CELLS) * 2 * np.pi, np.fft.fftfreq(CELLS) * 2 * np.pi)
    k2 = kx**2 + ky**2

    def uneven(across: float, down: float) -> Field:
        field = irfft2(rfft2(random.normal(size=(CELLS, CELLS))) * np.exp(-((kx * across) ** 2 + (ky * down) ** 2) / 2))
        return field / field.std()

    lean, slack = 0.35 * uneven(25, 25), 0.024 * np.exp(0.5 * uneven(18, 18))
    spare = slack * np.stack([np.cos(lean) ** 2 + 0.15, np.sin(lean) ** 2 + 0.15, np.sin(lean) * np.cos(lean)])
    spectrum = rfft2(1.5 * uneven(8, 20))
    velocity = np.zeros_like(spectrum)
    for _ in range(160):
        dx, dy = irfft2(1j * kx * spectrum), irfft2(1j * ky * spectrum)
        strain = rfft2(np.stack([dx * dx, dy * dy, dx * dy]) / 2 - spare)
        airy = (ky**2 * strain[0] + kx**2 * strain[1] - 2 * kx * ky * strain[2]) / np.maximum(k2, 1e-9) ** 2
        xx, yy, xy = irfft2(np.stack([ky**2, kx**2, -kx * ky]) * airy + FRICTION * strain)
        stretching = 1j * kx * rfft2(xx * dx + xy * dy) + 1j * ky * rfft2(xy * dx + yy * dy)
        floor = WEIGHT * rfft2(1 + 4 * np.minimum(irfft2(spectrum), 0))
        force = stretching - STIFFNESS * k2**2 * spectrum - floor
        velocity = 0.9 * velocity + force / (0.15 * k2 + STIFFNESS * k2**2 + 4 * WEIGHT)
        spectrum = spectrum + velocity
    height = irfft2(spectrum)
    places = np.indices((CELLS * SMOOTHING,) * 2) / SMOOTHING
    return map_coordinates((height - height.mean()) * CELL_SIZE, places, np.float32, mode="grid-wrap")


def crumple(u: Field, v: Field, seed: int) -> Field:
    """The height of cloth that nobody smoothed out: folds that run mostly along v, and finer creases across them."""
    start = np.random.default_rng(seed).uniform(0, CELLS, 2).tolist()

    def sample(across: Field, along: Field) -> Field:
        places = [(along / CELL_SIZE + start[0]) * SMOOTHING, (across / CELL_SIZE + start[1]) * SMOOTHING]
        return map_coordinates(_buckled_tile(), places, order=1, mode="grid-wrap")

    return 1.15 * sample(u, v * 0.8) + 0.11 * sample(*turned(u * 2.6, v * 2.6, 1.1))
