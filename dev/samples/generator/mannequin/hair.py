"""A chin-length wig, as strands that leave a side parting, follow the skull and then fall."""

import numpy as np

from ..studio.fields import Field, rgb
from .body import Body, Surface

STRANDS = 9000
STRAND_WIDTH = 0.07


def _direction(bearing: Field, elevation: Field) -> Field:
    level = np.cos(elevation)
    return np.stack([np.sin(bearing) * level, -np.cos(bearing) * level, np.sin(elevation)], axis=-1)


def _unit(vectors: Field) -> Field:
    return vectors / np.linalg.norm(vectors, axis=-1, keepdims=True)


def wig(body: Body) -> Surface:
    random, eye, head = np.random.default_rng(2), body.joints["eye.L"], body.part("head")
    skull = head[head[:, 2] > eye[2] + 2.4]
    centre = np.array([0, (skull[:, 1].min() + skull[:, 1].max()) / 2, eye[2] + 2])
    radii = skull.max(0) - centre + (1.25, 0.45, 0.3)

    # `back` is 0 for the strands that frame the face and 1 for those at the nape.
    back, layer = random.random((2, STRANDS, 1))
    side = random.choice([-1, 1], (STRANDS, 1))
    lock = np.sin(back * 47 + side) + np.sin(back * 113 + 2 * side)
    root = _unit(_direction(back * 0, 0.6 + 1.4 * np.minimum(back * 1.5, 1)) + np.array([-0.2, 0, 0]))
    temple = _direction(side * (0.84 + back * (np.pi - 0.84)), back * 0)
    share = np.linspace(0, 1, 18)[:, None]
    loft = 1 + (0.1 * layer + 0.011 * lock)[..., None] * np.tanh(share * 7)
    crown = _unit(root * (1 - share) + temple * share) * radii * loft

    fall = np.linspace(0, 1, 13)[1:, None] * (1 + 0.02 * lock + random.normal(0, 0.025, back.shape))[..., None]
    swing = 1 + (0.26 * fall**1.3 - 0.36 * fall**3) * (1, 0, 0) - 0.16 * fall**2 * (0, 1, 0)
    strands = np.concatenate([crown, crown[:, -1:] * swing - fall * (0, 0, 13.5)], axis=1)

    facing = _unit(strands * (1, 1, 0.6)) + random.normal(0, 0.22, (STRANDS, 1, 3))
    across = _unit(np.cross(np.gradient(strands, axis=1), facing)) * STRAND_WIDTH / 2
    vertices = np.stack([strands - across, strands + across], axis=2) + centre
    first = np.arange(vertices.size // 3).reshape(STRANDS, -1, 2)[:, :-1, :1]
    faces = (first + np.array([0, 1, 2, 1, 3, 2])).reshape(-1, 3)
    tones = rgb("#4a3022") * np.exp(0.14 * lock + random.normal(0, 0.35, back.shape))
    return Surface(vertices.reshape(-1, 3), faces, np.repeat(tones, strands.shape[1] * 2, axis=0))
