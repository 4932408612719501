"""Cuts crops from the photos that the person head learnt from."""

import numpy as np

from closeups.crops import CROPS, cut, find_pose, write_crop
from person.arms import find_landmarks
from person.labels import BACKGROUND
from person.scene import PORTRAITS, read_scene
from person.views import mended_photos


def main() -> None:
    for photo in mended_photos("train"):
        scene = read_scene(photo)[0]
        pose = find_landmarks(scene.rgb.astype(np.uint8), (scene.labels != BACKGROUND).view(np.uint8))
        write_crop(CROPS / "street" / photo.stem, *cut(scene, pose, scene.figure.height))
    for photo in sorted(PORTRAITS.glob("*.webp")):
        scene = read_scene(photo)[0]
        pose, height = find_pose(scene.rgb.astype(np.uint8), scene.labels != BACKGROUND)
        write_crop(CROPS / "portraits" / photo.stem, *cut(scene, pose, height))


if __name__ == "__main__":
    main()
