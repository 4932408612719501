"""Writes vision/models/sunlit.onnx, which says whether the sun shines on a person's front."""

import csv
from pathlib import Path

import cv2

from common.backbone import run_backbone
from common.images import read_rgb
from common.probe import write_probe
from common.splits import street_photos

# As in vision/src/tryon/body/light/sunlit.ts.
SIZE = (196, 294)

if __name__ == "__main__":
    with Path(__file__).with_name("sun.csv").open() as table:
        labels = {int(row["photo"]): row["sun"] == "1" for row in csv.DictReader(table)}
    examples = [
        (run_backbone(cv2.resize(read_rgb(path), SIZE, interpolation=cv2.INTER_AREA))[1], labels[number], number)
        for path in street_photos("train")
        if (number := int(path.stem)) in labels
    ]
    write_probe("sunlit", "sun", examples)
