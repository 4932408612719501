"""Path-traces the mannequin in a plain room lit by a large window."""

from typing import Any

import mitsuba as mi
import numpy as np
import pyoidn
from PIL import Image

from ..studio.camera import develop
from ..studio.fields import rgb
from .body import Surface, skin, stand
from .clothes import shoe, shorts, t_shirt
from .hair import wig

SAMPLES_PER_PIXEL = 9
WALL_DISTANCE = 110
GRAIN = 0.012

Plugin = dict[str, Any]


def _mesh(surface: Surface, roughness: float | None = None) -> object:
    colour = {"type": "mesh_attribute", "name": "vertex_color"}
    matte = {"type": "diffuse", "reflectance": colour}
    satin = {"type": "principled", "base_color": colour, "roughness": roughness, "specular": 0.3}
    mesh = mi.Mesh("surface")
    mesh.from_fields(mi.TensorXu(surface.faces.astype(np.uint32)), mi.TensorXf(surface.vertices.astype(np.float32)))
    mesh.add_attribute("vertex_color", mi.TensorXf(surface.colours.astype(np.float32)))
    mesh.set_bsdf(mi.load_dict({"type": "twosided", "side": satin if roughness else matte}))
    return mesh


def _room() -> dict[str, Plugin]:
    place = mi.ScalarTransform4f()

    def painted(shape: str, colour: str, to_world: object) -> Plugin:
        paint = {"type": "diffuse", "reflectance": {"type": "rgb", "value": rgb(colour).tolist()}}
        return {"type": shape, "to_world": to_world, "bsdf": paint}

    return {
        "floor": painted("rectangle", "#cbc3b7", place.scale(500)),
        "wall": painted("cube", "#dfdbd3", place.translate([0, WALL_DISTANCE + 1, 0]).scale([300, 1, 260])),
        "skirting": painted("cube", "#ecebe7", place.translate([0, WALL_DISTANCE, 0]).scale([300, 1.6, 10])),
        "window": {
            "type": "rectangle",
            "to_world": place.look_at([-240, -255, 240], [0, 0, 100], [0, 0, 1]).scale(95),
            "emitter": {"type": "area", "radiance": {"type": "rgb", "value": [10.6, 10.5, 10.4]}},
        },
        "sky": {"type": "constant", "radiance": {"type": "rgb", "value": [0.55, 0.57, 0.6]}},
    }


def portrait(rows: int) -> Image.Image:
    mi.set_variant("scalar_rgb")
    body = stand()
    scene = {
        "type": "scene",
        "integrator": {
            "type": "aov",
            "aovs": "albedo:albedo,normal:sh_normal",
            "light": {"type": "path", "max_depth": 4},
        },
        "camera": {
            "type": "perspective",
            "fov": 29.5,
            "fov_axis": "y",
            "to_world": mi.ScalarTransform4f().look_at([0, -375, 122], [0, 0, 89], [0, 0, 1]),
            "film": {"type": "hdrfilm", "width": rows * 3 // 4, "height": rows, "rfilter": {"type": "box"}},
            "sampler": {"type": "multijitter", "sample_count": SAMPLES_PER_PIXEL},
        },
        "skin": _mesh(skin(body), roughness=0.55),
        "hair": _mesh(wig(body), roughness=0.4),
        "t_shirt": _mesh(t_shirt(body)),
        "shorts": _mesh(shorts(body)),
        "left_shoe": _mesh(shoe(body, 1)),
        "right_shoe": _mesh(shoe(body, -1)),
        **_room(),
    }
    light, albedo, normal = np.split(np.array(mi.render(mi.load_dict(scene))), 3, axis=2)
    light = pyoidn.denoise(light, albedo=albedo.clip(0, 1), normal=normal, hdr=True, quality="balanced")
    return Image.fromarray(develop(light * np.random.default_rng(0).normal(1, GRAIN, (*light.shape[:2], 1))))
